import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { formatLocalDate } from '../../domain/alarms/format-alarm';
import { formatDay } from '../../domain/time/format-time';
import type { LocalDate } from '../../domain/time/local-time';
import type { Instant } from '../../domain/time/units';
import { colors, spacing } from '../../theme';

interface SkipRowProps {
  /** Distinguishes this row's button from those of other alarms for a screen reader. */
  alarmName: string;
  nextOccurrenceAt: Instant;
  skippedDate: LocalDate | null;
  now: Instant;
  onChange: (isSkipped: boolean) => unknown;
}

/** The next day of a repeating alarm, with the button that skips it. */
export function SkipRow({
  alarmName,
  nextOccurrenceAt,
  skippedDate,
  now,
  onChange,
}: SkipRowProps): ReactElement {
  const isSkipped = skippedDate !== null;
  const buttonLabel = isSkipped ? 'Undo skip' : 'Skip next';
  return (
    <View style={styles.row}>
      <Text variant="secondary" color={isSkipped ? 'nap' : 'tertiary'}>
        {isSkipped
          ? `${formatLocalDate(skippedDate, now)} is skipped`
          : `Next: ${formatDay(nextOccurrenceAt, now)}`}
      </Text>
      <Button
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel}, ${alarmName}`}
        variant="text"
        color="primary"
        haptic="selection"
        onPress={() => onChange(!isSkipped)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
