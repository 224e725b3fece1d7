import { bundlePrograms, type Bundles } from './bundle';
import { startRig } from './rig';
import { playRun } from './run';
import { setScene, SILENCE_MS } from './scene';
import { recordServerHistory } from './server-history';
import { storyOf } from './story';
import { emptyTally, type Tally } from './tally';

export interface RunResult {
  seed: number;
  problems: string[];
  /** What the phone showed and the server held of the captures that the problems name. */
  story: string[];
}

interface Campaign {
  firstSeed: number;
  runs: number;
  lanes: number;
  onResult?(result: RunResult): void;
  /** Ends the campaign once the runs under way are over. */
  signal?: AbortSignal;
}

/** Plays seeds on one rig until they run out or one fails, since a failure may leave anything behind. */
async function useRig(
  bundles: Bundles,
  seeds: number[],
  tally: Tally,
  report: (result: RunResult) => void,
) {
  const rig = await startRig(bundles, SILENCE_MS);
  const history = await recordServerHistory(rig.site.databaseUrl);
  try {
    for (let seed; (seed = seeds.shift()) !== undefined;) {
      const scene = await setScene(rig, history, seed, tally);
      try {
        const problems = await playRun(scene);
        const failed = problems.length > 0;
        report({ seed, problems, story: failed ? await storyOf(scene, problems) : [] });
        for (const program of [rig.phone, rig.desktop]) {
          program.dropOrders();
          await (failed ? program.close() : program.call('close'));
        }
        if (failed) return;
      } finally {
        await scene.clear();
      }
      await history.forgetAccounts();
      await rig.api.order('setClock', 0);
      await rig.api.call('purge');
    }
  } finally {
    await history.close();
    await rig.close();
  }
}

/** Plays consecutive seeds, several at a time. */
export async function runCampaign({ firstSeed, runs, lanes, onResult, signal }: Campaign) {
  const bundles = await bundlePrograms();
  const seeds = Array.from({ length: runs }, (_, index) => firstSeed + index);
  const tally = emptyTally();
  const results: RunResult[] = [];
  const stop = () => void (seeds.length = 0);
  signal?.addEventListener('abort', stop);

  async function runLane() {
    while (seeds.length > 0) {
      await useRig(bundles, seeds, tally, (result) => {
        results.push(result);
        onResult?.(result);
      });
    }
  }

  const endings = await Promise.allSettled(
    Array.from({ length: Math.min(lanes, runs) }, () => runLane().finally(stop)),
  );
  await bundles.remove();
  for (const ending of endings) if (ending.status === 'rejected') throw ending.reason;
  return {
    tally,
    played: results.length,
    failures: results.filter(({ problems }) => problems.length > 0),
  };
}
