import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEVICES } from '../support/devices';
import { startPreview } from '../support/preview';
import { type Screenshot, writeContactSheets } from './contact-sheets';
import { renderScene } from './render-scene';
import type { Scene } from './scene';

const USAGE = `Usage: npm run screenshots -- [SCENE_PREFIX...] [--device NAME]...
Devices: ${DEVICES.map((device) => device.name).join(', ')}`;

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** One file of the scene directory. Each scene's name is prefixed with the area's. */
interface Area {
  name: string;
  scenes: Scene[];
}

async function renderGallery(): Promise<void> {
  const { positionals: prefixes, values } = parseArgs({
    allowPositionals: true,
    options: { device: { type: 'string', multiple: true } },
  });
  const devices = DEVICES.filter(({ name }) => values.device?.includes(name) ?? true);
  const areas = await loadAreas(prefixes);
  if (areas.length === 0 || devices.length === 0) {
    console.error(`No scene or device matches the arguments.\n${USAGE}`);
    process.exitCode = 1;
    return;
  }

  if (prefixes.length === 0) rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const preview = await startPreview();
  try {
    for (const area of areas) {
      const screenshots: Screenshot[] = [];
      for (const scene of area.scenes) {
        const options = { preview, devices, outputDirectory: OUTPUT_DIRECTORY };
        const result = await renderScene(scene, options);
        screenshots.push(...result.screenshots);
        reportScene(scene, result.errors);
      }
      const sheetDirectory = path.join(OUTPUT_DIRECTORY, 'sheets', area.name);
      console.log(...(await writeContactSheets(preview.browser, screenshots, sheetDirectory)));
    }
  } finally {
    await preview.stop();
  }
}

async function loadAreas(prefixes: string[]): Promise<Area[]> {
  const isSelected = (sceneName: string): boolean =>
    prefixes.length === 0 || prefixes.some((prefix) => sceneName.startsWith(prefix));

  const areas: Area[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const name = path.parse(fileName).name;
    if (!isSelected(name) && !prefixes.some((prefix) => prefix.startsWith(name))) continue;
    const { scenes }: { scenes: Scene[] } = await import(path.join(SCENE_DIRECTORY, fileName));
    const selectedScenes = scenes
      .map((scene) => ({ ...scene, name: `${name}-${scene.name}` }))
      .filter((scene) => isSelected(scene.name));
    if (selectedScenes.length > 0) areas.push({ name, scenes: selectedScenes });
  }
  return areas;
}

function reportScene(scene: Scene, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scene.name}`);
  for (const error of errors) console.error(error);
  if (errors.length > 0) process.exitCode = 1;
}

void renderGallery();
