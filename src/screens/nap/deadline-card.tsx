import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import { FieldError } from '../../components/field-error';
import { Icon } from '../../components/icon';
import { Switch } from '../../components/switch';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { formatDay } from '../../domain/time/format-time';
import { getTimeOfDay, type TimeOfDay } from '../../domain/time/local-time';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import type { Instant } from '../../domain/time/units';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, MIN_TOUCH_SIZE, PINNED_FONT_SCALE, spacing } from '../../theme';
import { useDateTimePicker } from '../shared/use-date-time-picker';

const TITLE = 'Wake me by';
/** On a narrower screen, the icon would push the time onto a line of its own. */
const MIN_ICON_SCREEN_WIDTH = 360;

interface DeadlineCardProps {
  deadlineAt: Instant | null;
  now: Instant;
  error: string | null;
  onToggle: (isOn: boolean) => void;
  onPick: (time: TimeOfDay) => void;
}

export function DeadlineCard({
  deadlineAt,
  now,
  error,
  onToggle,
  onPick,
}: DeadlineCardProps): ReactElement {
  const { formatTime } = useTimeFormat();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const { width, fontScale } = useWindowDimensions();

  function pickDeadline(initialAt: Instant): void {
    openPicker({
      title: TITLE,
      mode: 'time',
      initialAt,
      onPick: (pickedAt) => onPick(getTimeOfDay(pickedAt)),
    });
  }

  return (
    <Card isList>
      <View style={styles.row}>
        {width / fontScale >= MIN_ICON_SCREEN_WIDTH && (
          <Icon name="alarm-clock-check" color="nap" />
        )}
        <View style={styles.titleAndTime}>
          <View>
            <Text>{TITLE}</Text>
            <Text variant="secondary" color="secondary">
              Asleep or not
            </Text>
          </View>
          {deadlineAt !== null && (
            <Touchable
              aria-label={`${TITLE} ${formatTime(deadlineAt)}, change time`}
              onPress={() => pickDeadline(deadlineAt)}
              style={styles.timeTarget}
            >
              <View style={styles.time}>
                <Text
                  variant="label"
                  color={error ? 'negative' : 'primary'}
                  maxFontSizeMultiplier={PINNED_FONT_SCALE}
                >
                  {formatTime(deadlineAt)}
                </Text>
              </View>
            </Touchable>
          )}
        </View>
        <Switch label={TITLE} isOn={deadlineAt !== null} onChange={onToggle} />
      </View>
      {deadlineAt !== null && (
        <View style={styles.details}>
          <Text variant="secondary" color="secondary">
            {formatDay(deadlineAt, now)} {preventLineBreaks(formatTime(deadlineAt))},{' '}
            {preventLineBreaks(`in ${formatTimeUntil(deadlineAt, now)}`)}
          </Text>
          <FieldError message={error} />
        </View>
      )}
      {pickerSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  // The time wraps below the title when large text leaves no room beside it.
  titleAndTime: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  timeTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 10,
    backgroundColor: colors.raised,
  },
  details: {
    paddingTop: 6,
    paddingBottom: 6,
    gap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
