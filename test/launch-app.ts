import { findSession } from '../src/database/session-repository';
import type { Session } from '../src/domain/sessions/session';
import type { Services } from '../src/services/create-services';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';

/** A phone with a slow sensor, which keeps hours of simulated time cheap, and the app open on it. */
export async function launchApp(
  options?: TestPhoneOptions,
): Promise<{ phone: TestPhone; services: Services }> {
  const phone = createTestPhone(options);
  phone.motionSensor.sampleIntervalMs = 500;
  phone.motionSensor.batchIntervalMs = 2000;
  return { phone, services: await phone.launch() };
}

/** The stored row of the session that started last. */
export function readLatestSession(services: Services): Promise<Session | null> {
  return services.storage.read(async (database) => {
    const row = await database
      .selectFrom('session')
      .select('id')
      .orderBy('startedAt', 'desc')
      .executeTakeFirst();
    return row ? findSession(database, row.id) : null;
  });
}
