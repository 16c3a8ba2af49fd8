import { copyTagLinks } from '../database/session-tag-repository';
import {
  deleteTag,
  findTag,
  insertTag,
  listTagsWithUsage,
  updateTagName,
} from '../database/tag-repository';
import { createId } from '../domain/create-id';
import { type Tag, tagNameSchema, type TagWithUsage } from '../domain/tags/tag';
import type { Clock } from '../ports/clock';
import type { Storage } from './storage';

export interface TagService {
  /** Most used first. */
  listTags(): Promise<TagWithUsage[]>;
  /** Returns the existing tag if one has the same key. */
  createTag(name: string): Promise<Tag>;
  /** Rejects if another tag has the same key: use `mergeTags` for that. */
  renameTag(id: string, name: string): Promise<void>;
  /** Moves the source tag's sessions to the target tag and deletes the source tag. */
  mergeTags(sourceId: string, targetId: string): Promise<void>;
  deleteTag(id: string): Promise<void>;
}

interface Dependencies {
  storage: Storage;
  clock: Clock;
}

export function createTagService({ storage, clock }: Dependencies): TagService {
  return {
    listTags: () => storage.read(listTagsWithUsage),

    async createTag(name) {
      const tag = {
        id: createId(),
        name: tagNameSchema.validateSync(name),
        createdAt: clock.getNow(),
      };
      return storage.write(async (transaction) => {
        const existingTag = await findTag(transaction, tag.name);
        if (existingTag) return existingTag;
        await insertTag(transaction, tag);
        return tag;
      });
    },

    async renameTag(id, name) {
      const validName = tagNameSchema.validateSync(name);
      await storage.write((transaction) => updateTagName(transaction, id, validName));
    },

    mergeTags: (sourceId, targetId) =>
      storage.write(async (transaction) => {
        await copyTagLinks(transaction, sourceId, targetId);
        await deleteTag(transaction, sourceId);
      }),

    deleteTag: (id) => storage.write((transaction) => deleteTag(transaction, id)),
  };
}
