// Run through Jest by the `faded-screen` benchmark, because rendering needs the native mocks.
import { countFadedCommitsPerMinute } from './count-commits';

test('reports the commits of the busiest faded minute', async () => {
  const commitCounts = await countFadedCommitsPerMinute('Night');
  expect(commitCounts).not.toEqual([]);
  process.stdout.write(String(Math.max(...commitCounts)));
});
