import type { ReactElement } from 'react';

import { Numeral } from '../../../components/numeral';
import { Text } from '../../../components/text';
import { convertToTimeOfDay } from '../../../domain/insights/minute-of-day';
import { RECENT_NIGHT_COUNT, type SleepSchedule } from '../../../domain/insights/sleep-schedule';
import { formatDuration } from '../../../domain/time/format-duration';
import { type TimeFormat, useTimeFormat } from '../../../hooks/use-time-format';
import { ScheduleChart } from '../charts/schedule-chart';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

interface ScheduleCardProps {
  schedule: SleepSchedule | null;
  nightCount: number;
}

export function ScheduleCard({ schedule, nightCount }: ScheduleCardProps): ReactElement {
  const timeFormat = useTimeFormat();
  if (!schedule) {
    return (
      <PendingCard
        icon="moon"
        title={`Your last ${RECENT_NIGHT_COUNT} nights`}
        sessionCount={nightCount}
        requirement="Track 3 nights to see when you sleep."
        accent="night"
      />
    );
  }

  const { bars, meanInBedMin } = schedule;
  return (
    <InsightCard
      title={`Your last ${bars.length} nights`}
      hasFigure
      finding={
        <>
          <Numeral text={`${formatDuration(meanInBedMin)} in bed`} size={38} />
          <Text variant="secondary" color="secondary">
            {describeTypicalTimes(schedule, timeFormat)}
          </Text>
        </>
      }
      footnote={`Average of ${bars.length} nights. A bar is dim until you fell asleep.`}
    >
      <ScheduleChart schedule={schedule} />
    </InsightCard>
  );
}

function describeTypicalTimes({ typicalTimes }: SleepSchedule, timeFormat: TimeFormat): string {
  if (!typicalTimes) return 'Your hours vary from night to night';
  const [bedtime, wakeTime] = [typicalTimes.bedtimeMinuteOfDay, typicalTimes.wakeMinuteOfDay].map(
    (minuteOfDay) => timeFormat.formatTimeOfDay(convertToTimeOfDay(minuteOfDay)),
  );
  return `Usually ${bedtime} to ${wakeTime}`;
}
