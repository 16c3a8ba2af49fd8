import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../src/components/chip';
import { Text } from '../../src/components/text';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface OptionChipsProps<Value> {
  title: string;
  caption?: string;
  options: ChipOption<Value>[];
  /** Without it, each chip is a button. */
  value?: Value;
  onSelect: (value: Value) => unknown;
}

export function OptionChips<Value>({
  title,
  caption,
  options,
  value,
  onSelect,
}: OptionChipsProps<Value>): ReactElement {
  const hasSelection = value !== undefined;
  return (
    <View>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {caption ? (
        <Text variant="secondary" color="secondary">
          {caption}
        </Text>
      ) : null}
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            role={hasSelection ? 'radio' : 'button'}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
