import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToTimeOfDay } from '../../../domain/insights/minute-of-day';
import type { NightBar, SleepSchedule } from '../../../domain/insights/sleep-schedule';
import { formatDuration } from '../../../domain/time/format-duration';
import { formatDate } from '../../../domain/time/format-time';
import { HOUR_MS } from '../../../domain/time/units';
import { useNow } from '../../../hooks/use-now';
import { useTimeFormat } from '../../../hooks/use-time-format';
import { colors, getTint, spacing } from '../../../theme';
import { Bar } from './bar';
import { BarAxis, BarRow } from './bar-row';

const COLUMN_WIDTHS = { label: 52, value: 76 };

/** One bar a night, from bedtime to wake time. The part before sleep onset is dim. */
export function ScheduleChart({ schedule }: { schedule: SleepSchedule }): ReactElement {
  const { formatTimeOfDay, uses24HourClock } = useTimeFormat();
  const now = useNow(HOUR_MS);
  const { bars, tickPositionsMin } = schedule;
  const scale = scaleLinear().domain([
    Math.min(...tickPositionsMin),
    Math.max(...tickPositionsMin),
  ]);

  function formatPosition(positionMin: number): string {
    return formatTimeOfDay(convertToTimeOfDay(positionMin));
  }

  function formatTick(positionMin: number): string {
    const time = formatPosition(positionMin);
    return uses24HourClock ? time : time.replace(':00', '');
  }

  function describeBar(bar: NightBar): string {
    const date = formatDate(bar.endedAt, now, bar.utcOffsetMin);
    return `${date}: ${formatPosition(bar.bedtimePositionMin)} to ${formatPosition(bar.wakePositionMin)}.`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Bedtime to wake time. ${bars.map(describeBar).join(' ')}`}
      style={styles.chart}
    >
      {bars.map((bar) => {
        const start = scale(bar.bedtimePositionMin);
        const onset = scale(bar.onsetPositionMin ?? bar.bedtimePositionMin);
        const end = scale(bar.wakePositionMin);
        const [weekday, dayOfMonth] = formatDate(bar.endedAt, now, bar.utcOffsetMin).split(' ');
        return (
          <BarRow
            key={bar.endedAt}
            label={`${weekday} ${dayOfMonth}`}
            value={formatDuration(bar.inBedMin)}
            valueColor="secondary"
            columnWidths={COLUMN_WIDTHS}
          >
            <Bar
              thickness={14}
              segments={[
                { start: 0, end: 1, color: colors.divider },
                { start, end, color: getTint('night', 0.4) },
                { start: onset, end, color: colors.night },
              ]}
            />
          </BarRow>
        );
      })}
      <BarAxis columnWidths={COLUMN_WIDTHS} labels={tickPositionsMin.map(formatTick)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
});
