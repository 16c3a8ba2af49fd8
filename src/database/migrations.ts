import { sql } from 'kysely';

import type { Database } from './schema';

/**
 * Migration N is at index N - 1, and `pragma user_version` is the number of the last one applied.
 * A released migration never changes: append a new one.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table session (
      id text primary key,
      type text not null,
      state text not null,
      source text not null,
      sensitivity text not null,
      utcOffsetMin integer not null,
      startedAt integer not null,
      detectionStartedAt integer not null,
      onsetAt integer,
      wokeAt integer,
      endedAt integer,
      isEndUnconfirmed integer not null,
      plannedSleepMin integer,
      deadlineAt integer,
      wakeTargetAt integer,
      isGentleWakeEnabled integer not null,
      alarmAt integer,
      alarmReason text,
      alarmFiredAt integer,
      hasSnoozed integer not null,
      importedAsleepMin real,
      latencyMin real,
      asleepMin real,
      efficiency real,
      mood integer,
      note text
    )`,
    `create index sessionByEnd on session (state, endedAt, id)`,
    `create index sessionByTypeAndEnd on session (type, state, endedAt, id)`,
    `create index sessionByTypeAndMood on session (type, state, mood)`,
    `create unique index singleRunningSession on session ((endedAt is null)) where endedAt is null`,
    `create table epoch (
      sessionId text not null references session (id) on delete cascade,
      startedAt integer not null,
      activity real not null,
      twitchCount integer not null,
      isStill integer not null,
      primary key (sessionId, startedAt)
    ) without rowid`,
    `create table tag (
      id text primary key,
      name text not null,
      nameKey text not null unique,
      createdAt integer not null
    )`,
    `create table sessionTag (
      sessionId text not null references session (id) on delete cascade,
      tagId text not null references tag (id) on delete cascade,
      primary key (sessionId, tagId)
    ) without rowid`,
    `create index sessionTagByTag on sessionTag (tagId, sessionId)`,
    `create table alarm (
      id text primary key,
      hour integer not null,
      minute integer not null,
      date text,
      repeatDays text not null,
      label text,
      soundId text,
      isEnabled integer not null,
      nextOccurrenceAt integer,
      skippedDate text
    )`,
    `create table setting (name text primary key, value text not null)`,
    `create table deviceState (name text primary key, value text not null)`,
  ],
];

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database version ${version} is newer than supported version ${MIGRATIONS.length}.`,
    );
  }
  await database.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
