import { expect, test } from 'vitest';
import { runCampaign } from './campaign';
import { FAULTS } from './tally';

test('a short fault run loses, duplicates and corrupts nothing', { timeout: 300_000 }, async () => {
  const { failures, played, tally } = await runCampaign({ firstSeed: 1, runs: 12, lanes: 2 });

  expect(failures).toEqual([]);
  expect(tally.delivered).toBeGreaterThan(played);
  // Which faults find their mark depends a little on timing, but a run with few of them proves nothing.
  expect(FAULTS.filter((name) => tally[name] > 0).length).toBeGreaterThan(FAULTS.length * 0.6);
});
