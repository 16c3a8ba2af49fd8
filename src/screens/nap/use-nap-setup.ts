import { useState } from 'react';

import {
  type DeadlineChoice,
  getDeadlineAt,
  suggestDeadline,
} from '../../domain/sessions/nap-deadline';
import type { NapSetup } from '../../domain/sessions/session-setup';
import type { TimeOfDay } from '../../domain/time/local-time';
import type { Instant } from '../../domain/time/units';
import { useSettings } from '../../hooks/use-settings';
import { useSetupNow } from '../shared/use-setup-now';

interface NapChoices {
  plannedSleepMin: number;
  deadline: DeadlineChoice;
  isPlainTimer: boolean;
  tagIds: string[];
}

interface NapSetupForm {
  now: Instant;
  /** The setup for a start at `now`. */
  setup: NapSetup;
  /** The setup for a start at the exact current time. */
  createSetup: () => NapSetup;
  change: (changes: Partial<NapChoices>) => void;
  toggleDeadline: (isOn: boolean) => void;
  pickDeadline: (time: TimeOfDay) => void;
}

/** The Nap tab's form. A choice that the user has not changed follows the settings. */
export function useNapSetup(): NapSetupForm {
  const { napDurationMin, defaultDeadlineMin } = useSettings();
  const { now, refreshNow } = useSetupNow();
  const [changedChoices, setChangedChoices] = useState<Partial<NapChoices>>({});
  const { deadline, ...choices }: NapChoices = {
    plannedSleepMin: napDurationMin,
    deadline: defaultDeadlineMin,
    isPlainTimer: false,
    tagIds: [],
    ...changedChoices,
  };

  function getSetupAt(startedAt: Instant): NapSetup {
    return { type: 'nap', ...choices, deadlineAt: getDeadlineAt(deadline, startedAt) };
  }

  function change(changes: Partial<NapChoices>): void {
    setChangedChoices((previousChoices) => ({ ...previousChoices, ...changes }));
  }

  return {
    now,
    setup: getSetupAt(now),
    createSetup: () => getSetupAt(refreshNow()),
    change,
    toggleDeadline(isOn) {
      const initialDeadline = defaultDeadlineMin ?? suggestDeadline(choices.plannedSleepMin, now);
      change({ deadline: isOn ? initialDeadline : null });
    },
    pickDeadline(time) {
      refreshNow();
      change({ deadline: time });
    },
  };
}
