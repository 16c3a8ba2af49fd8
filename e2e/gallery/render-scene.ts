import path from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { type AppDriver, launchApp } from '../support/app-driver';
import { DEFAULT_DEVICE, type Device } from '../support/devices';
import type { Preview } from '../support/preview';
import type { Screenshot } from './contact-sheets';
import type { Capture, Scene } from './scene';

interface RenderOptions {
  preview: Preview;
  devices: Device[];
  outputDirectory: string;
}

export interface SceneResult {
  screenshots: Screenshot[];
  errors: string[];
}

/** Runs `scene` once. Each capture resizes the live page to every device in turn. */
export async function renderScene(scene: Scene, options: RenderOptions): Promise<SceneResult> {
  const screenshots: Screenshot[] = [];
  const app = await launchApp(options.preview, scene);

  const capture: Capture = async (label, { scrollTo } = {}) => {
    const name = label ? `${scene.name}-${label}` : scene.name;
    await app.callControl('holdTimeouts', true);
    for (const device of options.devices) {
      const filePath = path.join(options.outputDirectory, device.name, `${name}.png`);
      await saveScreenshot(app, device, filePath, scrollTo);
      screenshots.push({ filePath, caption: `${name} · ${device.name}`, width: device.width });
    }
    await app.emulateDevice(DEFAULT_DEVICE);
    await app.callControl('holdTimeouts', false);
  };

  const errors: string[] = [];
  try {
    await (scene.run ? scene.run(app, capture) : capture());
  } catch (error) {
    const filePath = path.join(options.outputDirectory, 'failures', `${scene.name}.png`);
    await app.page.screenshot({ path: filePath });
    errors.push(`${String(error)}\nThe screen at the failure: ${filePath}`);
  }
  errors.push(...app.problems);
  await app.close();
  return { screenshots, errors };
}

async function saveScreenshot(
  app: AppDriver,
  device: Device,
  filePath: string,
  scrollTo?: Locator | 'end',
): Promise<void> {
  await app.emulateDevice(device);
  await app.page.mouse.move(0, 0);
  await app.waitUntilSettled();
  if (scrollTo) {
    await (scrollTo === 'end' ? scrollToEnd(app.page) : scrollToCenter(scrollTo));
    await app.waitUntilSettled();
  }
  await app.page.screenshot({ path: filePath, animations: 'disabled' });
}

function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}
