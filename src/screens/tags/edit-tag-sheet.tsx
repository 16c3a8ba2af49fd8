import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { findTagByName, type Tag, type TagWithUsage } from '../../domain/tags/tag';
import { formatCount } from '../../domain/time/format-duration';
import { showToast } from '../../hooks/show-toast';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { TagNameSheet } from '../shared/tag-name-sheet';

interface EditTagSheetProps {
  tag: TagWithUsage;
  otherTags: Tag[];
  onClose: () => void;
}

/** Renames or deletes `tag`. A name that another tag has leads to a merge. */
export function EditTagSheet({ tag, otherTags, onClose }: EditTagSheetProps): ReactElement {
  const { tags } = useServices();
  const [mergeTarget, setMergeTarget] = useState<Tag | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function createSuccessHandler(message: string): { onSuccess: () => void } {
    return {
      onSuccess() {
        showToast(message);
        onClose();
      },
    };
  }
  const renaming = useSave(
    (name: string) => tags.renameTag(tag.id, name),
    createSuccessHandler('Tag saved'),
  );
  const merging = useSave(
    (target: Tag) => tags.mergeTags(tag.id, target.id),
    createSuccessHandler('Tags merged'),
  );
  const deletion = useSave(() => tags.deleteTag(tag.id), createSuccessHandler('Tag deleted'));

  function submitName(name: string): unknown {
    const existingTag = findTagByName(otherTags, name);
    return existingTag ? setMergeTarget(existingTag) : renaming.save(name);
  }

  return (
    <>
      <TagNameSheet
        title="Edit tag"
        initialName={tag.name}
        shouldFocus={false}
        submitLabel="Save"
        onSubmit={submitName}
        onClose={onClose}
        secondaryAction={
          <Button
            label="Delete tag"
            variant="text"
            color="negative"
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
      />
      {mergeTarget && (
        <ConfirmSheet
          isVisible
          title="Merge these tags?"
          message={`You already have "${mergeTarget.name}". Sessions tagged "${tag.name}" will move to it. This can't be undone.`}
          confirmLabel="Merge"
          variant="primary"
          isLoading={merging.isSaving}
          onConfirm={() => merging.save(mergeTarget)}
          onCancel={() => setMergeTarget(null)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title="Delete this tag?"
        message={
          tag.sessionCount === 0
            ? `The tag "${tag.name}" isn't on any session.`
            : `The tag "${tag.name}" will be removed from ${formatCount(tag.sessionCount, 'session')}. Your sessions stay.`
        }
        confirmLabel="Delete"
        isLoading={deletion.isSaving}
        onConfirm={deletion.save}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
