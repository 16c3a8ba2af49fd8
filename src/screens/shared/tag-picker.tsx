import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '../../components/chip';
import { searchTags, selectVisibleTags, sortTagsByName, type Tag } from '../../domain/tags/tag';
import { formatCount } from '../../domain/time/format-duration';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { useTags } from '../../hooks/use-tags';
import type { Accent } from '../../theme';
import { TagNameSheet } from './tag-name-sheet';

interface TagPickerProps {
  selectedTagIds: readonly string[];
  onChange: (tagIds: string[]) => void;
  accent?: Accent;
  /** The number of tags shown without opening the sheet, unless more are selected. */
  visibleTagCount?: number;
}

interface ChipOptions {
  maxWidth?: '100%';
  onToggle?: () => void;
}

/** The selected and the most used tags as chips. A sheet finds any other tag or creates one. */
export function TagPicker({
  selectedTagIds,
  onChange,
  accent = 'nap',
  visibleTagCount = 3,
}: TagPickerProps): ReactElement {
  const services = useServices();
  const { data: tags = [] } = useTags();
  const [sheetMode, setSheetMode] = useState<'browse' | 'create' | null>(null);
  const closeSheet = (): void => setSheetMode(null);
  const { save: addTag } = useSave(services.tags.createTag, {
    onSuccess({ id }) {
      if (!selectedTagIds.includes(id)) onChange([...selectedTagIds, id]);
      closeSheet();
    },
  });
  const visibleTags = selectVisibleTags(tags, selectedTagIds, visibleTagCount);
  const hiddenTagCount = tags.length - visibleTags.length;
  const hasTags = tags.length > 0;

  function renderChip({ id, name }: Tag, { maxWidth, onToggle }: ChipOptions = {}): ReactElement {
    const isSelected = selectedTagIds.includes(id);
    const otherTagIds = selectedTagIds.filter((selectedId) => selectedId !== id);
    return (
      <Chip
        key={id}
        label={name}
        maxWidth={maxWidth}
        accent={accent}
        isSelected={isSelected}
        onPress={() => {
          onChange(isSelected ? otherTagIds : [...otherTagIds, id]);
          onToggle?.();
        }}
      />
    );
  }

  return (
    <ChipGroup>
      {visibleTags.map((tag) => renderChip(tag))}
      {hiddenTagCount > 0 && (
        <Chip
          label={`${hiddenTagCount} more`}
          accessibilityLabel={formatCount(hiddenTagCount, 'more tag')}
          onPress={() => setSheetMode('browse')}
        />
      )}
      <Chip
        label={hasTags ? '+ Tag' : '+ Add a tag, like coffee'}
        maxWidth="100%"
        accessibilityLabel="New tag"
        onPress={() => setSheetMode('create')}
      />
      {sheetMode && (
        <TagNameSheet
          title={sheetMode === 'create' ? 'New tag' : 'Tags'}
          placeholder={hasTags ? 'Find or add a tag' : undefined}
          shouldFocus={sheetMode === 'create'}
          accent={accent}
          submitLabel="Add tag"
          onSubmit={addTag}
          onDone={hasTags ? closeSheet : undefined}
          onClose={closeSheet}
          renderContent={(text, clearText) => (
            <ChipGroup>
              {sortTagsByName(searchTags(tags, text)).map((tag) =>
                renderChip(tag, { maxWidth: '100%', onToggle: clearText }),
              )}
            </ChipGroup>
          )}
        />
      )}
    </ChipGroup>
  );
}
