// Usage: npm run -s evaluate:onset -- FILE...
// Each file is CSV, optionally gzipped, with the columns timestamp_ms, x, y and z (in g).
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { replaySamples } from '../src/domain/detection/detect-onset';
import type { MotionSample } from '../src/domain/detection/epoch';
import { MINUTE_MS } from '../src/domain/time/units';

function readRecording(filePath: string): MotionSample[] {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  const { data: rows } = Papa.parse<Record<string, number>>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  if (rows.length === 0) throw new Error('The file has no samples.');
  return rows.map(({ timestamp_ms: timestampMs, x, y, z }, index) => {
    if (![timestampMs, x, y, z].every(Number.isFinite)) {
      throw new Error(`Sample ${index + 1} needs numbers in the columns timestamp_ms, x, y and z.`);
    }
    return { timestampMs, x, y, z } as MotionSample;
  });
}

function getOnsetMin(samples: MotionSample[]): number | null {
  const startedAt = samples[0]!.timestampMs;
  const { onsetAt } = replaySamples(samples, startedAt, 'normal');
  return onsetAt === null ? null : (onsetAt - startedAt) / MINUTE_MS;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s evaluate:onset -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify({ filePath, onsetMin: getOnsetMin(readRecording(filePath)) }));
  } catch (error) {
    console.error(`${filePath}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
