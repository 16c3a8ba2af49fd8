import { string } from 'yup';

import { MAX_NOTE_LENGTH, type Mood } from '../sessions/session';

export interface Rating {
  mood: Mood | null;
  tagIds: string[];
  note: string;
}

/** Counts code points, so that an emoji is one character. */
export function countNoteLength(note: string): number {
  return [...note].length;
}

export const noteSchema = string()
  .defined()
  .trim()
  .test(
    'maxLength',
    `Use ${MAX_NOTE_LENGTH} characters or fewer.`,
    (note) => countNoteLength(note) <= MAX_NOTE_LENGTH,
  );
