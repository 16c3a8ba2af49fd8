import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../components/chip';
import { Sheet } from '../../components/sheet';
import type { HistoryFilter } from '../../domain/history/history';
import { sortTagsByName, type Tag } from '../../domain/tags/tag';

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
}

export function HistoryFilters({ filter, tags, onChange }: HistoryFiltersProps): ReactElement {
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  const selectedTag = tags.find((tag) => tag.id === filter.tagId) ?? ANY_TAG;

  function selectTag(tagId: string | null): void {
    setIsChoosingTag(false);
    onChange({ ...filter, tagId });
  }

  return (
    <>
      <ChipGroup style={styles.filters}>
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
      <Sheet
        isVisible={isChoosingTag}
        title="Filter by tag"
        onClose={() => setIsChoosingTag(false)}
      >
        <ChipGroup role="radiogroup" aria-label="Tag">
          {[ANY_TAG, ...sortTagsByName(tags)].map(({ id, name }) => (
            <Chip
              key={id ?? 'any'}
              label={name}
              maxWidth="100%"
              role="radio"
              accent="primary"
              isSelected={id === selectedTag.id}
              onPress={() => selectTag(id)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Fits the four chips on one line of a 320 pt screen.
  filters: { columnGap: 6 },
});
