import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/use-services';
import { FADE_DELAY_MS } from './fade-delay';

interface Fade {
  isFaded: boolean;
  /** Restores the controls, and restarts the delay. */
  showControls: () => void;
}

export function useFade(): Fade {
  const { clock } = useServices();
  const [isFaded, setIsFaded] = useState(false);
  const cancelTimerRef = useRef<() => void>(undefined);

  const restartTimer = useCallback(() => {
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.setTimer(() => setIsFaded(true), FADE_DELAY_MS);
  }, [clock]);

  useEffect(() => {
    restartTimer();
    return () => cancelTimerRef.current?.();
  }, [restartTimer]);

  function showControls(): void {
    setIsFaded(false);
    restartTimer();
  }

  return { isFaded, showControls };
}
