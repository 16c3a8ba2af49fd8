import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { listWeekdays } from '../../domain/alarms/format-alarm';
import { formatWeekday, WEEKDAY_NAMES } from '../../domain/time/format-time';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const CIRCLE_SIZE = 40;

interface WeekdayPickerProps {
  selectedWeekdays: readonly number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({ selectedWeekdays, onToggle }: WeekdayPickerProps): ReactElement {
  const { firstWeekday } = useTimeFormat();
  return (
    <View style={styles.field}>
      <Text variant="secondary" color="secondary">
        Repeat
      </Text>
      <View style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = selectedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onToggle(weekday)}
              style={styles.target}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <Text
                  variant="secondary"
                  color={isSelected ? 'onAccent' : 'secondary'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatWeekday(weekday).slice(0, 2)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // On a 320 pt screen, seven full touch targets extend into the margins.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_NAMES.length * MIN_TOUCH_SIZE,
  },
  target: { padding: (MIN_TOUCH_SIZE - CIRCLE_SIZE) / 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  selectedCircle: { backgroundColor: colors.nap },
});
