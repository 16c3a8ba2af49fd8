import { describeChange, describeComparisons, describeTagEffect } from './findings';

function buildComparison(subjectMean, baselineMean) {
  return { subject: { mean: subjectMean }, baseline: { mean: baselineMean } };
}

test.each([
  [[21, 15], [0.9, 0.9], 'You fall asleep', '6 min later'],
  [[12, 15], [0.89, 0.9], 'You fall asleep', '3 min sooner'],
  [[12, 15], [0.8, 0.9], 'Your efficiency is', '10 pts lower'],
  [[15.2, 15], [0.87, 0.9], 'Your efficiency is', '3 pts lower'],
  [[null, 15], [0.95, 0.9], 'Your efficiency is', '5 pts higher'],
  [[15, 15], [0.901, 0.9], 'You sleep', 'about the same'],
])(
  'latencies %j and efficiencies %j read "%s %s"',
  (latencies, efficiencies, subject, difference) => {
    const comparisons = [
      { metric: 'latencyMin', comparison: buildComparison(...latencies) },
      { metric: 'efficiency', comparison: buildComparison(...efficiencies) },
    ];

    expect(describeComparisons(comparisons)).toEqual({ subject, difference });
  },
);

test.each([
  ['mood', 0.9, 'goes with a better mood'],
  ['mood', -0.3, 'goes with a lower mood'],
  ['mood', 0.02, 'goes with your usual mood'],
  ['efficiency', -0.05, 'goes with lower efficiency'],
])('a tag with a %s difference of %f "%s"', (metric, difference, expected) => {
  expect(describeTagEffect(metric, difference)).toBe(expected);
});

test.each([
  [11, 13, { text: '−2 min vs prior 7 days', isImprovement: true }],
  [13, 11, { text: '+2 min vs prior 7 days', isImprovement: false }],
  [11, 11.2, { text: 'Same as prior 7 days', isImprovement: false }],
  [11, null, null],
])('a latency of %s after %s reads %j', (mean, previousMean, expected) => {
  expect(describeChange('latencyMin', buildComparison(mean, previousMean), 7)).toEqual(expected);
});

test('a rise in efficiency is an improvement', () => {
  expect(describeChange('efficiency', buildComparison(0.7, 0.46), 30)).toEqual({
    text: '+24 pts vs prior 30 days',
    isImprovement: true,
  });
});
