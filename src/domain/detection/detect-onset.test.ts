import * as fc from 'fast-check';

import { createOscillation } from '../../../dev/fakes/motion-sources';
import { replaySamples } from './detect-onset';
import { EPOCH_MS } from './epoch';

const AMPLITUDES = { s: 0.001, n: 0.006, M: 0.1 };

/** One epoch per character: `s` still, `n` still on a noisy sensor, `M` moving, `-` no samples. */
function createRecording(pattern, intervalMs = 100) {
  return Array.from(
    { length: (pattern.length * EPOCH_MS) / intervalMs },
    (_, index) => index * intervalMs,
  ).flatMap((timestampMs) => {
    const amplitude = AMPLITUDES[pattern[Math.floor(timestampMs / EPOCH_MS)]];
    return amplitude ? [createOscillation(amplitude)(timestampMs)] : [];
  });
}

function getOnsetIndex(samples) {
  const { onsetAt } = replaySamples(samples, 0, 'normal');
  return onsetAt === null ? null : onsetAt / EPOCH_MS;
}

test.each([
  ['ten still epochs confirm onset at the first of them', 'MMMssssssssss', 3],
  ['nine still epochs do not', 'MMMsssssssss', null],
  ['one moving epoch does not reset the run', 'sssssMsssss', 0],
  ['two consecutive moving epochs reset the run', 'sssssMMssssssssss', 7],
  ['movement in every second epoch is not sleep', 'sMsMsMsMsMsMsMsMsMsMsMsM', null],
  ['continuous movement does not become the baseline', 'M'.repeat(40), null],
  ['a gap in the samples is not stillness', 'sssss----------ssss', null],
  ['a noisy sensor reaches onset', 'MMMMnnnnnnnnnn', 4],
  ['movement after onset does not move it', 'ssssssssssMMMMssssssssss', 0],
])('%s', (_name, pattern, expectedIndex) => {
  expect(getOnsetIndex(createRecording(pattern))).toBe(expectedIndex);
});

test.each([20, 200, 500])('a sample interval of %i ms gives the same onset', (intervalMs) => {
  expect(getOnsetIndex(createRecording('MMMssssssssss', intervalMs))).toBe(3);
});

test('the epochs that confirm onset are marked still', () => {
  const { epochs } = replaySamples(createRecording('MMMMMMMMnnnnnnnnnn'), 0, 'normal');
  expect(epochs.map((epoch) => (epoch.isStill ? 's' : 'M')).join('')).toBe('MMMMMMMMssssssssss');
});

test.each([
  ['MMsss', 3],
  ['sssMs', 4],
  ['sssMMs', 1],
])('progress toward onset after %s is %i', (pattern, expectedCount) => {
  expect(replaySamples(createRecording(pattern), 0, 'normal').stillEpochCount).toBe(expectedCount);
});

test('onset does not depend on the orientation of the phone', () => {
  const patterns = fc.string({
    unit: fc.constantFrom('s', 's', 's', 's', 'M', '-'),
    minLength: 15,
    maxLength: 25,
  });
  const property = fc.property(patterns, (pattern) => {
    const samples = createRecording(pattern, 500);
    const rotatedSamples = samples.map(({ timestampMs, x, y, z }) => ({
      timestampMs,
      x: -z,
      y: x,
      z: -y,
    }));
    expect(getOnsetIndex(rotatedSamples)).toBe(getOnsetIndex(samples));
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
