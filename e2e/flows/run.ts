import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { launchApp } from '../support/app-driver';
import { BUNDLE_TIMEOUT_MS, type Preview, startPreview } from '../support/preview';
import { alarmFlows } from './alarm-flows';
import { dataFlows } from './data-flows';
import { sessionFlows } from './session-flows';

const FAILURE_DIRECTORY = path.resolve(__dirname, '../../screenshots/failures');

let preview: Preview | undefined;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.stop());

// Every flow runs offline: a request beyond the dev server fails it, as does any logged error.
for (const [index, flow] of [...sessionFlows, ...alarmFlows, ...dataFlows].entries()) {
  test(`acceptance check 11: ${flow.name}`, async (context) => {
    const app = await launchApp(preview!, flow);
    try {
      await flow.run(app);
      assert.deepEqual(app.problems, []);
    } catch (error) {
      const filePath = path.join(FAILURE_DIRECTORY, `flow-${index + 1}.png`);
      await app.page.screenshot({ path: filePath });
      for (const line of [`Screenshot: ${filePath}`, ...app.problems]) context.diagnostic(line);
      throw error;
    } finally {
      await app.close();
    }
  });
}

test('without automation, the dev entry starts empty and its menu loads sample data', async () => {
  const context = await preview!.browser.newContext();
  await preview!.pinBundles(context);
  const page = await context.newPage();
  await page.goto(`${preview!.url}/insights`, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Start a nap' }).waitFor();

  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('button', { name: 'A month' }).click();

  await page.getByText(/^Based on \d+ naps and \d+ nights$/).waitFor();
  await context.close();
});

test('a request to another server is blocked and recorded as a problem', async (context) => {
  const handleRequest = context.mock.fn<RequestListener>((_, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const app = await launchApp(preview!);

  await app.page.evaluate((requestUrl) => fetch(requestUrl).catch(() => null), url);
  await app.close();

  assert.ok(app.problems.includes(`External request: ${url}`));
  assert.equal(handleRequest.mock.callCount(), 0);
});
