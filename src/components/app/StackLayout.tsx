import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Screens draw their own headers. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
