import type { MotionSample } from '../../src/domain/detection/epoch';
import type { Instant } from '../../src/domain/time/units';

/** The sample at `timestampMs`, or null for a sensor that delivers nothing. */
export type MotionSource = (timestampMs: Instant) => MotionSample | null;

/** Gravity along z, plus an oscillation of up to `amplitude` g on each axis. */
export function createOscillation(amplitude: number): (timestampMs: Instant) => MotionSample {
  return (timestampMs) => {
    const phase = timestampMs % 1_000_000;
    return {
      timestampMs,
      x: amplitude * Math.sin(phase * 0.0131),
      y: amplitude * Math.sin(phase * 0.0197),
      z: 1 + amplitude * Math.sin(phase * 0.0283),
    };
  };
}

export const STILL: MotionSource = createOscillation(0.001);
export const MOVING: MotionSource = createOscillation(0.1);
export const NO_SAMPLES: MotionSource = () => null;
