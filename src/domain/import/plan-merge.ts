import { type Alarm, MAX_ALARM_COUNT } from '../alarms/alarm';
import { advanceAlarm, armAlarm, disarmAlarm } from '../alarms/alarm-schedule';
import type { BackupAlarm, BackupSession } from '../backup/backup';
import type { Settings } from '../settings/settings';
import { getTagKey, type Tag } from '../tags/tag';
import type { Instant } from '../time/units';
import {
  type ClassifiedSessions,
  classifySessions,
  type SessionInterval,
} from './classify-sessions';
import type { ImportContent } from './parse-import';

/** What is in the database before the merge. */
export interface StoredData {
  sessionIntervals: SessionInterval[];
  tags: Tag[];
  alarmIds: string[];
  /** Only the settings that have been saved on this phone. */
  settings: Partial<Settings>;
}

/** A merge only adds records. It never changes or deletes a stored one. */
export interface MergePlan {
  /** The `tagIds` of the added sessions refer to stored or added tags. */
  sessions: ClassifiedSessions;
  addedTags: Tag[];
  addedAlarms: Alarm[];
  presentAlarmCount: number;
  /** Alarms that are left out because of `MAX_ALARM_COUNT`. */
  excessAlarmCount: number;
  addedSettings: Partial<Settings>;
}

/** A file and what merging it does, or did. */
export interface ImportReport {
  content: ImportContent;
  plan: MergePlan;
}

export function planMerge(content: ImportContent, stored: StoredData, now: Instant): MergePlan {
  const isBackup = content.kind === 'backup';
  const sessions = classifySessions(content, stored.sessionIntervals, now);
  const usedTagIds = new Set(sessions.added.flatMap(({ tagIds }) => tagIds));
  const tags = content.tags.filter(({ id }) => isBackup || usedTagIds.has(id));
  const { addedTags, mergedTagIds } = mergeTags(tags, stored.tags);

  const settingEntries = Object.entries(isBackup ? content.settings : {});
  return {
    sessions: {
      ...sessions,
      added: sessions.added.map((session) => replaceTagIds(session, mergedTagIds)),
    },
    addedTags,
    ...mergeAlarms(isBackup ? content.alarms : [], stored.alarmIds, now),
    addedSettings: Object.fromEntries(
      settingEntries.filter(([name]) => !(name in stored.settings)),
    ),
  };
}

export function hasAdditions({
  sessions,
  addedTags,
  addedAlarms,
  addedSettings,
}: MergePlan): boolean {
  const additions = [sessions.added, addedTags, addedAlarms, Object.keys(addedSettings)];
  return additions.some((records) => records.length > 0);
}

/** Matches by name, then by id, which finds a tag that has been renamed since the export. */
function mergeTags(
  tags: readonly Tag[],
  storedTags: readonly Tag[],
): { addedTags: Tag[]; mergedTagIds: Map<string, string> } {
  const storedIds = new Set(storedTags.map(({ id }) => id));
  const idsByKey = new Map(storedTags.map(({ id, name }) => [getTagKey(name), id]));
  const addedTags: Tag[] = [];
  const mergedTagIds = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag.name);
    const matchingId = idsByKey.get(key);
    if (matchingId !== undefined) {
      mergedTagIds.set(tag.id, matchingId);
    } else if (!storedIds.has(tag.id)) {
      addedTags.push(tag);
      idsByKey.set(key, tag.id);
    }
  }
  return { addedTags, mergedTagIds };
}

function replaceTagIds(session: BackupSession, mergedTagIds: Map<string, string>): BackupSession {
  const tagIds = session.tagIds.map((id) => mergedTagIds.get(id) ?? id);
  return { ...session, tagIds: [...new Set(tagIds)] };
}

/** When the limit leaves room for only some, alarms that are switched on come first. */
function mergeAlarms(
  alarms: readonly BackupAlarm[],
  storedIds: readonly string[],
  now: Instant,
): Pick<MergePlan, 'addedAlarms' | 'presentAlarmCount' | 'excessAlarmCount'> {
  const newAlarms = alarms
    .filter(({ id }) => !storedIds.includes(id))
    .map((alarm) => scheduleAlarm(alarm, now))
    .sort((first, second) => Number(second.isEnabled) - Number(first.isEnabled));
  const addedAlarms = newAlarms.slice(0, Math.max(0, MAX_ALARM_COUNT - storedIds.length));
  return {
    addedAlarms,
    presentAlarmCount: alarms.length - newAlarms.length,
    excessAlarmCount: newAlarms.length - addedAlarms.length,
  };
}

function scheduleAlarm(alarm: BackupAlarm, now: Instant): Alarm {
  const armedAlarm = armAlarm(alarm, now);
  if (!alarm.isEnabled || !armedAlarm.isEnabled) return disarmAlarm(armedAlarm);
  return advanceAlarm({ ...armedAlarm, skippedDate: alarm.skippedDate }, now);
}
