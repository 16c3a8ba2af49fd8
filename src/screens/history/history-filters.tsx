import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/chip';
import { IconButton } from '../../components/icon-button';
import { Sheet } from '../../components/sheet';
import type { HistoryFilter } from '../../domain/history/history';
import type { Tag } from '../../domain/tags/tag';
import { spacing } from '../../theme';

const ANY_TAG = { id: null, name: 'Any tag' };

const TYPE_OPTIONS = [
  { type: null, label: 'All' },
  { type: 'nap', label: 'Naps' },
  { type: 'night', label: 'Nights' },
] as const;

interface HistoryFiltersProps {
  filter: HistoryFilter;
  tags: Tag[];
  onChange: (filter: HistoryFilter) => void;
  onAddSession: () => void;
}

export function HistoryFilters({
  filter,
  tags,
  onChange,
  onAddSession,
}: HistoryFiltersProps): ReactElement {
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  const selectedTag = tags.find((tag) => tag.id === filter.tagId) ?? ANY_TAG;

  function selectTag(tagId: string | null): void {
    setIsChoosingTag(false);
    onChange({ ...filter, tagId });
  }

  return (
    <View style={styles.bar}>
      <ChipGroup style={styles.chips}>
        {TYPE_OPTIONS.map(({ type, label }) => (
          <Chip
            key={label}
            label={label}
            role="radio"
            accent={type ?? 'primary'}
            isSelected={type === filter.type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
        {tags.length > 0 && (
          <Chip
            label={selectedTag.name}
            accessibilityLabel={`Filter by tag, ${selectedTag.name}`}
            role="button"
            accent="primary"
            isSelected={selectedTag.id !== null}
            onPress={() => setIsChoosingTag(true)}
          />
        )}
      </ChipGroup>
      <IconButton icon="plus" label="Add a session" onPress={onAddSession} />
      <Sheet
        isVisible={isChoosingTag}
        title="Filter by tag"
        onClose={() => setIsChoosingTag(false)}
      >
        <ChipGroup role="radiogroup" aria-label="Tag">
          {[ANY_TAG, ...tags].map(({ id, name }) => (
            <Chip
              key={id ?? 'any'}
              label={name}
              role="radio"
              accent="primary"
              isSelected={id === selectedTag.id}
              onPress={() => selectTag(id)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  chips: { flex: 1 },
});
