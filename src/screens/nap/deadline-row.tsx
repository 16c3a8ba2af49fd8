import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/field-error';
import { Icon } from '../../components/icon';
import { Switch } from '../../components/switch';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { formatDay } from '../../domain/time/format-time';
import { getTimeOfDay, type TimeOfDay } from '../../domain/time/local-time';
import type { Instant } from '../../domain/time/units';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { useDateTimePicker } from '../shared/use-date-time-picker';

const TITLE = 'Wake me by';

interface DeadlineRowProps {
  deadlineAt: Instant | null;
  now: Instant;
  error: string | null;
  onToggle: (isOn: boolean) => void;
  onPick: (time: TimeOfDay) => void;
}

export function DeadlineRow({
  deadlineAt,
  now,
  error,
  onToggle,
  onPick,
}: DeadlineRowProps): ReactElement {
  const { formatTime } = useTimeFormat();
  const { openPicker, pickerSheet } = useDateTimePicker();

  function pickDeadline(initialAt: Instant): void {
    openPicker({
      title: TITLE,
      mode: 'time',
      initialAt,
      onPick: (pickedAt) => onPick(getTimeOfDay(pickedAt)),
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name="alarm-clock-check" color="nap" />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text>{TITLE}</Text>
            {deadlineAt !== null && (
              <Touchable
                aria-label={`${TITLE} ${formatTime(deadlineAt)}, change time`}
                onPress={() => pickDeadline(deadlineAt)}
                style={styles.timeTarget}
              >
                <Text
                  variant="label"
                  color={error ? 'negative' : 'nap'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  isTabular
                  style={styles.time}
                >
                  {formatTime(deadlineAt)}
                </Text>
              </Touchable>
            )}
          </View>
          <Text variant="secondary" color="secondary">
            {deadlineAt === null
              ? 'Asleep or not'
              : `${formatDay(deadlineAt, now)} ${formatTime(deadlineAt)}, in ${formatTimeUntil(deadlineAt, now)}`}
          </Text>
        </View>
        <Switch label={TITLE} isOn={deadlineAt !== null} onChange={onToggle} />
      </View>
      <FieldError message={error} />
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The negative margin keeps the full touch target from adding to the row's height.
  timeTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -6 },
  time: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
