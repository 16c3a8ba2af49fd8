import type { Kysely } from 'kysely';

import type { Alarm } from '../domain/alarms/alarm';
import type { Epoch } from '../domain/detection/epoch';
import type { Session } from '../domain/sessions/session';
import type { Tag } from '../domain/tags/tag';

/** SQLite stores a boolean as 0 or 1. */
type Row<Record> = { [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key] };

export type SessionRow = Row<Session>;

/** `repeatDays` is a JSON array. */
type AlarmRow = Omit<Row<Alarm>, 'repeatDays'> & { repeatDays: string };

/** A JSON value by name. */
interface PropertyRow {
  name: string;
  value: string;
}

export interface Schema {
  session: SessionRow;
  epoch: Row<Epoch> & { sessionId: string };
  tag: Tag & { nameKey: string };
  sessionTag: { sessionId: string; tagId: string };
  alarm: AlarmRow;
  setting: PropertyRow;
  deviceState: PropertyRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Schema>;
