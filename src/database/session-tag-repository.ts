import { sql } from 'kysely';

import type { TaggedSession } from '../domain/sessions/session';
import type { Tag } from '../domain/tags/tag';
import type { Database } from './schema';

/** A JSON array of the tag ids of the enclosing query's session. */
export const TAG_IDS = sql<string>`(
  select json_group_array(tagId) from sessionTag where sessionId = session.id)`;

/** Binds one JSON array, because the links can outnumber the parameters that SQLite allows. */
export async function insertTagLinks(
  database: Database,
  sessions: readonly Pick<TaggedSession, 'id' | 'tagIds'>[],
): Promise<void> {
  const links = sessions.flatMap(({ id, tagIds }) => tagIds.map((tagId) => [id, tagId]));
  await sql`
    insert into sessionTag (sessionId, tagId)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(links)})`.execute(database);
}

/** Makes `tagIds` the session's tags. Ignores the id of a tag that has been deleted. */
export async function replaceSessionTags(
  database: Database,
  sessionId: string,
  tagIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('sessionTag').where('sessionId', '=', sessionId).execute();
  await database
    .insertInto('sessionTag')
    .columns(['sessionId', 'tagId'])
    .expression(
      database
        .selectFrom('tag')
        .select((builder) => [builder.val(sessionId).as('sessionId'), 'id'])
        .where('id', 'in', tagIds),
    )
    .execute();
}

/** Ordered by name. */
export function listSessionTags(database: Database, sessionId: string): Promise<Tag[]> {
  return database
    .selectFrom('sessionTag')
    .innerJoin('tag', 'tag.id', 'sessionTag.tagId')
    .select(['tag.id', 'tag.name', 'tag.createdAt'])
    .where('sessionTag.sessionId', '=', sessionId)
    .orderBy('tag.nameKey')
    .execute();
}

/** Gives `targetTagId` to every session that has `sourceTagId`. */
export async function copyTagLinks(
  database: Database,
  sourceTagId: string,
  targetTagId: string,
): Promise<void> {
  await database
    .insertInto('sessionTag')
    .orIgnore()
    .columns(['sessionId', 'tagId'])
    .expression(
      database
        .selectFrom('sessionTag')
        .select((builder) => ['sessionId', builder.val(targetTagId).as('tagId')])
        .where('tagId', '=', sourceTagId),
    )
    .execute();
}
