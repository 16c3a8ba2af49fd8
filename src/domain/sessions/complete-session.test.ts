import { buildEpochs } from '../../../test/fixtures/sessions';
import { MINUTE_MS } from '../time/units';
import { completeSession } from './complete-session';
import { createSession } from './session';

const STARTED_AT = Date.parse('2027-01-12T22:00Z');
const getInstant = (elapsedMin) => STARTED_AT + elapsedMin * MINUTE_MS;

function completeAfter(elapsedMin, fields, segments = []) {
  const session = createSession({
    id: 'session',
    type: 'nap',
    source: 'sensor',
    startedAt: STARTED_AT,
    utcOffsetMin: 60,
    ...fields,
  });
  return completeSession(session, getInstant(elapsedMin), buildEpochs(STARTED_AT, segments));
}

describe('wake time', () => {
  test('is the end if no alarm rang', () => {
    expect(completeAfter(30, {}).wokeAt).toBe(getInstant(30));
  });

  test('is the first ring, so that ringing and snoozing are not time in bed', () => {
    const fields = { onsetAt: STARTED_AT, alarmFiredAt: getInstant(20) };
    const session = completeAfter(30, fields, [
      ['still', 20],
      ['moving', 10],
    ]);
    expect(session).toMatchObject({ wokeAt: getInstant(20), efficiency: 1 });
  });

  test('is the end if the end was corrected to before the ring', () => {
    expect(completeAfter(15, { alarmFiredAt: getInstant(20) }).wokeAt).toBe(getInstant(15));
  });

  test('is the end if the onset was corrected to after the ring', () => {
    const fields = { onsetAt: getInstant(25), alarmFiredAt: getInstant(20) };
    expect(completeAfter(60, fields).wokeAt).toBe(getInstant(60));
  });
});

describe('a session with the sensor', () => {
  test('counts only the still epochs after onset as sleep', () => {
    const session = completeAfter(40, { onsetAt: getInstant(10) }, [
      ['still', 2],
      ['moving', 8],
      ['still', 12],
      ['moving', 10],
      ['still', 8],
    ]);
    expect(session).toMatchObject({ latencyMin: 10, asleepMin: 20, efficiency: 0.5 });
  });

  test('excludes unknown time from efficiency', () => {
    const session = completeAfter(480, { onsetAt: getInstant(24) }, [
      ['moving', 24],
      ['still', 200],
      ['unknown', 120],
      ['still', 136],
    ]);
    expect(session.asleepMin).toBe(336);
    expect(session.efficiency).toBeCloseTo(0.933, 3);
  });

  test('counts the part of an epoch that lies before the wake time', () => {
    expect(completeAfter(9.75, { onsetAt: STARTED_AT }, [['still', 10]]).asleepMin).toBe(9.75);
  });

  test('has no latency and an efficiency of 0 without onset', () => {
    const session = completeAfter(15, {}, [['moving', 15]]);
    expect(session).toMatchObject({ latencyMin: null, asleepMin: 0, efficiency: 0 });
  });

  test('is measured when exactly half was observed', () => {
    expect(completeAfter(40, { onsetAt: STARTED_AT }, [['still', 20]]).asleepMin).toBe(20);
  });

  test('is not measured when under half was observed', () => {
    const session = completeAfter(40, { onsetAt: STARTED_AT }, [['still', 19.5]]);
    expect(session).toMatchObject({ asleepMin: null, efficiency: null });
  });

  test('is not measured when it ends at its start', () => {
    expect(completeAfter(0, {})).toMatchObject({ asleepMin: null, efficiency: null });
  });

  test.each([
    [5, 10],
    [5.5, null],
  ])('with %d min unknown before onset has a latency of %p', (unknownMin, expected) => {
    const session = completeAfter(30, { onsetAt: getInstant(10) }, [
      ['unknown', unknownMin],
      ['moving', 10 - unknownMin],
      ['still', 20],
    ]);
    expect(session.latencyMin).toBe(expected);
  });
});

describe('a session without the sensor', () => {
  test.each(['timer', 'manual', 'import'])('has no metrics without onset (%s)', (source) => {
    const session = completeAfter(20, { source });
    expect(session).toMatchObject({ latencyMin: null, asleepMin: null, efficiency: null });
  });

  test('counts onset to wake time as sleep', () => {
    const session = completeAfter(40, { source: 'manual', onsetAt: getInstant(10) });
    expect(session).toMatchObject({ latencyMin: 10, asleepMin: 30, efficiency: 0.75 });
  });

  test('uses the imported sleep duration', () => {
    const session = completeAfter(400, { source: 'import', importedAsleepMin: 360 });
    expect(session).toMatchObject({ asleepMin: 360, efficiency: 0.9 });
  });

  test('clamps the imported sleep duration to its times', () => {
    const fields = { source: 'import', onsetAt: getInstant(20), importedAsleepMin: 360 };
    expect(completeAfter(300, fields).asleepMin).toBe(280);
  });
});
