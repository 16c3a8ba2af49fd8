import { getTagKey, type Tag, type TagWithUsage } from '../domain/tags/tag';
import type { Database } from './schema';

/** Ordered by name. */
export function listTags(database: Database): Promise<Tag[]> {
  return database
    .selectFrom('tag')
    .select(['id', 'name', 'createdAt'])
    .orderBy('nameKey')
    .execute();
}

export async function getTagNamesById(database: Database): Promise<Record<string, string>> {
  const tags = await listTags(database);
  return Object.fromEntries(tags.map(({ id, name }) => [id, name]));
}

/** Most used first, then by name. */
export function listTagsWithUsage(database: Database): Promise<TagWithUsage[]> {
  return database
    .selectFrom('tag')
    .leftJoin('sessionTag', 'sessionTag.tagId', 'tag.id')
    .leftJoin('session', (join) =>
      join.onRef('session.id', '=', 'sessionTag.sessionId').on('session.state', '=', 'completed'),
    )
    .select(['tag.id', 'tag.name', 'tag.createdAt'])
    .select((builder) => builder.fn.count<number>('session.id').as('sessionCount'))
    .groupBy('tag.id')
    .orderBy('sessionCount', 'desc')
    .orderBy('tag.nameKey')
    .execute();
}

/** Finds the tag whose name has the same key as `name`. */
export async function findTag(database: Database, name: string): Promise<Tag | null> {
  const tag = await database
    .selectFrom('tag')
    .select(['id', 'name', 'createdAt'])
    .where('nameKey', '=', getTagKey(name))
    .executeTakeFirst();
  return tag ?? null;
}

export async function insertTag(database: Database, tag: Tag): Promise<void> {
  await database
    .insertInto('tag')
    .values({ ...tag, nameKey: getTagKey(tag.name) })
    .execute();
}

export async function updateTagName(database: Database, id: string, name: string): Promise<void> {
  await database
    .updateTable('tag')
    .set({ name, nameKey: getTagKey(name) })
    .where('id', '=', id)
    .execute();
}

/** Also deletes the tag's links. The sessions remain. */
export async function deleteTag(database: Database, id: string): Promise<void> {
  await database.deleteFrom('tag').where('id', '=', id).execute();
}
