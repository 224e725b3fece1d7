import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runCampaign, type RunResult } from './campaign';
import { FAULTS } from './tally';

/** A lane may take 13 of the 100 connections that PostgreSQL allows by default. */
const MOST_LANES = 6;
const PROGRESS_EVERY_RUNS = 25;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1e9)) },
      runs: { type: 'string', default: '100' },
      lanes: { type: 'string', default: String(Math.min(availableParallelism() + 2, MOST_LANES)) },
    },
  });
  function wholeNumber(name: keyof typeof values, least: number) {
    if (/^\d{1,15}$/.test(values[name]) && Number(values[name]) >= least)
      return Number(values[name]);
    throw new Error(`--${name} must be a whole number, ${least} or more.`);
  }
  return {
    firstSeed: wholeNumber('seed', 0),
    runs: wholeNumber('runs', 1),
    lanes: wholeNumber('lanes', 1),
  };
}

async function main() {
  const options = readOptions();
  const { firstSeed, runs, lanes } = options;
  const seconds = () => Math.round(process.uptime());
  const interrupted = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interrupted.abort());
  let done = 0;

  function onResult({ seed, problems, story }: RunResult) {
    if (interrupted.signal.aborted) return;
    for (const problem of problems) console.error(`FAILED seed ${seed}: ${problem}`);
    for (const line of story) console.error(line);
    if (problems.length > 0)
      console.error(`  Run it alone: npm run test:faults -- --seed ${seed} --runs 1`);
    if (++done % PROGRESS_EVERY_RUNS === 0) console.log(`${done} of ${runs} runs, ${seconds()} s`);
  }

  console.log(`Seeds ${firstSeed} to ${firstSeed + runs - 1}, ${Math.min(lanes, runs)} at a time`);
  const { tally, played, failures } = await runCampaign({
    ...options,
    onResult,
    signal: interrupted.signal,
  });
  if (interrupted.signal.aborted) throw new Error('Interrupted.');

  console.log('\nFaults that hit');
  for (const name of FAULTS) console.log(`${String(tally[name]).padStart(8)}  ${name}`);
  console.log(
    `\n${played - failures.length} of ${played} runs passed in ${seconds()} s, with ${tally.captures} captures: ` +
      `${tally.delivered} delivered, ${tally.held} held, ${tally['backed up']} backed up.`,
  );
  if (failures.length > 0)
    throw new Error(`Failed seeds: ${failures.map(({ seed }) => seed).join(', ')}`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
