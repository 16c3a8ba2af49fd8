import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { FieldError } from '../../components/field-error';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useIsKeyboardVisible } from '../../components/use-is-keyboard-visible';
import type { AlarmDraft } from '../../domain/alarms/alarm';
import { getLabelError } from '../../domain/alarms/alarm-draft';
import { getNextOccurrence } from '../../domain/alarms/next-occurrence';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { formatDay } from '../../domain/time/format-time';
import { REFUSAL_MESSAGES } from '../../hooks/use-alarm-commands';
import { useNow } from '../../hooks/use-now';
import { useSave } from '../../hooks/use-save';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { DiscardSheet } from '../shared/discard-sheet';
import { AlarmOptions } from './alarm-options';
import { AlarmTimeField } from './alarm-time-field';
import { SilentSwitchNote } from './silent-switch-note';

interface AlarmSheetProps {
  initialDraft: AlarmDraft;
  /** True when `initialDraft` already holds the user's input, so closing must be confirmed. */
  hasInitialChanges: boolean;
  onSave: (draft: AlarmDraft) => Promise<void>;
  /** Given for a saved alarm, and omitted for a new one. */
  onDelete?: () => unknown;
  onClose: () => void;
}

export function AlarmSheet({
  initialDraft,
  hasInitialChanges,
  onSave,
  onDelete,
  onClose,
}: AlarmSheetProps): ReactElement {
  const now = useNow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, setDraft] = useState(initialDraft);
  const [isExpanded, setIsExpanded] = useState(hasOptions(initialDraft));
  const [isLabelFocused, setIsLabelFocused] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { save, isSaving } = useSave(onSave);
  const occurrenceAt = getNextOccurrence(draft, now);
  const hasChanges = hasInitialChanges || JSON.stringify(draft) !== JSON.stringify(initialDraft);

  const footer = (
    <>
      {occurrenceAt === null ? (
        <FieldError message={REFUSAL_MESSAGES.pastDate} />
      ) : (
        <Text
          variant="secondary"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDay(occurrenceAt, now)}, in {formatTimeUntil(occurrenceAt, now)}
        </Text>
      )}
      <View style={styles.actions}>
        {onDelete && (
          <Button
            label="Delete"
            accessibilityLabel="Delete alarm"
            variant="secondary"
            color="negative"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
        <Button
          label="Save"
          isDisabled={occurrenceAt === null || getLabelError(draft) !== null}
          isLoading={isSaving}
          onPress={() => save(draft)}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        isVisible
        title={onDelete ? 'Edit alarm' : 'New alarm'}
        footer={footer}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {/* Above the keyboard there is room for one field. The time picker can open a keypad too. */}
        {!(isKeyboardVisible && isLabelFocused) && (
          <AlarmTimeField time={draft} onChange={(time) => setDraft({ ...draft, ...time })} />
        )}
        {isExpanded ? (
          <AlarmOptions draft={draft} onChange={setDraft} onLabelFocusChange={setIsLabelFocused} />
        ) : (
          <Card isList>
            <ListRow
              title="More"
              subtitle="Label, repeat, date and sound"
              trailing={<Icon name="chevron-down" size={18} color="tertiary" />}
              onPress={() => setIsExpanded(true)}
            />
          </Card>
        )}
        <SilentSwitchNote />
      </Sheet>
      <DiscardSheet
        isVisible={isConfirmingDiscard}
        title="Discard your changes?"
        message={onDelete ? 'The alarm will stay as it was.' : 'This alarm has not been set yet.'}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function hasOptions({ label, date, repeatDays, soundId }: AlarmDraft): boolean {
  return label !== null || date !== null || repeatDays.length > 0 || soundId !== null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
