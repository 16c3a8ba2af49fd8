import type { Database } from './schema';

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
