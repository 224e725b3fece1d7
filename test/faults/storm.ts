import { readFile, rm, writeFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { isOutgoing } from '@sitecairn/capture-core';
import { RELAY_RETENTION_DAYS } from '@sitecairn/contracts';
import { PROGRAM_NAMES, type ProgramName } from './bundle';
import { createDice, type Dice } from './dice';
import { DAY_MS, type Scene } from './scene';
import type { Route } from './traffic';
import type { User } from './user';

/** Starts something. If that lasts, it gives the function that ends it. */
type Step = (scene: Scene, user: User, dice: Dice) => void | (() => void);

const MONTH_MS = (RELAY_RETENTION_DAYS + 1) * DAY_MS;
/** Past 90 days, the sign-ins would end. */
const FURTHEST_SERVER_JUMP_MS = 70 * DAY_MS;
const AFTERMATH_BEATS = 60;

/** A kill waits for one of these requests, so that it finds the program at work. */
const AMBUSHES: Record<ProgramName, Route[]> = {
  phone: ['create', 'part', 'part', 'complete', 'backup', 'receipt'],
  api: ['create', 'part', 'part', 'complete', 'complete', 'download', 'receipt', 'receipt'],
  desktop: ['download', 'download', 'download', 'receipt'],
};

export async function purge({ api, count }: Scene) {
  const { expired, abandoned } = await api.call('purge');
  count('purge run');
  count('capture expired', expired);
  count('upload abandoned', abandoned);
}

/** A pass that loses its database fails, and the next one does its work. */
function startPurge(scene: Scene) {
  scene.beside(
    purge(scene).catch((error) => {
      if (!scene.conditions.apiWasCutShort) throw error;
    }),
  );
}

async function kill(scene: Scene, name: ProgramName, afterMs: number) {
  await delay(afterMs);
  // A server that loses its database as it starts gives up, and nothing here would start it again.
  while (name === 'api' && scene.conditions.isCuttingDatabase) await delay(1);
  scene.count(`${name} killed`);
  scene.conditions.apiWasCutShort ||= name === 'api';
  await scene[name].kill();
}

async function cutDatabase({ api, conditions, count, history }: Scene) {
  if (api.isStarting() || conditions.isCuttingDatabase) return;
  conditions.apiWasCutShort = true;
  conditions.isCuttingDatabase = true;
  if (await history.cutConnections()) count('database connections cut');
  conditions.isCuttingDatabase = false;
}

function moveServerClock(scene: Scene, byMs: number) {
  const { api, conditions } = scene;
  if (conditions.apiClockOffsetMs + byMs > FURTHEST_SERVER_JUMP_MS) return;
  scene.count(byMs > 0 ? 'clock set ahead' : 'clock set back');
  scene.beside(api.order('setClock', (conditions.apiClockOffsetMs += byMs)));
}

async function damageStore({ site, count }: Scene, dice: Dice) {
  const path = dice.pick(await site.blobFiles());
  if (!path) return;
  try {
    if (dice.chance(0.5)) return await rm(path).then(() => count('stored file lost'));
    const [first] = await readFile(path);
    if (first === undefined) return;
    await writeFile(path, Buffer.of(first ^ 0xff), { flag: 'r+' });
    count('stored byte flipped');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
}

const STEPS = {
  capture: (_scene, user, dice) => user.capture(dice),
  refile: (_scene, user, dice) => user.refile(dice),
  retry: (_scene, user) => user.retryExpired(),
  freeUpSpace: (_scene, user) => user.freeUpSpace(),
  switchBackup: (_scene, user) => user.switchBackup(),
  deleteBackup: (_scene, user, dice) => user.deleteBackup(dice),
  purge: startPurge,

  kill(scene, _user, dice) {
    const name = dice.pick(PROGRAM_NAMES);
    const afterMs = dice.between(0, dice.pick([5, 40]));
    scene.traffic.onNext(dice.pick(AMBUSHES[name]), () => scene.beside(kill(scene, name, afterMs)));
  },
  killMidCapture(scene, user, dice) {
    scene.beside(kill(scene, 'phone', dice.between(0, 30)));
    user.capture(dice);
  },
  cutDatabase(scene, _user, dice) {
    scene.traffic.onNext(dice.pick(AMBUSHES.api), () => scene.beside(cutDatabase(scene)));
  },
  damageStore(scene, _user, dice) {
    const route = dice.pick(['complete', 'download'] as const);
    scene.traffic.onNext(route, () => scene.beside(damageStore(scene, dice)));
  },
  fillDisk(scene, user, dice) {
    const name = dice.pick(PROGRAM_NAMES);
    function fillAfter(writes: number) {
      if (name === 'phone') scene.conditions.phoneDiskFull = writes < Infinity;
      scene.beside(scene[name].order('fillDiskAfter', writes));
    }
    fillAfter(dice.between(0, name === 'phone' ? 12 : 5));
    user.capture(dice);
    return () => fillAfter(Infinity);
  },

  setClock(scene, _user, dice) {
    const name = dice.pick(PROGRAM_NAMES);
    const byMs = dice.pick([-1, 1]) * dice.between(1000, dice.pick([60_000, DAY_MS]));
    if (name === 'api') return moveServerClock(scene, byMs);
    scene.count(byMs > 0 ? 'clock set ahead' : 'clock set back');
    scene.beside(scene[name].order('setClock', byMs * dice.pick([1, 400])));
    return () => {
      scene.count(byMs > 0 ? 'clock set back' : 'clock set ahead');
      scene.beside(scene[name].order('setClock', 0));
    };
  },
  /** Just as the computer goes for a capture, or has it and is about to say so. */
  monthPasses(scene, _user, dice) {
    const purgesAtOnce = dice.chance(0.7);
    scene.traffic.onNext(dice.pick(['part', 'download', 'download', 'receipt'] as const), () => {
      moveServerClock(scene, MONTH_MS);
      if (purgesAtOnce) startPurge(scene);
    });
  },

  goOffline({ beside, count, links, phone }) {
    function setOnline(online: boolean) {
      links.phone.setDown(!online);
      beside(phone.order('setOnline', online));
    }
    count('went offline');
    setOnline(false);
    return () => setOnline(true);
  },
  /** The connection is gone, and nothing tells the program so. */
  deadSpot({ count, links }, _user, dice) {
    const link = dice.pick([links.phone, links.desktop]);
    count('dead spot');
    link.setDown(true);
    return () => link.setDown(false);
  },
  pause(_scene, user) {
    user.setPaused(true);
    return () => user.setPaused(false);
  },
  pocketPhone({ beside, phone }) {
    beside(phone.order('setOnScreen', false));
    return () => beside(phone.order('setOnScreen', true));
  },
} satisfies Record<string, Step>;

const WEIGHTS = {
  capture: 14,
  refile: 4,
  retry: 2,
  freeUpSpace: 1,
  purge: 1,
  kill: 5,
  killMidCapture: 1,
  cutDatabase: 1,
  fillDisk: 4,
  setClock: 2,
  monthPasses: 2,
  goOffline: 1,
  deadSpot: 1,
  pause: 1,
  pocketPhone: 1,
};
const BACKUP_WEIGHTS = { switchBackup: 4, deleteBackup: 2 };
/** The relay can ask for damaged bytes again. A backup, whose local copy may be gone, cannot. */
const RELAY_ONLY_WEIGHTS = { damageStore: 5 };

export const nothingIsOnItsWay = ({ onPhone }: Scene) =>
  [...onPhone.values()].every(
    (capture) => capture.state !== 'staged' && !isOutgoing({ ...capture, history: [] }),
  );

/** Plays the seed's schedule. Whatever it starts is over when it resolves. */
export async function playStorm(scene: Scene, user: User) {
  const { seed, traffic } = scene;
  const plan = createDice(seed, 'plan');
  const usesBackup = plan.chance(0.7);
  const weights = { ...WEIGHTS, ...(usesBackup ? BACKUP_WEIGHTS : RELAY_ONLY_WEIGHTS) };
  const endings: Promise<void>[] = [];

  if (usesBackup && plan.chance(0.6)) user.switchBackup();
  user.capture(createDice(seed, 'first capture'));
  for (let stepsLeft = plan.between(10, 24); stepsLeft > 0; stepsLeft -= 1) {
    const step: Step = STEPS[plan.weighted<keyof typeof STEPS>(weights)];
    const end = step(scene, user, createDice(seed, `step ${stepsLeft}`));
    if (end) endings.push(traffic.after(plan.between(4, 24)).then(end));
    await traffic.after(plan.between(0, 6));
  }
  user.capture(createDice(seed, 'last capture'));
  await Promise.all(endings);

  await traffic.after(AFTERMATH_BEATS, () => !user.isBusy() && nothingIsOnItsWay(scene));
}
