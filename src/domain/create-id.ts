import { nanoid } from 'nanoid/non-secure';

/** 72 bits. Ids are short because every epoch row repeats its session's id. */
const ID_LENGTH = 12;

export function createId(): string {
  return nanoid(ID_LENGTH);
}
