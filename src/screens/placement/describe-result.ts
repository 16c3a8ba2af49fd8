import type { Outcome } from '../../components/outcome-view';
import type { Sensitivity } from '../../domain/detection/epoch';
import type { PlacementResult } from '../../domain/placement/evaluate-placement';

export const NO_SENSOR_OUTCOME: Outcome = {
  icon: 'timer',
  color: 'nap',
  title: 'No motion sensor',
  message:
    "This phone can't feel you move, so there's nothing to test. Naps run as a plain timer from Start, and every alarm still rings.",
};

const FELT_MESSAGES: Record<Sensitivity, string> = {
  normal: 'This is a good spot. Leave the phone here when you sleep.',
  high: 'The movement was faint. This spot works with High sensitivity, or try the phone closer to you.',
  low: 'The bed moves a little even while you lie still. This spot works with Low sensitivity.',
};

const FAILURE_OUTCOMES: Record<Exclude<PlacementResult['outcome'], 'felt'>, Outcome> = {
  notFelt: {
    icon: 'timer',
    color: 'nap',
    title: "Your phone didn't feel that",
    message: `Move it closer, onto the mattress itself, and test again. If that doesn't help, switch on "Plain timer" when you nap here.`,
  },
  unsteady: {
    icon: 'activity',
    color: 'nap',
    title: 'Too much movement to tell',
    message:
      'The phone moved while you were meant to lie still. Keep it off your body and test again. On a train or a plane, use "Plain timer".',
  },
  noSamples: {
    icon: 'circle-alert',
    color: 'nap',
    title: "The sensor didn't respond",
    message: 'Test again with the screen on. If it keeps happening, use "Plain timer" for naps.',
  },
  interrupted: {
    icon: 'circle-alert',
    color: 'nap',
    title: 'The test was interrupted',
    message: 'Keep the app open and the screen on until the second buzz.',
  },
};

export function describeResult(result: PlacementResult): Outcome {
  if (result.outcome !== 'felt') return FAILURE_OUTCOMES[result.outcome];
  return {
    icon: 'check',
    color: 'positive',
    title: 'Your phone felt that',
    message: FELT_MESSAGES[result.sensitivity],
  };
}
