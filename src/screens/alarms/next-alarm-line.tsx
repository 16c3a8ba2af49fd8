import type { ReactElement } from 'react';

import { Text } from '../../components/text';
import { formatTimeUntil } from '../../domain/time/format-duration';
import type { Instant } from '../../domain/time/units';

interface NextAlarmLineProps {
  nextAlarmAt: Instant | null;
  now: Instant;
}

export function NextAlarmLine({ nextAlarmAt, now }: NextAlarmLineProps): ReactElement {
  if (nextAlarmAt === null) return <Text color="secondary">All alarms are off</Text>;
  // Non-breaking spaces keep the duration on one line when large text wraps.
  const timeLeft = formatTimeUntil(nextAlarmAt, now).replaceAll(' ', '\u00A0');
  return (
    <Text color="secondary">
      Next alarm in <Text color="nap">{timeLeft}</Text>
    </Text>
  );
}
