import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AdaptersContext } from '@/adapters/context';
import type { Adapters } from '@/adapters/types';

const routes = require.context('./app');

/** Returns the root component. An entry point chooses the adapters, and nothing else differs. */
export function createApp(adapters: Adapters): ComponentType {
  return function App(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersContext>
    );
  };
}
