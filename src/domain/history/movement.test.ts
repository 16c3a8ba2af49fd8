import { buildEpochs } from '../../../test/fixtures/sessions';
import { MINUTE_MS } from '../time/units';
import { binMovement, findAwakenings, findUnknownIntervals } from './movement';

const createInterval = (fromMin, toMin) => ({
  startedAt: fromMin * MINUTE_MS,
  endedAt: toMin * MINUTE_MS,
});
const createTimeInBed = (wakeMin) => ({ startedAt: 0, onsetAt: 0, wokeAt: wakeMin * MINUTE_MS });

describe('binMovement', () => {
  test('gives each epoch of a 20 min nap its own bin', () => {
    const bins = binMovement(createTimeInBed(20), buildEpochs(0, [['still', 20]]), 60);
    expect(bins.map((bin) => bin.meanActivity)).toEqual(Array(40).fill(0.002));
  });

  test('fits a 16 h night into maxBinCount bins', () => {
    expect(binMovement(createTimeInBed(960), [], 60)).toHaveLength(60);
  });

  test('sums the moving time of a bin', () => {
    const epochs = buildEpochs(0, [
      ['moving', 1.5],
      ['still', 8.5],
    ]);
    const bins = binMovement(createTimeInBed(10), epochs, 2);
    expect(bins.map((bin) => bin.movingMin)).toEqual([1.5, 0]);
  });

  test('does not dilute one moving epoch in a long bin', () => {
    const epochs = buildEpochs(0, [
      ['still', 9.5],
      ['moving', 0.5],
    ]);
    expect(binMovement(createTimeInBed(10), epochs, 1)[0].movingActivity).toBe(0.08);
  });

  test('joins a short remainder to the last bin', () => {
    expect(binMovement(createTimeInBed(20.1), [], 60).at(-1)).toMatchObject(
      createInterval(19.5, 20.1),
    );
  });

  test('gives a bin without epochs no activity', () => {
    const epochs = buildEpochs(0, [
      ['unknown', 5],
      ['still', 5],
    ]);
    expect(binMovement(createTimeInBed(10), epochs, 2)[0].meanActivity).toBeNull();
  });

  test('leaves out the epochs after the wake time', () => {
    const epochs = buildEpochs(0, [
      ['still', 9],
      ['moving', 5],
    ]);
    const bins = binMovement(createTimeInBed(9), epochs, 4);
    expect(bins.at(-1)).toMatchObject({ ...createInterval(7.5, 9), movingMin: 0 });
  });

  test('returns no bin for a session that ended at its start', () => {
    expect(binMovement(createTimeInBed(0), [], 60)).toEqual([]);
  });
});

describe('findUnknownIntervals', () => {
  test('finds gaps before, between and after the epochs', () => {
    const epochs = buildEpochs(0, [
      ['unknown', 2],
      ['still', 3],
      ['unknown', 0.5],
      ['still', 4.5],
    ]);
    expect(findUnknownIntervals(createTimeInBed(20), epochs)).toEqual([
      createInterval(0, 2),
      createInterval(5, 5.5),
      createInterval(10, 20),
    ]);
  });

  test('ignores the partial epoch at the wake time', () => {
    const epochs = buildEpochs(0, [['still', 20]]);
    expect(findUnknownIntervals(createTimeInBed(20.4), epochs)).toEqual([]);
  });
});

describe('findAwakenings', () => {
  const timeInBed = createTimeInBed(60);

  test('finds 3 min of movement', () => {
    const epochs = buildEpochs(0, [
      ['still', 10],
      ['moving', 3],
      ['still', 47],
    ]);
    expect(findAwakenings(timeInBed, epochs)).toEqual([createInterval(10, 13)]);
  });

  test('ignores 2.5 min of movement', () => {
    const epochs = buildEpochs(0, [
      ['still', 10],
      ['moving', 2.5],
      ['still', 47.5],
    ]);
    expect(findAwakenings(timeInBed, epochs)).toEqual([]);
  });

  test('ignores movement before onset', () => {
    const epochs = buildEpochs(0, [
      ['moving', 10],
      ['still', 50],
    ]);
    expect(findAwakenings({ ...timeInBed, onsetAt: 10 * MINUTE_MS }, epochs)).toEqual([]);
  });

  test('ignores the movement of the final waking', () => {
    const epochs = buildEpochs(0, [
      ['still', 50],
      ['moving', 10],
    ]);
    expect(findAwakenings(timeInBed, epochs)).toEqual([]);
  });

  test('does not join movement across unknown time', () => {
    const epochs = buildEpochs(0, [
      ['still', 10],
      ['moving', 2],
      ['unknown', 5],
      ['moving', 2],
      ['still', 41],
    ]);
    expect(findAwakenings(timeInBed, epochs)).toEqual([]);
  });
});
