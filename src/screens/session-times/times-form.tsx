import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { ScrollView } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { Button } from '../../components/button';
import { DurationHero } from '../../components/duration-hero';
import { FieldError } from '../../components/field-error';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import {
  getSessionTimesError,
  type SaveTimesResult,
  type SessionTimes,
} from '../../domain/history/session-times';
import type { Session, SessionType } from '../../domain/sessions/session';
import type { SessionZone } from '../../domain/time/session-zone';
import { MINUTE_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { type SessionClock, useSessionClock } from '../../hooks/use-session-clock';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { TimeFields } from './time-fields';

interface TimesFormProps {
  title: string;
  type: SessionType;
  zone: SessionZone;
  times: SessionTimes;
  hasChanges: boolean;
  onChange: (times: SessionTimes) => void;
  saveTimes: () => Promise<SaveTimesResult>;
  onSaved: (sessionId: string) => void;
  /** Shown above the fields. */
  children?: ReactNode;
  /** Shown below the fields. */
  footnote?: string;
}

/** The screen that adding and correcting a session share. */
export function TimesForm({
  title,
  type,
  zone,
  times,
  hasChanges,
  onChange,
  saveTimes,
  onSaved,
  children,
  footnote,
}: TimesFormProps): ReactElement {
  const services = useServices();
  const clock = useSessionClock(zone);
  const [recordedOnsetAt] = useState(times.onsetAt);
  const [overlap, setOverlap] = useState<{ times: SessionTimes; otherSession: Session } | null>(
    null,
  );
  const [savedSessionId, setSavedSessionId] = useState<string | null>(null);
  const isSaved = savedSessionId !== null;
  const { save, isSaving } = useSave(saveTimes, {
    onSuccess(result) {
      if (result.status === 'overlapping') setOverlap({ times, otherSession: result.otherSession });
      if (result.status === 'saved') setSavedSessionId(result.sessionId);
    },
  });
  const discardSheet = useDiscardGuard(hasChanges && !isSaved, 'Discard these times?');

  // Navigates only after the render that switches the discard guard off.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedSessionId !== null) notifySaved(savedSessionId);
  }, [savedSessionId]);

  // `useNow` rounds down, which would put a session that has just ended in the future.
  const now = Math.max(useNow(), services.clock.getNow());
  const error = getSessionTimesError(times, now);
  const overlapMessage =
    overlap?.times === times ? describeOverlap(overlap.otherSession, clock) : null;
  const durationMin = (times.endedAt - times.startedAt) / MINUTE_MS;

  // A new start or end can invalidate the onset, whose field is off screen on a small phone.
  const scrollViewRef = useRef<ScrollView>(null);
  const hasOnsetError = error === 'onsetBeforeStart' || error === 'onsetNotBeforeEnd';
  useEffect(() => {
    if (hasOnsetError) scrollViewRef.current?.scrollToEnd();
  }, [hasOnsetError]);

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<BackHeader title={title} />}
      footer={
        <>
          <FieldError message={overlapMessage} />
          <Button
            label="Save"
            variant={type === 'night' ? 'night' : 'primary'}
            isDisabled={error !== null}
            isLoading={isSaving || isSaved}
            onPress={save}
          />
        </>
      }
    >
      {children}
      <DurationHero durationMin={durationMin > 0 ? durationMin : null} caption="in all" />
      <TimeFields
        times={times}
        onChange={onChange}
        recordedOnsetAt={recordedOnsetAt}
        zone={zone}
        accent={type}
        error={error}
      />
      {footnote ? (
        <Text variant="secondary" color="tertiary">
          {footnote}
        </Text>
      ) : null}
      {discardSheet}
    </Screen>
  );
}

function describeOverlap(
  { type, startedAt, endedAt }: Session,
  { formatDate, formatTime }: SessionClock,
): string {
  if (endedAt === null) return `Overlaps the ${type} that is running now.`;
  const interval = `${formatTime(startedAt)}–${formatTime(endedAt)}`;
  return `Overlaps your ${type} of ${formatDate(endedAt)}, ${interval}.`;
}
