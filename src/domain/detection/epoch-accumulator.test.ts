import { createEpochAccumulator } from './epoch-accumulator';

function accumulateSamples(timestamps) {
  const epochs = [];
  const accumulator = createEpochAccumulator(1000, ({ startedAt, samples }) =>
    epochs.push([startedAt, samples.map(({ timestampMs }) => timestampMs)]),
  );
  timestamps.forEach((timestampMs) => accumulator.addSample({ timestampMs, x: 0, y: 0, z: 1 }));
  return { accumulator, epochs };
}

test('a sample at 30 s closes the epoch and belongs to the next', () => {
  expect(accumulateSamples([1000, 30_999, 31_000]).epochs).toEqual([[1000, [1000, 30_999]]]);
});

test('epochs stay on the grid after a gap', () => {
  expect(accumulateSamples([1000, 100_000, 121_000]).epochs).toEqual([
    [1000, [1000]],
    [91_000, [100_000]],
  ]);
});

test('elapsed time closes an epoch whose samples stopped', () => {
  const { accumulator, epochs } = accumulateSamples([1000]);
  accumulator.advanceTo(31_000);
  expect(epochs).toEqual([[1000, [1000]]]);
});

test('a sample from before the open epoch is dropped', () => {
  expect(accumulateSamples([2000, 500, 31_000]).epochs).toEqual([[1000, [2000]]]);
});
