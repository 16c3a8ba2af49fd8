import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { AppDriver } from './app-driver';

export async function pickTime(app: AppDriver, time: string): Promise<void> {
  const value = parse(time, 'HH:mm', 0);
  await app.find('textbox', 'Hour').waitFor();
  const uses24HourClock = (await app.find('textbox', 'AM or PM').count()) === 0;
  const hourPatterns: Record<string, string> = uses24HourClock
    ? { Hour: 'HH' }
    : { Hour: 'h', 'AM or PM': 'a' };
  await fillWheels(app, value, { ...hourPatterns, Minute: 'mm' });
}

export async function pickDate(app: AppDriver, date: string): Promise<void> {
  await fillWheels(app, parse(date, 'yyyy-MM-dd', 0), { Year: 'yyyy', Month: 'MMM', Day: 'd' });
}

async function fillWheels(
  app: AppDriver,
  value: Date,
  patternsByWheel: Record<string, string>,
): Promise<void> {
  for (const [wheelName, pattern] of Object.entries(patternsByWheel)) {
    await app.fill(wheelName, format(value, pattern));
  }
  await app.press('Done');
}
