import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

// StartupGate hides the splash screen once it has something to show.
void preventAutoHideAsync();

const routeContext = require.context('../../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
