// Usage: tsx scripts/check-bundles.ts EXPORT_DIRECTORY
// Fails if a production bundle contains development code or exceeds the size budget.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTECODE_MB = 5.5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\//;

function checkBundle(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.tsx'))
    throw new Error(`${bundlePath}.map does not list the production entry /index.tsx.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}.`);

  const sizeMb = readFileSync(bundlePath).length / 1e6;
  if (sizeMb > MAX_BYTECODE_MB)
    throw new Error(`${bundlePath} is ${sizeMb} MB; the budget is ${MAX_BYTECODE_MB} MB.`);
  console.log(`${bundlePath}: ${sizeMb.toFixed(2)} MB, no development code`);
}

const exportDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = JSON.parse(readFileSync(join(exportDirectory, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios'])
  checkBundle(join(exportDirectory, fileMetadata[platform].bundle));
