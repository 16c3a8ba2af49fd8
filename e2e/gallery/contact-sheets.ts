import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

export interface Screenshot {
  filePath: string;
  caption: string;
  width: number;
}

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;

const STYLE = `
  body { margin: 0; padding: 20px; width: max-content; background: #26262c; color: #ddd;
    display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, max-content); gap: 20px;
    font: 14px sans-serif; }
  figure { margin: 0; }
  figcaption { margin-bottom: 6px; overflow-wrap: anywhere; }
  img { display: block; width: 100%; border-radius: 24px; }`;

/** Replaces the contents of `sheetDirectory` with 1.png, 2.png, ... and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  sheetDirectory: string,
): Promise<string[]> {
  await rm(sheetDirectory, { recursive: true, force: true });
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < screenshots.length; start += SCREENSHOTS_PER_SHEET) {
    const figures = await Promise.all(
      screenshots.slice(start, start + SCREENSHOTS_PER_SHEET).map(renderFigure),
    );
    const sheetPath = path.join(sheetDirectory, `${sheetPaths.length + 1}.png`);
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

async function renderFigure({ filePath, caption, width }: Screenshot): Promise<string> {
  const data = await readFile(filePath, 'base64');
  return `<figure style="width: ${width}px">
    <figcaption>${caption}</figcaption><img src="data:image/png;base64,${data}">
  </figure>`;
}
