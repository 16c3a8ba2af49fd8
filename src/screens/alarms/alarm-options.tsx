import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { TextField } from '../../components/text-field';
import { type AlarmDraft, MAX_ALARM_LABEL_LENGTH } from '../../domain/alarms/alarm';
import { getLabelError, setDraftDate, toggleRepeatDay } from '../../domain/alarms/alarm-draft';
import { formatLocalDate } from '../../domain/alarms/format-alarm';
import { getNextOccurrence } from '../../domain/alarms/next-occurrence';
import { SOUND_NAMES } from '../../domain/alarms/sounds';
import { getLocalDate } from '../../domain/time/local-time';
import { useNow } from '../../hooks/use-now';
import { useSettings } from '../../hooks/use-settings';
import { spacing } from '../../theme';
import { SoundPicker } from '../shared/sound-picker';
import { useDateTimePicker } from '../shared/use-date-time-picker';
import { WeekdayPicker } from './weekday-picker';

interface AlarmOptionsProps {
  draft: AlarmDraft;
  onChange: (draft: AlarmDraft) => void;
  onLabelFocusChange: (isFocused: boolean) => void;
}

/** The fields behind "More": label, repeat days, date and sound. */
export function AlarmOptions({
  draft,
  onChange,
  onLabelFocusChange,
}: AlarmOptionsProps): ReactElement {
  const now = useNow();
  const { soundId: defaultSoundId } = useSettings();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const [isSoundPickerVisible, setIsSoundPickerVisible] = useState(false);
  const label = draft.label ?? '';

  function pickDate(): void {
    openPicker({
      title: 'Alarm date',
      mode: 'date',
      initialAt: getNextOccurrence(draft, now) ?? now,
      minimumAt: startOfDay(now).getTime(),
      onPick: (pickedAt) => onChange(setDraftDate(draft, getLocalDate(pickedAt))),
    });
  }

  return (
    <>
      <TextField
        label="Label"
        placeholder="Gym, lecture, early shift"
        returnKeyType="done"
        value={label}
        onChangeText={(text) => onChange({ ...draft, label: text || null })}
        onFocus={() => onLabelFocusChange(true)}
        onBlur={() => onLabelFocusChange(false)}
        suffix={`${label.length} / ${MAX_ALARM_LABEL_LENGTH}`}
        error={getLabelError(draft)}
      />
      <WeekdayPicker
        selectedWeekdays={draft.repeatDays}
        onToggle={(weekday) => onChange(toggleRepeatDay(draft, weekday))}
      />
      <RowGroup>
        <View style={styles.dateRow}>
          <View style={styles.dateButton}>
            <ListRow
              icon="calendar"
              title="Date"
              value={draft.date === null ? 'None' : formatLocalDate(draft.date, now)}
              trailing={draft.date === null ? undefined : null}
              onPress={pickDate}
            />
          </View>
          {draft.date !== null && (
            <View style={styles.clearButton}>
              <IconButton
                icon="x"
                label="Clear date"
                onPress={() => onChange({ ...draft, date: null })}
              />
            </View>
          )}
        </View>
        <ListRow
          icon="music"
          title="Sound"
          value={SOUND_NAMES[draft.soundId ?? defaultSoundId]}
          onPress={() => setIsSoundPickerVisible(true)}
        />
      </RowGroup>
      {pickerSheet}
      {isSoundPickerVisible && (
        <SoundPicker
          soundId={draft.soundId}
          onSelect={(soundId) => onChange({ ...draft, soundId })}
          onSelectDefault={() => onChange({ ...draft, soundId: null })}
          onClose={() => setIsSoundPickerVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  // Aligns the icon with the chevron of the row below.
  clearButton: { marginRight: -spacing.md },
  dateButton: { flex: 1 },
});
