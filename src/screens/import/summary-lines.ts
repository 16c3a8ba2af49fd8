import type { IconName } from '../../components/icon';
import { MAX_ALARM_COUNT } from '../../domain/alarms/alarm';
import type { BackupSession } from '../../domain/backup/backup';
import { quoteValue } from '../../domain/import/import-error';
import type { FileValue, SkipReason } from '../../domain/import/parse-sleep-export';
import type { ImportReport, MergePlan } from '../../domain/import/plan-merge';
import { formatDate } from '../../domain/time/format-time';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import type { Instant } from '../../domain/time/units';

const MAX_EXAMPLE_COUNT = 3;

const SKIP_REASON_TITLES: Record<SkipReason, string> = {
  missingTime: 'No start or end time',
  unreadableTime: 'Unreadable date or time',
  unknownTimeZone: 'Unknown time zone',
  endNotAfterStart: 'Ends at or before its start',
  tooLong: 'Longer than 24 hours',
};

export interface SummaryLine {
  title: string;
  count: number;
  detail?: string;
  icon?: IconName;
}

export function listAddedLines({ sessions, addedTags, addedAlarms }: MergePlan): SummaryLine[] {
  const napCount = sessions.added.filter(({ type }) => type === 'nap').length;
  const enabledAlarmCount = addedAlarms.filter(({ isEnabled }) => isEnabled).length;
  const lines: SummaryLine[] = [
    { icon: 'sun', title: 'Naps', count: napCount },
    { icon: 'moon', title: 'Nights', count: sessions.added.length - napCount },
    { icon: 'tag', title: 'Tags', count: addedTags.length },
    {
      icon: 'alarm-clock',
      title: 'Alarms',
      count: addedAlarms.length,
      detail: enabledAlarmCount > 0 ? `${enabledAlarmCount} switched on` : 'None switched on',
    },
  ];
  return lines.filter(({ count }) => count > 0);
}

/** One line for each reason for which part of the file is not added. */
export function listOmittedLines({ content, plan }: ImportReport, now: Instant): SummaryLine[] {
  const { present, overlapping, future } = plan.sessions;
  const skippedRows = content.kind === 'sleepExport' ? content.skippedRows : [];
  const unreadableValues = content.kind === 'sleepExport' ? content.unreadableValues : [];
  const lines: SummaryLine[] = [
    { title: 'Sessions already here', count: present.length },
    {
      title: 'Overlaps another session',
      count: overlapping.length,
      detail: listDates(overlapping, now),
    },
    { title: 'Ends in the future', count: future.length, detail: listDates(future, now) },
    ...Object.entries(SKIP_REASON_TITLES).map(([reason, title]) => {
      const rows = skippedRows.filter((row) => row.reason === reason);
      return { title, count: rows.length, detail: describeRows(rows) };
    }),
    {
      title: 'Unreadable values',
      count: unreadableValues.length,
      detail: `${describeRows(unreadableValues)}. The rest of the row is kept.`,
    },
    { title: 'Alarms already here', count: plan.presentAlarmCount },
    {
      title: 'Alarms over the limit',
      count: plan.excessAlarmCount,
      detail: `You can have ${MAX_ALARM_COUNT}. Delete some, then import again.`,
    },
  ];
  return lines.filter(({ count }) => count > 0);
}

/** The days of the first and last of `sessions`, which are ordered oldest first. */
export function formatDateRange(sessions: BackupSession[], now: Instant): string | null {
  if (sessions.length === 0) return null;
  const boundarySessions = [...sessions.slice(0, 1), ...sessions.slice(-1)];
  const dates = boundarySessions.map((session) => formatSessionDate(session, now));
  return `From ${[...new Set(dates)].map(preventLineBreaks).join(' to ')}`;
}

function formatSessionDate({ endedAt, utcOffsetMin }: BackupSession, now: Instant): string {
  return formatDate(endedAt, now, utcOffsetMin);
}

function listDates(sessions: BackupSession[], now: Instant): string {
  return listExamples(sessions, (session) => formatSessionDate(session, now));
}

function describeRows(values: FileValue[]): string {
  const lineNumbers = [...new Set(values.map(({ lineNumber }) => lineNumber))];
  const lines = listExamples(lineNumbers, String);
  const value = values[0]?.value;
  if (lineNumbers.length === 1) return `Line ${lines}${value ? `: ${quoteValue(value)}` : ''}`;
  return `Lines ${lines}${value ? `, such as ${quoteValue(value)}` : ''}`;
}

/** "a, b, c and 4 more". */
function listExamples<Item>(items: Item[], formatItem: (item: Item) => string): string {
  const examples = items.slice(0, MAX_EXAMPLE_COUNT).map(formatItem).join(', ');
  const otherCount = items.length - MAX_EXAMPLE_COUNT;
  return otherCount > 0 ? `${examples} and ${otherCount} more` : examples;
}
