import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Services } from '../services/create-services';
import { ServicesContext } from './use-services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides `services`, and a query cache that every storage write invalidates. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const invalidateQueries = (): void => void queryClient.invalidateQueries();
    const unsubscribeFromStorage = services.storage.subscribe(invalidateQueries);
    // The date, the time zone and the permissions can change while the app is in the background.
    const unsubscribeFromLifecycle = services.lifecycle.subscribe((isInForeground) => {
      if (isInForeground) invalidateQueries();
    });
    return () => {
      unsubscribeFromStorage();
      unsubscribeFromLifecycle();
    };
  }, [queryClient, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
