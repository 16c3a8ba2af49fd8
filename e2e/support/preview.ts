import type { Browser, BrowserContext, Route } from 'playwright-core';

import { startDevServer } from './dev-server';
import { launchChromium } from './launch-chromium';

/** With a cold cache on a busy machine, Metro takes minutes over the first bundle. */
export const BUNDLE_TIMEOUT_MS = 600_000;

/** The dev server and one browser, shared by every scene or flow of a run. */
export interface Preview {
  url: string;
  browser: Browser;
  /** Serves each bundle from Metro's first answer, so that edits during a run do not affect it. */
  pinBundles(context: BrowserContext): Promise<void>;
  stop(): Promise<void>;
}

type Response = NonNullable<Parameters<Route['fulfill']>[0]>;

export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const server = await startDevServer().catch(async (error: unknown) => {
    await browser.close();
    throw error;
  });
  const responsesByUrl = new Map<string, Response>();

  async function serveBundle(route: Route): Promise<void> {
    const url = route.request().url();
    if (!responsesByUrl.has(url)) {
      const response = await route.fetch({ timeout: BUNDLE_TIMEOUT_MS });
      const body = await response.body();
      if (!response.ok()) console.error(`Metro could not build ${url}:\n${body}`);
      responsesByUrl.set(url, { status: response.status(), contentType: 'text/javascript', body });
    }
    await route.fulfill(responsesByUrl.get(url));
  }

  return {
    url: server.url,
    browser,
    async pinBundles(context) {
      await context.route(`${server.url}/**/*.bundle?*`, serveBundle);
      // An unconnected socket receives no Fast Refresh updates.
      await context.routeWebSocket(`${server.url.replace('http', 'ws')}/**`, () => {});
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
