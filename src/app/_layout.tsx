import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { LiveConnection } from '@/components/app/LiveConnection';
import { RootNavigator } from '@/components/app/RootNavigator';
import { useSessionStore } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const token = useSessionStore((state) => state.session?.token);

  return (
    <AppProviders>
      {token !== undefined && <LiveConnection token={token} />}
      <RootNavigator />
    </AppProviders>
  );
}
