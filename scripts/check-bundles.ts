// Fails if a production bundle in dist/ contains development code or exceeds the size budget.
import { MAX_BYTECODE_MB, readBundles } from './read-bundles';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\//;

for (const { platform, sizeMb, sources } of readBundles('dist')) {
  if (!sources.includes('/index.tsx'))
    throw new Error(`The ${platform} bundle lacks the production entry /index.tsx.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  if (sizeMb > MAX_BYTECODE_MB)
    throw new Error(`The ${platform} bundle is ${sizeMb} MB; the budget is ${MAX_BYTECODE_MB} MB.`);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, no development code`);
}
