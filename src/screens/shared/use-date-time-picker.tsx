import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import type { Instant } from '../../domain/time/units';
import { useServices } from '../../hooks/use-services';
import { useTimeFormat } from '../../hooks/use-time-format';
import type { Accent } from '../../theme';

export interface PickerRequest {
  title: string;
  mode: 'time' | 'date';
  initialAt: Instant;
  minimumAt?: Instant;
  maximumAt?: Instant;
  accent?: Accent;
  /** Not called when the user dismisses the picker. */
  onPick: (pickedAt: Instant) => void;
}

interface DateTimePickerHandle {
  openPicker: (request: PickerRequest) => void;
  /** Render it anywhere in the component. It holds the picker where the platform has no dialog. */
  pickerSheet: ReactElement | null;
}

/** Asks for a time or a date with the platform's own picker. */
export function useDateTimePicker(): DateTimePickerHandle {
  const { dateTimePicker } = useServices();
  const { uses24HourClock } = useTimeFormat();
  const [draft, setDraft] = useState<{ request: PickerRequest; value: Date } | null>(null);

  function openPicker(request: PickerRequest): void {
    const value = new Date(request.initialAt);
    if (dateTimePicker.presentation === 'inline') {
      setDraft({ request, value });
      return;
    }
    void dateTimePicker.open({ ...getBounds(request), value, uses24HourClock }).then((picked) => {
      if (picked) request.onPick(picked.getTime());
    });
  }

  if (!draft || dateTimePicker.presentation === 'dialog') return { openPicker, pickerSheet: null };

  const { request, value } = draft;
  const pickerSheet = (
    <Sheet
      isVisible
      title={request.title}
      onClose={() => setDraft(null)}
      footer={
        <Button
          label="Done"
          variant={request.accent === 'night' ? 'night' : 'primary'}
          onPress={() => {
            setDraft(null);
            request.onPick(value.getTime());
          }}
        />
      }
    >
      <dateTimePicker.View
        {...getBounds(request)}
        value={value}
        uses24HourClock={uses24HourClock}
        onChange={(nextValue) => setDraft({ request, value: nextValue })}
      />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}

function getBounds({ mode, minimumAt, maximumAt }: PickerRequest): {
  mode: PickerRequest['mode'];
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    mode,
    minimumDate: minimumAt === undefined ? undefined : new Date(minimumAt),
    maximumDate: maximumAt === undefined ? undefined : new Date(maximumAt),
  };
}
