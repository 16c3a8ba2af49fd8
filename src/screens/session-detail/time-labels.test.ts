import { buildCompletedSession } from '../../../test/fixtures/sessions';
import { parseInstant } from '../../../test/parse-instant';
import { formatTime } from '../../domain/time/format-time';
import { layOutTimeLabels } from './time-labels';

function listLabelTimes(start, onset, end) {
  const [startedAt, onsetAt, endedAt] = [start, onset, end].map(parseInstant);
  const labels = layOutTimeLabels(buildCompletedSession({ startedAt, onsetAt, endedAt }), 318, 42);
  return labels.map((label) => formatTime(label.instant, true)).sort();
}

test('a nap is labelled with its start, onset and wake time', () => {
  expect(listLabelTimes('13:42', '13:51', '14:11')).toEqual(['13:42', '13:51', '14:11']);
});

test('whole hours replace an onset label that would overlap the start', () => {
  expect(listLabelTimes('00:10', '00:25', '08:40')).toEqual(['00:10', '03:00', '06:00', '08:40']);
});

test('a session too short for a round time is labelled only at its ends', () => {
  expect(listLabelTimes('13:41', '13:41', '13:43')).toEqual(['13:41', '13:43']);
});
