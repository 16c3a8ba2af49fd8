import { string } from 'yup';

import type { Instant } from '../time/units';

export const MAX_TAG_NAME_LENGTH = 60;

export interface Tag {
  id: string;
  name: string;
  createdAt: Instant;
}

export function normalizeTagName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names denote the same tag when their keys are equal: "Café" and "CAFÉ", "ß" and "SS". */
export function getTagKey(name: string): string {
  return normalizeTagName(normalizeTagName(name).toLowerCase().toUpperCase().toLowerCase());
}

export const tagNameSchema = string()
  .transform(normalizeTagName)
  .required('Enter a name.')
  .test(
    'maxLength',
    `Use ${MAX_TAG_NAME_LENGTH} characters or fewer.`,
    (name) => [...name].length <= MAX_TAG_NAME_LENGTH,
  );
