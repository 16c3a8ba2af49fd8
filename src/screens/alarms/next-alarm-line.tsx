import type { ReactElement } from 'react';

import { Text } from '../../components/text';
import { formatTimeUntil } from '../../domain/time/format-duration';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import type { Instant } from '../../domain/time/units';

interface NextAlarmLineProps {
  nextAlarmAt: Instant | null;
  now: Instant;
}

export function NextAlarmLine({ nextAlarmAt, now }: NextAlarmLineProps): ReactElement {
  if (nextAlarmAt === null) return <Text color="secondary">All alarms are off</Text>;
  const timeLeft = preventLineBreaks(formatTimeUntil(nextAlarmAt, now));
  return (
    <Text color="secondary">
      Next alarm in <Text color="nap">{timeLeft}</Text>
    </Text>
  );
}
