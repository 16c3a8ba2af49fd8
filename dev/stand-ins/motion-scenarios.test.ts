import { replaySamples } from '../../src/domain/detection/detect-onset';
import { MINUTE_MS } from '../../src/domain/time/units';
import { generateSample } from './motion-scenarios';

const STARTED_AT = Date.parse('2027-01-12T13:42:00Z');
const SAMPLE_COUNT = 30 * 600;

test.each([
  ['fallsAsleep', 4],
  ['brokenSleep', 12],
  ['still', 0],
  ['moving', null],
])('in the scenario %s the detector finds onset at minute %s', (scenarioId, expectedOnsetMin) => {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    generateSample(scenarioId, STARTED_AT, STARTED_AT + index * 100),
  );

  const { onsetAt } = replaySamples(samples, STARTED_AT, 'normal');

  expect(onsetAt && (onsetAt - STARTED_AT) / MINUTE_MS).toBe(expectedOnsetMin);
});
