import { string } from 'yup';

import { MAX_NOTE_LENGTH, type Mood } from '../sessions/session';
import { countCodePoints } from '../text-length';

export interface Rating {
  mood: Mood | null;
  tagIds: string[];
  note: string;
}

export const noteSchema = string()
  .defined()
  .trim()
  .test(
    'maxLength',
    `Use ${MAX_NOTE_LENGTH} characters or fewer.`,
    (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
  );
