import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Makes a pressable row one option of a radio group, with a check mark when true. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'nap',
  titleColor,
  trailing,
  onPress,
  isChecked,
}: ListRowProps): ReactElement {
  const isOption = isChecked !== undefined;
  const indicator = isOption
    ? isChecked && <Icon name="check" color={iconColor} />
    : onPress && <Icon name="chevron-right" size={18} color="tertiary" />;
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text color={titleColor}>{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="secondary">{value}</Text> : null}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      haptic={isOption ? 'selection' : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  // The value wraps below the title when large text leaves no room beside it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
});
