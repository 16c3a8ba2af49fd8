import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Numeral } from '../../components/numeral';
import { Switch } from '../../components/switch';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Alarm } from '../../domain/alarms/alarm';
import { isRepeating } from '../../domain/alarms/alarm-schedule';
import { formatAlarmDays } from '../../domain/alarms/format-alarm';
import type { Instant } from '../../domain/time/units';
import type { AlarmCommands } from '../../hooks/use-alarm-commands';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, radii, spacing } from '../../theme';
import { SkipRow } from './skip-row';
import { SwipeToDelete } from './swipe-to-delete';

interface AlarmCardProps {
  alarm: Alarm;
  now: Instant;
  commands: AlarmCommands;
  onEdit: () => void;
}

export function AlarmCard({ alarm, now, commands, onEdit }: AlarmCardProps): ReactElement {
  const { firstWeekday, formatTimeOfDay } = useTimeFormat();
  const [isSwiped, setIsSwiped] = useState(false);
  // Holds the switch in its new position while the change is being saved.
  const [pendingIsEnabled, setPendingIsEnabled] = useState<boolean | null>(null);
  const isEnabled = pendingIsEnabled ?? alarm.isEnabled;
  const time = formatTimeOfDay(alarm);
  const days = formatAlarmDays(alarm, now, firstWeekday);
  const name = alarm.label === null ? time : `${time}, ${alarm.label}`;
  const primaryColor = isEnabled ? 'primary' : 'tertiary';
  const secondaryColor = isEnabled ? 'secondary' : 'tertiary';

  async function setEnabled(nextIsEnabled: boolean): Promise<void> {
    setPendingIsEnabled(nextIsEnabled);
    await commands.setEnabled(alarm, nextIsEnabled);
    setPendingIsEnabled(null);
  }

  return (
    <SwipeToDelete
      isOpen={isSwiped}
      onOpenChange={setIsSwiped}
      onDelete={() => commands.deleteAlarm(alarm)}
    >
      <View style={styles.card}>
        <View style={styles.mainRow}>
          <Touchable
            aria-label={`${name}, ${days}`}
            accessibilityHint="Edits the alarm"
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={() => commands.deleteAlarm(alarm)}
            onPress={() => {
              if (!isSwiped) onEdit();
            }}
            style={styles.editButton}
          >
            <Numeral text={time} size={52} color={primaryColor} unitColor={secondaryColor} />
            <View style={styles.details}>
              {alarm.label !== null && (
                <Text color={primaryColor} numberOfLines={2} style={styles.detail}>
                  {alarm.label}
                </Text>
              )}
              <Text variant="secondary" color={secondaryColor} style={styles.detail}>
                {days}
              </Text>
            </View>
          </Touchable>
          <Switch label={name} isOn={isEnabled} onChange={setEnabled} />
        </View>
        {isRepeating(alarm) && alarm.nextOccurrenceAt !== null && (
          <SkipRow
            alarmName={name}
            nextOccurrenceAt={alarm.nextOccurrenceAt}
            skippedDate={alarm.skippedDate}
            now={now}
            onChange={(isSkipped) => commands.setSkipped(alarm, isSkipped)}
          />
        )}
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  mainRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  editButton: { flex: 1, padding: spacing.lg, paddingRight: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  detail: { flexShrink: 1 },
});
