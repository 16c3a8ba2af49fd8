import { listEpochs } from '../database/epoch-repository';
import {
  findOverlappingSession,
  listHistoryEntries,
  listPrecedingLatenciesMin,
} from '../database/history-queries';
import type { Database } from '../database/schema';
import { deleteSession, findSession, saveSession } from '../database/session-repository';
import { listSessionTags, replaceSessionTags } from '../database/session-tag-repository';
import { createId } from '../domain/create-id';
import {
  type HistoryCursor,
  type HistoryFilter,
  type HistoryPage,
  type SessionDetail,
  USUAL_LATENCY_SESSION_COUNT,
} from '../domain/history/history';
import { noteSchema, type Rating } from '../domain/history/rating';
import {
  correctSession,
  createManualSession,
  getSessionTimesError,
  type SaveTimesResult,
  type SessionTimes,
} from '../domain/history/session-times';
import { averageValues } from '../domain/insights/statistics';
import { type CompletedSession, isCompleted, type SessionType } from '../domain/sessions/session';
import type { Clock } from '../ports/clock';
import { listLatestEpochs } from './read-latest';
import type { Storage } from './storage';

const PAGE_SIZE = 30;

export interface HistoryService {
  /** Pass a null `cursor` for the first page. */
  getPage(filter: HistoryFilter, cursor: HistoryCursor | null): Promise<HistoryPage>;
  /** Null unless the session is completed. Includes a completion that is not saved yet. */
  getDetail(id: string): Promise<SessionDetail | null>;
  rateSession(id: string, rating: Rating): Promise<void>;
  addSession(type: SessionType, times: SessionTimes): Promise<SaveTimesResult>;
  correctTimes(id: string, times: SessionTimes): Promise<SaveTimesResult>;
  deleteSession(id: string): Promise<void>;
}

interface Dependencies {
  storage: Storage;
  clock: Clock;
}

export function createHistoryService({ storage, clock }: Dependencies): HistoryService {
  async function readDetail(database: Database, id: string): Promise<SessionDetail | null> {
    const session = storage.getUnsavedSession(id) ?? (await findSession(database, id));
    if (!isCompleted(session)) return null;
    const latenciesMin = await listPrecedingLatenciesMin(
      database,
      session,
      USUAL_LATENCY_SESSION_COUNT,
    );
    return {
      session,
      tags: await listSessionTags(database, id),
      epochs: await listLatestEpochs(storage, id),
      usualLatencyMin: averageValues(latenciesMin).mean,
    };
  }

  async function saveIfValid(
    database: Database,
    session: CompletedSession,
  ): Promise<SaveTimesResult> {
    const error = getSessionTimesError(session, clock.getNow());
    if (error) return { status: 'invalid', error };
    const otherSession = await findOverlappingSession(database, session);
    if (otherSession) return { status: 'overlapping', otherSession };
    await saveSession(database, session);
    return { status: 'saved', sessionId: session.id };
  }

  return {
    getPage: (filter, cursor) => storage.read((database) => readPage(database, filter, cursor)),

    getDetail: (id) => storage.read((database) => readDetail(database, id)),

    async rateSession(id, { mood, tagIds, note }) {
      const validNote = noteSchema.validateSync(note) || null;
      await storage.write(async (transaction) => {
        const session = await getCompletedSession(transaction, id);
        await saveSession(transaction, { ...session, mood, note: validNote });
        await replaceSessionTags(transaction, id, tagIds);
      });
    },

    addSession: (type, times) =>
      storage.write((transaction) =>
        saveIfValid(transaction, createManualSession(createId(), type, times)),
      ),

    correctTimes: (id, times) =>
      storage.write(async (transaction) => {
        const session = await getCompletedSession(transaction, id);
        const epochs = await listEpochs(transaction, id);
        return saveIfValid(transaction, correctSession(session, times, epochs));
      }),

    deleteSession: (id) => storage.write((transaction) => deleteSession(transaction, id)),
  };
}

async function readPage(
  database: Database,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const entries = await listHistoryEntries(database, filter, cursor, PAGE_SIZE);
  const lastSession = entries[PAGE_SIZE - 1]?.session;
  const nextCursor = lastSession ? { endedAt: lastSession.endedAt, id: lastSession.id } : null;
  return { entries, nextCursor };
}

async function getCompletedSession(database: Database, id: string): Promise<CompletedSession> {
  const session = await findSession(database, id);
  if (!isCompleted(session)) throw new Error(`No completed session has id "${id}".`);
  return session;
}
