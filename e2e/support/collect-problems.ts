import type { BrowserContext, Page } from 'playwright-core';

/**
 * Returns a live list of the page errors, console errors and requests beyond `serverUrl`. Such a
 * request is also blocked.
 */
export async function collectProblems(
  context: BrowserContext,
  page: Page,
  serverUrl: string,
): Promise<string[]> {
  const problems: string[] = [];
  const serverHost = new URL(serverUrl).host;
  const isExternal = (url: URL): boolean => url.host !== '' && url.host !== serverHost;

  page.on('pageerror', (error) => problems.push(`Page error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  await context.route(isExternal, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternal, (socket) => {
    problems.push(`External WebSocket: ${socket.url()}`);
  });
  return problems;
}
