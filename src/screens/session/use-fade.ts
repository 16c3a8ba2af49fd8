import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/use-services';
import { FADE_DELAY_MS, SCREEN_READER_FADE_DELAY_MS } from './fade-delay';

interface Fade {
  isFaded: boolean;
  /** Restores the controls, and restarts the delay. */
  showControls: () => void;
  /** Like `showControls`, and lengthens the delay from then on. */
  showControlsToScreenReader: () => void;
}

export function useFade(): Fade {
  const { clock } = useServices();
  const [isFaded, setIsFaded] = useState(false);
  const delayMsRef = useRef(FADE_DELAY_MS);
  const cancelTimerRef = useRef<() => void>(undefined);

  const restartTimer = useCallback(() => {
    cancelTimerRef.current?.();
    cancelTimerRef.current = clock.setTimer(() => setIsFaded(true), delayMsRef.current);
  }, [clock]);

  useEffect(() => {
    restartTimer();
    return () => cancelTimerRef.current?.();
  }, [restartTimer]);

  function showControls(): void {
    setIsFaded(false);
    restartTimer();
  }

  function showControlsToScreenReader(): void {
    delayMsRef.current = SCREEN_READER_FADE_DELAY_MS;
    showControls();
  }

  return { isFaded, showControls, showControlsToScreenReader };
}
