import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { type Accent, colors, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_MAX_WIDTH = 132;

interface ChipProps {
  label: string;
  /** Without it, the chip is plain text. */
  onPress?: () => unknown;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  accent?: Accent | 'primary';
  icon?: IconName;
  accessibilityLabel?: string;
  /** A longer label is ellipsized. */
  maxWidth?: number | '100%';
  maxFontScale?: number;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  accent = 'nap',
  icon,
  accessibilityLabel = label,
  maxWidth,
  maxFontScale,
}: ChipProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const targetStyle = [styles.target, { maxWidth: maxWidth ?? DEFAULT_MAX_WIDTH * fontScale }];
  const color = isSelected ? accent : 'secondary';
  const selectedStyle = { borderColor: colors[accent], backgroundColor: getTint(accent) };
  const pill = (
    <View style={[styles.pill, isSelected && selectedStyle]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="secondary"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={targetStyle}>{pill}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      onPress={onPress}
      style={targetStyle}
    >
      {pill}
    </Touchable>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The padding extends the 36 pt pill to a full touch target, and separates the rows.
  target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: spacing.xs, flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flexShrink: 1 },
});
