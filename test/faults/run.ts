import { setTimeout as delay } from 'node:timers/promises';
import { checkClaims } from './checks/claims';
import { checkBackups, checkFolders, checkLibrary, checkStore } from './checks/outcome';
import { asksForRelaunch, unfinishedWork } from './checks/rest';
import { witnessRequest } from './checks/wire';
import { unlessKilled } from './program';
import { DAY_MS, type Scene, startPrograms } from './scene';
import { nothingIsOnItsWay, playStorm, purge } from './storm';
import { createUser, type User } from './user';
import { roughLink } from './wire-faults';

const TICK_MS = 8;
const FIRST_SKIP_MS = 150;
const SKIP_GROWTH = 1.4;
const LONGEST_SKIP_MS = 20_000;
const PAST_NEXT_AUDIT_MS = 14 * DAY_MS;
const SHORTEST_PAUSE_MS = 30;
const LONGEST_PAUSE_MS = 300;
/** A run takes a few seconds. One that stands still or goes on for this long never converges. */
const STANDSTILL_MS = 40_000;
const LONGEST_RUN_MS = 240_000;

async function listOf(problems: AsyncIterable<string>) {
  const list: string[] = [];
  for await (const problem of problems) list.push(problem);
  return list;
}

/** While nothing moves, the phone's time passes faster and faster, so no backoff is waited out. */
async function keepTime(
  { api, desktop, phone, conditions, traffic }: Scene,
  user: User,
  signal: AbortSignal,
) {
  for (let skipMs = FIRST_SKIP_MS; !signal.aborted;) {
    const requestsBefore = traffic.requests();
    await delay(TICK_MS);
    const isStarting = [api, desktop, phone].some((program) => program.isStarting());
    if (signal.aborted || isStarting || traffic.isBusy() || traffic.requests() > requestsBefore) {
      skipMs = FIRST_SKIP_MS;
      continue;
    }
    await phone.call('passTime', skipMs).catch(unlessKilled);
    skipMs = Math.min(skipMs * SKIP_GROWTH, LONGEST_SKIP_MS);
    if (!user.isBusy() || conditions.phoneDiskFull) traffic.noteQuietTick();
  }
}

/** Gives the function that ends the faults. The links are watched to the end. */
function roughenLinks(scene: Scene) {
  let isCalm = false;
  for (const side of ['phone', 'desktop'] as const) {
    const faultFor = roughLink(scene, side);
    scene.links[side].always((exchange) => {
      scene.traffic.see(exchange);
      const fault = isCalm ? {} : faultFor(exchange);
      return {
        ...fault,
        onBody(body) {
          witnessRequest(scene, exchange, body);
          fault.onBody?.(body);
        },
      };
    });
  }
  return () => void (isCalm = true);
}

/**
 * Once the faults have stopped, the programs must finish by themselves. The only help is what they
 * would really get: the server purges, and the user resumes, retries what expired, and relaunches
 * the app if it says that recovery is incomplete.
 */
async function lookForRest(scene: Scene, user: User) {
  const { conditions } = scene;
  const phone = await scene.phone.call('look');
  // The history is read after the claims that it has to bear out.
  const shown = [...scene.shown];
  const server = await scene.history.read();
  scene.problems.push(...checkClaims({ ...scene, shown }, server.versions));
  if (asksForRelaunch(phone)) await scene.phone.call('launch');
  if (phone.settings.paused) user.setPaused(false);
  user.retryExpired();

  const serverNow = new Date(Date.now() + conditions.apiClockOffsetMs);
  const hasOverdue = [...server.captures.values()].some(
    ({ delivery, expiresAt }) => delivery === 'staged' && expiresAt! <= serverNow,
  );
  const unfinished = [...unfinishedWork(scene, phone, server)];
  if (hasOverdue) await purge(scene);
  if (unfinished.length === 0) {
    unfinished.push(...(await listOf(checkStore(scene, server))));
    // A server that was never cut short must have cleaned up with no purge.
    if (unfinished.length > 0 && conditions.apiWasCutShort) {
      conditions.apiWasCutShort = false;
      await scene.api.order('setClock', (conditions.apiClockOffsetMs += PAST_NEXT_AUDIT_MS));
      await purge(scene);
    }
  }
  await scene.finishSideWork();
  return { captures: phone.captures, server, unfinished };
}

async function pauseBetweenLooks(scene: Scene) {
  for (let waitedMs = 0; waitedMs < LONGEST_PAUSE_MS; waitedMs += SHORTEST_PAUSE_MS) {
    await delay(SHORTEST_PAUSE_MS);
    if (nothingIsOnItsWay(scene)) return;
  }
}

/** Plays one seed, and gives all that went wrong. */
export async function playRun(scene: Scene) {
  const { count, problems, traffic } = scene;
  const user = createUser(scene);
  const over = new AbortController();
  let unfinished = ['the schedule did not end'];
  const giveUp = () => problems.push(...unfinished.map((work) => `never converged: ${work}`));

  async function play() {
    await startPrograms(scene);
    void keepTime(scene, user, over.signal);
    const calmLinks = roughenLinks(scene);
    await playStorm(scene, user);
    calmLinks();
    traffic.end();
    await scene.phone.order('hurryTimeouts', 1);
    await scene.finishSideWork();

    let movedAt = performance.now();
    while (!over.signal.aborted && problems.length === 0) {
      const { captures, server, ...look } = await lookForRest(scene, user);
      if (look.unfinished.join() !== unfinished.join()) movedAt = performance.now();
      unfinished = look.unfinished;
      if (unfinished.length > 0) {
        if (performance.now() - movedAt > STANDSTILL_MS) giveUp();
        await pauseBetweenLooks(scene);
        continue;
      }
      problems.push(
        ...checkLibrary(scene, user, captures),
        ...(await listOf(checkFolders(scene, captures))),
        ...(await listOf(checkBackups(scene, user, server))),
      );
      count('captures', captures.length);
      for (const { state, backupState } of captures) {
        count(state === 'held' ? 'held' : 'delivered');
        if (backupState === 'stored') count('backed up');
      }
      return;
    }
  }

  const givingUp = delay(LONGEST_RUN_MS, null, { signal: over.signal }).then(giveUp);
  await Promise.race([play(), givingUp]).catch((error) =>
    problems.push(`unexpected error: ${error.stack}`),
  );
  over.abort();
  traffic.end();
  return [...new Set(problems)];
}
