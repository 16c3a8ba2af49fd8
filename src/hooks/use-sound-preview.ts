import { useEffect, useState } from 'react';

import type { SoundId } from '../domain/alarms/sounds';
import { PREVIEW_MS } from '../services/sound-service';
import { useServices } from './use-services';

export interface SoundPreview {
  isPlaying: boolean;
  startPreview: (soundId: SoundId) => void;
  stopPreview: () => void;
}

/** A preview ends after `PREVIEW_MS`, or when the component unmounts. */
export function useSoundPreview(): SoundPreview {
  const { clock, sound } = useServices();
  // An object, so that previewing the same sound again restarts the effect.
  const [preview, setPreview] = useState<{ soundId: SoundId } | null>(null);

  useEffect(() => {
    if (!preview) return;
    sound.startPreview(preview.soundId);
    const cancelTimer = clock.setTimer(() => setPreview(null), PREVIEW_MS);
    return () => {
      cancelTimer();
      sound.stopPreview();
    };
  }, [clock, preview, sound]);

  return {
    isPlaying: preview !== null,
    startPreview: (soundId) => setPreview({ soundId }),
    stopPreview: () => setPreview(null),
  };
}
