import type { Alarm } from '../alarms/alarm';
import type { TaggedSession } from '../sessions/session';
import type { Settings } from '../settings/settings';
import type { Tag } from '../tags/tag';
import type { Instant } from '../time/units';
import type { EpochRun } from './epoch-runs';

export const BACKUP_FORMAT = 'nap-timer-alarm-backup';

/** Increase it for any change that an older app would misread. Every older version must restore. */
export const BACKUP_VERSION = 1;

export interface BackupSession extends TaggedSession {
  epochRuns: EpochRun[];
}

/** A restore derives `nextOccurrenceAt` from its own time and zone. */
export type BackupAlarm = Omit<Alarm, 'nextOccurrenceAt'>;

/** Everything in a backup except its sessions. */
export interface BackupHeader {
  exportedAt: Instant;
  settings: Settings;
  tags: Tag[];
  alarms: BackupAlarm[];
}

export interface Backup extends BackupHeader {
  sessions: BackupSession[];
}

/**
 * A backup is one JSON object, laid out so that it can be written and parsed a line at a time: the
 * header, which ends with `SESSIONS_OPENING`, then a line for each session, then `BACKUP_CLOSING`.
 */
export const SESSIONS_OPENING = '"sessions":[';
export const BACKUP_CLOSING = ']}';

export function formatBackupHeader(header: BackupHeader): string {
  const json = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header });
  return `${json.slice(0, -1)},${SESSIONS_OPENING}\n`;
}

export function formatBackupSession(session: BackupSession, isLast: boolean): string {
  return `${JSON.stringify(session)}${isLast ? '' : ','}\n`;
}
