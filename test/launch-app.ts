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
