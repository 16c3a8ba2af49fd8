import type { AppDriver, LaunchOptions } from '../support/app-driver';

/** One journey through a newly installed app. */
export interface Flow extends LaunchOptions {
  name: string;
  run(app: AppDriver): Promise<void>;
}

/** Rejects unless `text` becomes visible. A string must be an element's whole text. */
export function expectText(app: AppDriver, text: string | RegExp): Promise<void> {
  return app.findText(text).first().waitFor();
}

export async function openHistory(app: AppDriver): Promise<void> {
  await app.press('Insights', 'tab');
  await app.press('History', 'radio');
}
