import { type ReactElement, useState } from 'react';

import { BackHeader } from '../../components/back-header';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { LoadingState } from '../../components/loading-state';
import { RowGroup } from '../../components/row-group';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { sortTagsByName, type TagWithUsage } from '../../domain/tags/tag';
import { formatCount } from '../../domain/time/format-duration';
import { showToast } from '../../hooks/show-toast';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { useTags } from '../../hooks/use-tags';
import { TagNameSheet } from '../shared/tag-name-sheet';
import { EditTagSheet } from './edit-tag-sheet';

export function TagsScreen(): ReactElement {
  const services = useServices();
  const { data: tags = [], isPending, isError, refetch } = useTags();
  const [isCreating, setIsCreating] = useState(false);
  const [editedTag, setEditedTag] = useState<TagWithUsage | null>(null);
  const startCreating = (): void => setIsCreating(true);
  const { save: createTag } = useSave(services.tags.createTag, {
    onSuccess({ id }) {
      showToast(tags.some((tag) => tag.id === id) ? 'You already have that tag' : 'Tag added');
      setIsCreating(false);
    },
  });

  function renderContent(): ReactElement {
    if (isPending) return <LoadingState />;
    if (isError) return <ErrorState title="Couldn't load your tags" onRetry={refetch} />;
    if (tags.length === 0) {
      return (
        <EmptyState
          title="No tags yet"
          message="Tag sessions with things like coffee or noise to see what goes with good sleep."
          action={{ label: 'Create a tag', onPress: startCreating }}
        />
      );
    }
    return (
      <>
        <Text variant="secondary" color="secondary">
          Tap a tag to rename or delete it. To merge two, give one the other&apos;s name.
        </Text>
        <RowGroup>
          {sortTagsByName(tags).map((tag) => (
            <ListRow
              key={tag.id}
              title={tag.name}
              subtitle={
                tag.sessionCount === 0 ? 'Not used yet' : formatCount(tag.sessionCount, 'session')
              }
              onPress={() => setEditedTag(tag)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title="Tags"
          action={<IconButton icon="plus" label="New tag" isPrimary onPress={startCreating} />}
        />
      }
    >
      {renderContent()}
      {isCreating && (
        <TagNameSheet
          title="New tag"
          submitLabel="Add tag"
          onSubmit={createTag}
          onClose={() => setIsCreating(false)}
        />
      )}
      {editedTag && (
        <EditTagSheet
          tag={editedTag}
          otherTags={tags.filter((tag) => tag.id !== editedTag.id)}
          onClose={() => setEditedTag(null)}
        />
      )}
    </Screen>
  );
}
