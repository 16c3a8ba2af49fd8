import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { SegmentedControl } from '../../components/segmented-control';
import { SESSION_TYPE_NAMES } from '../../domain/history/describe-session';
import { suggestSessionTimes } from '../../domain/history/edit-session-times';
import type { SessionTimes } from '../../domain/history/session-times';
import { SESSION_TYPES, type SessionType } from '../../domain/sessions/session';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { TimesForm } from './times-form';

const TYPE_OPTIONS = SESSION_TYPES.map((value) => ({ value, label: SESSION_TYPE_NAMES[value] }));

export function AddSessionScreen(): ReactElement {
  const { history } = useServices();
  const [openedAt] = useState(useNow());
  const [type, setType] = useState<SessionType>('nap');
  // The suggestion follows the type until the user picks a time, which a change of type then keeps.
  const [pickedTimes, setPickedTimes] = useState<SessionTimes | null>(null);
  const times = useMemo(
    () => pickedTimes ?? suggestSessionTimes(type, openedAt),
    [openedAt, pickedTimes, type],
  );
  return (
    <TimesForm
      title="Add a session"
      type={type}
      zone="device"
      times={times}
      hasChanges={pickedTimes !== null}
      onChange={setPickedTimes}
      saveTimes={() => history.addSession(type, times)}
      onSaved={(sessionId) => router.replace(`/sessions/${sessionId}`)}
    >
      <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
    </TimesForm>
  );
}
