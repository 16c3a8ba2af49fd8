import { useCallback, useEffect, useState } from 'react';

import { showErrorToast, showToast } from './show-toast';
import { useServices } from './use-services';

type LaunchStatus = 'opening' | 'open' | 'failed';

/** Opens the services, and shows their notices as toasts. */
export function useLaunch(): { status: LaunchStatus; retry: () => Promise<void> } {
  const services = useServices();
  const [status, setStatus] = useState<LaunchStatus>('opening');

  const open = useCallback(
    () =>
      services.open().then(
        ({ isSessionResumed }) => {
          setStatus('open');
          if (isSessionResumed) showToast('Session resumed');
        },
        () => setStatus('failed'),
      ),
    [services],
  );

  useEffect(() => {
    void open();
    return services.runtime.subscribeToSaveFailures(() => showErrorToast());
  }, [open, services]);

  return { status, retry: open };
}
