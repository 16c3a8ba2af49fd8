import { useEffect, useRef, useState } from 'react';

import type { PlacementProgress } from '../services/placement-service';
import { useServices } from './use-services';

export interface PlacementTest {
  /** Null before a test starts and after it is cancelled. */
  progress: PlacementProgress | null;
  startTest: () => void;
  cancelTest: () => void;
}

/** Unmounting cancels a running test. */
export function usePlacementTest(): PlacementTest {
  const { placement } = useServices();
  const [progress, setProgress] = useState<PlacementProgress | null>(null);
  const stopRef = useRef<(() => void) | null>(null);

  useEffect(() => () => stopRef.current?.(), []);

  return {
    progress,
    startTest() {
      stopRef.current?.();
      stopRef.current = placement.startTest(setProgress);
    },
    cancelTest() {
      stopRef.current?.();
      setProgress(null);
    },
  };
}
