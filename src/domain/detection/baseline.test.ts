import { getBaseline, isStillActivity } from './baseline';
import { EPOCH_MS } from './epoch';

function getBaselineOf(activities, gapEpochCount = 0) {
  const epochs = activities.map((activity, index) => ({
    startedAt: index * EPOCH_MS,
    activity,
    twitchCount: 0,
  }));
  return getBaseline(epochs, (epochs.length + gapEpochCount) * EPOCH_MS);
}

test('the baseline interpolates the 20th percentile', () => {
  expect(getBaselineOf([0.009, 0.003, 0.008])).toBeCloseTo(0.005, 9);
});

test('the baseline has a floor of 0.002 g', () => {
  expect(getBaselineOf([0.0001])).toBe(0.002);
});

test('continuous movement raises the baseline to 0.01 g at most', () => {
  expect(getBaselineOf([0.2, 0.3])).toBe(0.01);
});

test.each([
  [19, 0.003],
  [20, 0.01],
])('after %i unknown epochs the baseline is %f g', (gapEpochCount, expectedBaseline) => {
  expect(getBaselineOf([0.003], gapEpochCount)).toBe(expectedBaseline);
});

test.each([
  ['high', 0.003],
  ['normal', 0.004],
  ['low', 0.006],
])(
  'at %s sensitivity, stillness ends at %f g over a baseline of 0.002 g',
  (sensitivity, threshold) => {
    expect(isStillActivity(threshold - 0.00001, 0.002, sensitivity)).toBe(true);
    expect(isStillActivity(threshold, 0.002, sensitivity)).toBe(false);
  },
);
