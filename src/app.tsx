import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from './hooks/services-provider';
import type { Services } from './services/create-services';

const routes = require.context('./app');

/** The root component. Each entry point creates `services` from its own adapters. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
