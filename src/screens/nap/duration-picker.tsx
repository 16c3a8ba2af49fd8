import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { PRESET_DURATIONS_MIN } from '../../domain/sessions/session-setup';
import { useBestNapDuration } from '../../hooks/use-best-nap-duration';
import { colors, MIN_TOUCH_SIZE, PINNED_FONT_SCALE, radii, spacing } from '../../theme';
import { CustomDurationSheet } from './custom-duration-sheet';

const COLUMN_COUNT = 5;
const CELL_PADDING = spacing.xs;

interface DurationPickerProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
}

export function DurationPicker({ durationMin, onChange }: DurationPickerProps): ReactElement {
  const bestDurationMin = useBestNapDuration();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The Custom chip holds the selected duration or, failing that, the best, if it is no preset.
  const customMin = [durationMin, bestDurationMin].find(isCustomDuration);

  return (
    <View role="radiogroup" aria-label="Sleep duration" style={styles.grid}>
      {PRESET_DURATIONS_MIN.map((presetMin) => (
        <DurationChip
          key={presetMin}
          text={String(presetMin)}
          label={`${presetMin} minutes`}
          isSelected={presetMin === durationMin}
          isBest={presetMin === bestDurationMin}
          onPress={() => onChange(presetMin)}
        />
      ))}
      <DurationChip
        text={customMin ? `${customMin} min` : 'Custom'}
        label={customMin ? `Custom, ${customMin} minutes` : 'Custom'}
        isSelected={customMin === durationMin}
        isBest={customMin === bestDurationMin}
        isWide
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomDurationSheet
          initialDurationMin={customMin ?? durationMin}
          onSubmit={(submittedMin) => {
            onChange(submittedMin);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

function isCustomDuration(durationMin: number | null): durationMin is number {
  return durationMin !== null && PRESET_DURATIONS_MIN.every((preset) => preset !== durationMin);
}

interface DurationChipProps {
  text: string;
  label: string;
  isSelected: boolean;
  isBest: boolean;
  isWide?: boolean;
  onPress: () => void;
}

function DurationChip({
  text,
  label,
  isSelected,
  isBest,
  isWide = false,
  onPress,
}: DurationChipProps): ReactElement {
  const unselectedColor = isWide ? 'secondary' : 'primary';
  return (
    <View style={[styles.cell, { width: `${(isWide ? 200 : 100) / COLUMN_COUNT}%` }]}>
      <Touchable
        role="radio"
        aria-label={isBest ? `${label}, your best nap` : label}
        aria-checked={isSelected}
        haptic="selection"
        onPress={onPress}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Text
          variant={isWide ? 'label' : 'heading'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
        >
          {text}
        </Text>
      </Touchable>
      {isBest && (
        <View aria-hidden style={styles.badge}>
          <Icon name="star" size={10} color="nap" />
          <Text variant="caption" color="nap" maxFontSizeMultiplier={1} style={styles.badgeText}>
            Best
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.nap },
  badge: {
    position: 'absolute',
    top: -CELL_PADDING,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  badgeText: { fontSize: 11 },
});
