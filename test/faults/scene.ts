import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { nearlyFillStorage } from '@sitecairn/dev/server/accounts';
import { startLink } from '../harness/link';
import { createDice } from './dice';
import { unlessKilled } from './program';
import type { Shown } from './programs/serve';
import { addProject, type Rig } from './rig';
import type { ServerHistory } from './server-history';
import type { Tally } from './tally';
import { watchTraffic } from './traffic';

export const KIB = 1024;
export const DAY_MS = 86_400_000;

/** How long the server and the companion put up with a silent connection. */
export const SILENCE_MS = 500;
const TIMEOUT_SPEED = 25;

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** One run's account, folders and links, and all that is witnessed during it. */
export async function setScene(rig: Rig, history: ServerHistory, seed: number, tally: Tally) {
  const { site, notes } = rig;
  const dice = createDice(seed, 'scene');
  const owner = await site.signInAt(rig.apiUrl()!);
  const { id: userId, email } = owner.user;
  // The short subscription lapses if a month passes.
  const expiresAt = new Date(Date.now() + dice.pick([20, 365, 365, 365]) * DAY_MS);
  const receipt = JSON.stringify({ purchaseId: userId, userId, expiresAt });
  await owner.client.verifySubscription({ store: 'apple', receipt });
  const roomBytes = dice.between(0, 2000) * KIB;
  await nearlyFillStorage(site.databaseUrl, email!, roomBytes);

  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-faults-'));
  const sideWork = new Set<Promise<unknown>>();
  const scene = {
    ...rig,
    history,
    seed,
    owner,
    phoneHome: join(folder, 'phone'),
    /** The part of the quota that was in use before the run, with no files behind it. */
    usedAtStartBytes: STORAGE_QUOTA_BYTES - roomBytes,
    projects: await Promise.all(
      ['Harbour', 'Depot'].map((name) => addProject(owner, folder, name)),
    ),
    links: { phone: await startLink(rig.apiUrl), desktop: await startLink(rig.apiUrl) },
    traffic: watchTraffic(),
    conditions: {
      phoneDiskFull: false,
      apiClockOffsetMs: 0,
      apiWasCutShort: false,
      isCuttingDatabase: false,
    },

    problems: [] as string[],
    shown: [] as Shown[],
    onPhone: new Map<string, Shown>(),
    mediaWritten: [] as string[],
    /** When the phone first named each id in a request. */
    firstSentAt: new Map<string, number>(),
    /** When the companion first vouched for each digest. */
    firstReceiptAt: new Map<string, number>(),
    count: (name: keyof Tally, times = 1) => void (tally[name] += times),

    /** Starts work beside the schedule. Its failure fails the run, unless a kill cut it short. */
    beside(work: Promise<unknown>) {
      const done = work
        .catch(unlessKilled)
        .catch((error) => scene.problems.push(`unexpected error: ${error.message}`))
        .finally(() => sideWork.delete(done));
      sideWork.add(done);
    },
    async finishSideWork() {
      while (sideWork.size > 0) await Promise.all(sideWork);
    },
    async clear() {
      notes.removeAllListeners();
      await Promise.all(Object.values(scene.links).map((link) => link.close()));
      await rm(folder, { recursive: true, force: true });
    },
  };

  notes.on('note', (program, note) => {
    if (note.kind === 'write refused') return scene.count(`${program} write refused`);
    if (note.kind === 'unexpected') return scene.problems.push(`${program} failed: ${note.text}`);
    if (note.kind === 'media written') return scene.mediaWritten.push(note.path);
    const { shown } = note;
    const wasRefused = scene.onPhone.get(shown.id)?.backupState === 'storage_full';
    if (shown.backupState === 'storage_full' && !wasRefused) scene.count('backup over quota');
    scene.shown.push(shown);
    scene.onPhone.set(shown.id, shown);
  });
  return scene;
}

/** The conditions come before each start, so that a program that is killed wakes up in them. */
export async function startPrograms(scene: Scene) {
  const { phone, desktop, links, owner } = scene;
  await phone.order('switchOn', scene.phoneHome, links.phone.url);
  for (const program of [phone, desktop]) {
    await program.order('setClock', 0);
    await program.order('fillDiskAfter', Infinity);
  }
  await phone.order('setOnline', true);
  await phone.order('hurryTimeouts', 1);
  await phone.order('launch');
  await scene.signInPhone(owner);
  await phone.order('hurryTimeouts', TIMEOUT_SPEED);
  await desktop.order('collect', scene.projects, {
    connection: { baseUrl: links.desktop.url, token: owner.token, http: { proxy: false } },
    account: owner.user,
    stallMs: SILENCE_MS,
    waitSeconds: 1,
  });
}
