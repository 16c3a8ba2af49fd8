import { saveAlarm } from '../src/database/alarm-repository';
import { saveEpochs } from '../src/database/epoch-repository';
import { saveProperties } from '../src/database/property-repository';
import type { Database } from '../src/database/schema';
import { saveSession } from '../src/database/session-repository';
import { replaceSessionTags } from '../src/database/session-tag-repository';
import { findTag, insertTag } from '../src/database/tag-repository';
import type { AlarmDraft } from '../src/domain/alarms/alarm';
import { createAlarmDraft } from '../src/domain/alarms/alarm-draft';
import { armAlarm, disarmAlarm } from '../src/domain/alarms/alarm-schedule';
import type { Epoch } from '../src/domain/detection/epoch';
import type { CompletedSession } from '../src/domain/sessions/session';
import type { Settings } from '../src/domain/settings/settings';
import type { TimeOfDay } from '../src/domain/time/local-time';
import type { Instant } from '../src/domain/time/units';
import { insertSampleData, type SampleDataOptions } from './sample-data/insert-sample-data';

/** Five years of epochs would take minutes to insert in a browser. */
const SAMPLE_EPOCH_DAY_COUNT = 30;

export type SeedSession = CompletedSession & { tagNames?: string[]; epochs?: Epoch[] };
type SeedAlarm = TimeOfDay & Partial<AlarmDraft> & { isEnabled?: boolean };

/** What an app holds before a test, a screenshot or a demonstration starts. */
export interface Seed {
  sampleData?: Omit<SampleDataOptions, 'endAt'>;
  tagNames?: string[];
  sessions?: SeedSession[];
  alarms?: SeedAlarm[];
  /** `hasSeenGuide` defaults to true. */
  settings?: Partial<Settings>;
}

/** `transaction` must be that of an empty database. */
export async function insertSeed(transaction: Database, seed: Seed, now: Instant): Promise<void> {
  const { sampleData, tagNames = [], sessions = [], alarms = [], settings } = seed;

  async function findOrInsertTag(name: string): Promise<string> {
    const existingTag = await findTag(transaction, name);
    if (existingTag) return existingTag.id;
    const id = `tag-${name}`;
    await insertTag(transaction, { id, name, createdAt: now });
    return id;
  }

  async function insertSession({ tagNames, epochs, ...session }: SeedSession): Promise<void> {
    const tagIds: string[] = [];
    for (const name of tagNames ?? []) tagIds.push(await findOrInsertTag(name));
    await saveSession(transaction, session);
    await replaceSessionTags(transaction, session.id, tagIds);
    await saveEpochs(transaction, session.id, epochs ?? []);
  }

  async function insertAlarm({ isEnabled = true, ...draft }: SeedAlarm, id: string): Promise<void> {
    const alarm = armAlarm({ ...createAlarmDraft(draft), ...draft, id }, now);
    await saveAlarm(transaction, isEnabled ? alarm : disarmAlarm(alarm));
  }

  if (sampleData) {
    const defaults = { endAt: now, epochDayCount: SAMPLE_EPOCH_DAY_COUNT };
    await insertSampleData(transaction, { ...defaults, ...sampleData });
  }
  for (const name of tagNames) await findOrInsertTag(name);
  for (const session of sessions) await insertSession(session);
  for (const [index, alarm] of alarms.entries()) await insertAlarm(alarm, `alarm${index}`);
  await saveProperties(transaction, 'setting', { hasSeenGuide: true, ...settings });
}
