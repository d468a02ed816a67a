import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/store/session';

/** A route that the role may not open leads to `index`, which redirects to the role's home. */
export function RootNavigator(): ReactElement {
  const role = useSessionStore((state) => state.session?.role);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'customer'}>
        <Stack.Screen name="(customer)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'merchant'}>
        <Stack.Screen name="(merchant)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'operator'}>
        <Stack.Screen name="(operator)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={role !== undefined}>
        <Stack.Screen name="account" />
      </Stack.Protected>
    </Stack>
  );
}
