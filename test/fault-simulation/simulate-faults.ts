// Usage: npm run simulate:faults [-- SEQUENCE_COUNT [FIRST_SEED]]
import { runSequence } from './run-sequence';

async function simulateFaults(sequenceCount: number, firstSeed: number): Promise<void> {
  let violationCount = 0;
  for (let seed = firstSeed; seed < firstSeed + sequenceCount; seed += 1) {
    const report = await runSequence(seed, (timeZone) => (process.env.TZ = timeZone));
    if (report === null) continue;
    console.error(violationCount === 0 ? report : report.split('\n')[0]);
    violationCount += 1;
  }
  console.log(`${sequenceCount - violationCount} passed, ${violationCount} failed`);
  process.exitCode = violationCount === 0 ? 0 : 1;
}

const [sequenceCount = 10_000, firstSeed = 0] = process.argv.slice(2).map(Number);
void simulateFaults(sequenceCount, firstSeed);
