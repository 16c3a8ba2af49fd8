import { string } from 'yup';

import { countCodePoints } from '../text-length';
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
    (name) => countCodePoints(name) <= MAX_TAG_NAME_LENGTH,
  );

export interface TagWithUsage extends Tag {
  /** The number of completed sessions that carry the tag. */
  sessionCount: number;
}

export function findTagByName<T extends Tag>(tags: readonly T[], name: string): T | undefined {
  const key = getTagKey(name);
  return tags.find((tag) => getTagKey(tag.name) === key);
}

export function searchTags<T extends Tag>(tags: readonly T[], query: string): T[] {
  const key = getTagKey(query);
  return tags.filter((tag) => getTagKey(tag.name).includes(key));
}

/**
 * Every selected tag, plus the first unselected ones up to `maxCount` in all. The order of `tags`
 * is kept, so that selecting a visible tag moves none.
 */
export function selectVisibleTags<T extends Tag>(
  tags: readonly T[],
  selectedTagIds: readonly string[],
  maxCount: number,
): T[] {
  const unselectedTags = tags.filter((tag) => !selectedTagIds.includes(tag.id));
  const selectedCount = tags.length - unselectedTags.length;
  const hiddenTags = new Set(unselectedTags.slice(Math.max(0, maxCount - selectedCount)));
  return tags.filter((tag) => !hiddenTags.has(tag));
}

export function sortTagsByName<T extends Tag>(tags: readonly T[]): T[] {
  const collator = new Intl.Collator();
  return [...tags].sort((first, second) => collator.compare(first.name, second.name));
}
