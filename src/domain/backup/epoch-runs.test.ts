import { buildEpochs } from '../../../test/fixtures/sessions';
import { decodeEpochs, encodeEpochs, isEpochRunArray } from './epoch-runs';

const EPOCHS = buildEpochs(0, [
  ['moving', 0.5],
  ['still', 0.5],
  ['unknown', 1],
  ['still', 0.5],
]);
const RUN = { startedAt: 0, activity: [8000, 200], twitchCount: [0, 0], isStill: [0, 1] };

test('a gap starts a new run', () => {
  expect(encodeEpochs(EPOCHS)).toEqual([
    RUN,
    { startedAt: 120_000, activity: [200], twitchCount: [0], isStill: [1] },
  ]);
});

test('decoding returns the encoded epochs', () => {
  expect(decodeEpochs(encodeEpochs(EPOCHS))).toEqual(EPOCHS);
});

test('encoded epochs are valid', () => {
  expect(isEpochRunArray(encodeEpochs(EPOCHS))).toBe(true);
});

test.each([
  ['is null', null],
  ['has no start', { ...RUN, startedAt: undefined }],
  ['has arrays of different lengths', { ...RUN, twitchCount: [0] }],
  ['has a negative activity', { ...RUN, activity: [-1, 200] }],
  ['has a fractional count', { ...RUN, twitchCount: [0.5, 0] }],
  ['has a string', { ...RUN, activity: ['8000', 200] }],
  ['has a flag over 1', { ...RUN, isStill: [2, 1] }],
])('a run that %s is invalid', (_, run) => {
  expect(isEpochRunArray([run])).toBe(false);
});
