import { evaluatePlacement } from './evaluate-placement';

/** 20 s at 10 Hz. The samples alternate about their mean, so the activity equals `amplitude`. */
function buildPhase(amplitude, sampleCount = 200) {
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    timestampMs: index * 100,
    x: index % 2 === 0 ? amplitude : -amplitude,
    y: 0,
    z: 1,
  }));
  return { startedAt: 0, samples };
}

function evaluateAmplitudes(stillAmplitude, turnAmplitude) {
  return evaluatePlacement(buildPhase(stillAmplitude), buildPhase(turnAmplitude));
}

test('a clear turn suggests normal sensitivity and reports both activities', () => {
  expect(evaluateAmplitudes(0.003, 0.05)).toEqual({
    outcome: 'felt',
    sensitivity: 'normal',
    activity: { still: 0.003, turn: 0.05 },
  });
});

test.each([
  [0.008, 'normal'],
  [0.0079, 'high'],
  [0.0031, 'high'],
])('on a quiet sensor, a turn of %d g suggests %s sensitivity', (turnAmplitude, sensitivity) => {
  expect(evaluateAmplitudes(0.001, turnAmplitude)).toMatchObject({ outcome: 'felt', sensitivity });
});

test('a turn below the threshold of high sensitivity is not felt', () => {
  expect(evaluateAmplitudes(0.001, 0.0029).outcome).toBe('notFelt');
});

test('a noisy sensor raises the threshold that a turn must reach', () => {
  expect(evaluateAmplitudes(0.007, 0.008).outcome).toBe('notFelt');
});

test('a vibration that only low sensitivity counts as still suggests low', () => {
  expect(evaluateAmplitudes(0.025, 0.1)).toMatchObject({ outcome: 'felt', sensitivity: 'low' });
});

test('movement in the still phase is unsteady, however large the turn', () => {
  expect(evaluateAmplitudes(0.031, 0.3).outcome).toBe('unsteady');
});

test('slight movement in the still phase that hides the turn is unsteady', () => {
  expect(evaluateAmplitudes(0.016, 0.017).outcome).toBe('unsteady');
});

test('a single twitch does not count as a turn', () => {
  const turnPhase = buildPhase(0.001);
  turnPhase.samples[50].x = 0.2;

  expect(evaluatePlacement(buildPhase(0.001), turnPhase).outcome).toBe('notFelt');
});

test.each([
  ['still', buildPhase(0.001, 100), buildPhase(0.05)],
  ['turn', buildPhase(0.001), buildPhase(0.05, 100)],
])('a sensor that stops in the %s phase gives no verdict', (_, stillPhase, turnPhase) => {
  expect(evaluatePlacement(stillPhase, turnPhase)).toEqual({ outcome: 'noSamples' });
});
