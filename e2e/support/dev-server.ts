import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Starts Metro for the dev entry, unless `DEV_SERVER_URL` names one that is already running. */
export async function startDevServer(): Promise<DevServer> {
  const runningUrl = process.env.DEV_SERVER_URL;
  if (runningUrl) return { url: runningUrl, stop: async () => {} };

  const port = await findFreePort();
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        // Turns off file watching and prompts.
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // Stops the download of React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exitEvent = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  const url = `http://localhost:${port}`;
  const timeoutAt = Date.now() + START_TIMEOUT_MS;
  while (!(await isServing(url))) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}.`);
    if (Date.now() > timeoutAt) {
      metro.kill();
      throw new Error(`Metro did not answer at ${url} within ${START_TIMEOUT_MS} ms.`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url,
    async stop() {
      metro.kill();
      await exitEvent;
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isServing(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}
