import { createAlarmDraft, getLabelError, setDraftDate, toggleRepeatDay } from './alarm-draft';

const draft = createAlarmDraft({ hour: 7, minute: 0 });

test('a date replaces the repeat days', () => {
  expect(setDraftDate({ ...draft, repeatDays: [1] }, '2027-01-13')).toMatchObject({
    date: '2027-01-13',
    repeatDays: [],
  });
});

test('a repeat day replaces the date', () => {
  expect(toggleRepeatDay({ ...draft, date: '2027-01-13' }, 1)).toMatchObject({
    date: null,
    repeatDays: [1],
  });
});

test('toggling a selected repeat day removes it', () => {
  expect(toggleRepeatDay({ ...draft, repeatDays: [1, 4] }, 1).repeatDays).toEqual([4]);
});

test('a label of 40 characters is valid, not counting surrounding spaces', () => {
  expect(getLabelError({ ...draft, label: ` ${'a'.repeat(40)} ` })).toBeNull();
});

test('a label of 41 characters is too long', () => {
  expect(getLabelError({ ...draft, label: 'a'.repeat(41) })).toBe('Use 40 characters or fewer.');
});
