import { formatDifference, formatMetric, getDisplayedDifference } from './format-metric';

test.each([
  ['latencyMin', 10.5, '11 min'],
  ['asleepMin', 432.2, '7 h 12 min'],
  ['efficiency', 336 / 360, '93%'],
  ['mood', 4, '4.0'],
  ['mood', 4.35, '4.4'],
])('%s %f is shown as %s', (metric, value, expected) => {
  expect(formatMetric(metric, value)).toBe(expected);
});

test.each([
  ['mood', 0.87, '+0.9'],
  ['efficiency', -0.13, '−13 pts'],
  ['efficiency', 0.012, '+1 pt'],
  ['mood', -0.04, '0.0'],
])('a %s difference of %f is shown as %s', (metric, difference, expected) => {
  expect(formatDifference(metric, difference)).toBe(expected);
});

test('a difference agrees with the two rounded means beside it', () => {
  const comparison = { subject: { mean: 20.6 }, baseline: { mean: 15.4 } };

  expect(getDisplayedDifference('latencyMin', comparison)).toBe(6);
});
