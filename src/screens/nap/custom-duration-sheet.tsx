import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { getValidationError } from '../../domain/get-validation-error';
import { plannedSleepSchema } from '../../domain/sessions/session-setup';

interface CustomDurationSheetProps {
  initialDurationMin: number;
  onSubmit: (durationMin: number) => void;
  onClose: () => void;
}

export function CustomDurationSheet({
  initialDurationMin,
  onSubmit,
  onClose,
}: CustomDurationSheetProps): ReactElement {
  const [text, setText] = useState(String(initialDurationMin));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getValidationError(plannedSleepSchema, text);

  function submitDuration(): void {
    setHasSubmitted(true);
    if (!error) onSubmit(plannedSleepSchema.cast(text));
  }

  return (
    <Sheet
      isVisible
      title="Custom duration"
      onClose={onClose}
      footer={<Button label="Set duration" onPress={submitDuration} />}
    >
      <TextField
        label="Minutes of sleep"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitDuration}
        error={hasSubmitted ? error : null}
        suffix="5 to 240"
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
