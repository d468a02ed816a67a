import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootNavigator } from '@/components/app/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
