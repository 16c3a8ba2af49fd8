import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const MAX_BYTECODE_MB = 5.5;

interface Bundle {
  platform: string;
  sizeMb: number;
  /** Paths from the project root, each with a leading slash. */
  sources: string[];
}

/** Reads the output of `npm run build`. */
export function readBundles(exportDirectory: string): Bundle[] {
  const { fileMetadata } = JSON.parse(readFileSync(join(exportDirectory, 'metadata.json'), 'utf8'));
  return ['android', 'ios'].map((platform) => {
    const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return { platform, sizeMb: statSync(bundlePath).size / 1e6, sources };
  });
}
