import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { FieldError } from '../../components/field-error';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { AlarmDraft } from '../../domain/alarms/alarm';
import { getLabelError } from '../../domain/alarms/alarm-draft';
import { getNextOccurrence } from '../../domain/alarms/next-occurrence';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { formatDay } from '../../domain/time/format-time';
import { useNow } from '../../hooks/use-now';
import { useSave } from '../../hooks/use-save';
import { PAST_DATE_MESSAGE } from './alarm-messages';
import { AlarmOptions } from './alarm-options';
import { AlarmTimeField } from './alarm-time-field';
import { SilentSwitchNote } from './silent-switch-note';

interface AlarmSheetProps {
  initialDraft: AlarmDraft;
  onSave: (draft: AlarmDraft) => Promise<void>;
  /** Given for a saved alarm, and omitted for a new one. */
  onDelete?: () => unknown;
  onClose: () => void;
}

export function AlarmSheet({
  initialDraft,
  onSave,
  onDelete,
  onClose,
}: AlarmSheetProps): ReactElement {
  const now = useNow();
  const [draft, setDraft] = useState(initialDraft);
  const [isExpanded, setIsExpanded] = useState(hasOptions(initialDraft));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { save, isSaving } = useSave(onSave);
  const occurrenceAt = getNextOccurrence(draft, now);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  const footer = (
    <>
      {occurrenceAt === null ? (
        <FieldError message={PAST_DATE_MESSAGE} />
      ) : (
        <Text variant="secondary" color="secondary" align="center">
          {formatDay(occurrenceAt, now)}, in {formatTimeUntil(occurrenceAt, now)}
        </Text>
      )}
      <Button
        label="Save"
        isDisabled={occurrenceAt === null || getLabelError(draft) !== null}
        isLoading={isSaving}
        onPress={() => save(draft)}
      />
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
        <AlarmTimeField time={draft} onChange={(time) => setDraft({ ...draft, ...time })} />
        {isExpanded ? (
          <AlarmOptions draft={draft} onChange={setDraft} />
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
        {onDelete && (
          <Button
            label="Delete alarm"
            icon="trash-2"
            variant="text"
            color="negative"
            onPress={onDelete}
          />
        )}
        <SilentSwitchNote />
      </Sheet>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard your changes?"
        message={onDelete ? 'The alarm will stay as it was.' : 'This alarm has not been set yet.'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function hasOptions({ label, date, repeatDays, soundId }: AlarmDraft): boolean {
  return label !== null || date !== null || repeatDays.length > 0 || soundId !== null;
}
