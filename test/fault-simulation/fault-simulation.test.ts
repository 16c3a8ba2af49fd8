import { runSequence } from './run-sequence';

const BATCH_SIZE = 20;
const FIRST_SEEDS = Array.from({ length: 10 }, (_, index) => index * BATCH_SIZE);

test.each(FIRST_SEEDS)(
  `${BATCH_SIZE} fault sequences from seed %i violate no invariant`,
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + BATCH_SIZE; seed += 1) {
      expect(await runSequence(seed, setTimeZone)).toBeNull();
    }
  },
);
