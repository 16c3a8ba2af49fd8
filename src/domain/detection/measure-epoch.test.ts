import { measureEpoch } from './measure-epoch';

const BASELINE = 0.002;

/** 10 Hz samples of a phone lying flat, changed by `getOverrides(index)`. */
function createSamples(getOverrides = (_index) => ({}), sampleCount = 300) {
  return Array.from({ length: sampleCount }, (_, index) => ({
    timestampMs: index * 100,
    x: 0,
    y: 0,
    z: 1,
    ...getOverrides(index),
  }));
}

test('a constant signal has no activity', () => {
  expect(measureEpoch(0, createSamples(), BASELINE)).toEqual({
    startedAt: 0,
    activity: 0,
    twitchCount: 0,
  });
});

test('activity is that of the most active 2 s window', () => {
  const samples = createSamples((index) => (index < 20 ? { x: index % 2 ? 0.05 : -0.05 } : {}));
  expect(measureEpoch(0, samples, BASELINE).activity).toBe(0.05);
});

test('a tilt that keeps the magnitude constant is activity', () => {
  const samples = createSamples((index) =>
    index < 150 ? { x: 0.6, z: 0.8 } : { x: -0.6, z: 0.8 },
  );
  expect(measureEpoch(0, samples, BASELINE).activity).toBe(0.6);
});

test('a single outlier is counted as a twitch and adds no activity', () => {
  const samples = createSamples((index) => (index === 100 ? { x: 0.1 } : {}));
  expect(measureEpoch(0, samples, BASELINE)).toMatchObject({ activity: 0, twitchCount: 1 });
});

test('two adjacent outliers are movement, not twitches', () => {
  const samples = createSamples((index) => (index === 100 || index === 101 ? { x: 0.1 } : {}));
  expect(measureEpoch(0, samples, BASELINE).twitchCount).toBe(0);
});

test.each([
  [0.0119, 0],
  [0.0122, 1],
])('with a twitch threshold of 0.012 g, an outlier of %f g gives %i twitches', (x, twitchCount) => {
  const samples = createSamples((index) => (index === 100 ? { x } : {}));
  expect(measureEpoch(0, samples, BASELINE).twitchCount).toBe(twitchCount);
});

test('an epoch with 8 windows of two samples is known', () => {
  expect(measureEpoch(0, createSamples(undefined, 142), BASELINE)).not.toBeNull();
});

test('an epoch whose eighth window has one sample is unknown', () => {
  expect(measureEpoch(0, createSamples(undefined, 141), BASELINE)).toBeNull();
});

test('an epoch with a NaN sample is unknown', () => {
  const samples = createSamples((index) => (index === 5 ? { x: NaN } : {}));
  expect(measureEpoch(0, samples, BASELINE)).toBeNull();
});
