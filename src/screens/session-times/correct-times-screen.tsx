import { type ReactElement, useState } from 'react';

import { navigateBack } from '../../components/back-header';
import { explainZone, joinSentences } from '../../domain/history/describe-session';
import { correctSession, type SessionTimes } from '../../domain/history/session-times';
import type { CompletedSession } from '../../domain/sessions/session';
import { getSessionZone } from '../../domain/time/session-zone';
import { useServices } from '../../hooks/use-services';
import { useSessionClock } from '../../hooks/use-session-clock';
import { SessionLoader } from '../shared/session-loader';
import { TimesForm } from './times-form';

export function CorrectTimesScreen(): ReactElement {
  return <SessionLoader renderSession={({ session }) => <CorrectionForm session={session} />} />;
}

function CorrectionForm({ session }: { session: CompletedSession }): ReactElement {
  const { history } = useServices();
  const zone = getSessionZone(session);
  const { formatTime } = useSessionClock(zone);
  const { startedAt, onsetAt, endedAt } = session;
  const [recordedTimes] = useState<SessionTimes>({ startedAt, onsetAt, endedAt });
  const [times, setTimes] = useState(recordedTimes);
  const { wokeAt } = correctSession(session, times, []);
  const footnote = joinSentences([
    wokeAt < times.endedAt &&
      `Time after the alarm at ${formatTime(wokeAt)} doesn't count as time in bed.`,
    explainZone(session),
  ]);
  return (
    <TimesForm
      title="Edit times"
      type={session.type}
      zone={zone}
      times={times}
      hasChanges={times !== recordedTimes}
      onChange={setTimes}
      saveTimes={() => history.correctTimes(session.id, times)}
      onSaved={navigateBack}
      footnote={footnote}
    />
  );
}
