import { TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { PART_SIZE_BYTES } from '@sitecairn/contracts';
import type { Dice } from './dice';
import { Killed } from './program';
import type { Shown } from './programs/serve';
import { KIB, type Scene } from './scene';

/** What a user may rightly be told when the disk is full, the link is bad or the subscription is over. */
const FAIR_REFUSAL = /ENOSPC|TransportError|subscription_required|unavailable/;

/** One press of the shutter. */
export interface Shot {
  bytes: Buffer;
  /** Unknown if the phone died or refused before it answered. */
  captureId?: string;
  /** Where the user filed it: more than one if a refile got no answer. */
  projectIds: string[];
}

function sizeOf(dice: Dice) {
  return dice.pick([
    dice.between(64, 4 * KIB),
    dice.between(1, 3) * PART_SIZE_BYTES + dice.between(-1, 1),
    dice.between(4 * KIB, 300 * KIB),
    dice.between(4 * KIB, 300 * KIB),
    dice.between(300 * KIB, 1300 * KIB),
  ]);
}

export type User = ReturnType<typeof createUser>;

/** The person who holds the phone. They do one thing at a time, and remember what they did. */
export function createUser(scene: Scene) {
  const { phone, count } = scene;
  const shots: Shot[] = [];
  const projectIds = scene.projects.map(({ id }) => id);
  const anyProject = (dice: Dice) =>
    dice.pick([TEMPORARY_PROJECT_ID, ...projectIds, ...projectIds]);
  const showing = (matches: (capture: Shown) => boolean) =>
    [...scene.onPhone.values()].filter(matches).map(({ id }) => id);
  let lastAction = Promise.resolve();
  let actionsLeft = 0;
  let askedForBackup = false;

  const inTurn =
    <Args extends unknown[]>(act: (...args: Args) => Promise<unknown>) =>
    (...args: Args) => {
      actionsLeft += 1;
      const done = lastAction.then(() => act(...args));
      lastAction = done.catch(() => {}).then(() => void (actionsLeft -= 1));
      scene.beside(
        done.catch((error) => {
          if (!(error instanceof Killed) && !FAIR_REFUSAL.test(error.message)) throw error;
        }),
      );
    };

  return {
    shots,
    isBusy: () => actionsLeft > 0,
    askedForBackup: () => askedForBackup,

    capture: inTurn(async (dice: Dice) => {
      // As a JPEG's markers, these let recovery tell a whole file from a cut one.
      const bytes = dice.bytes(sizeOf(dice));
      bytes.writeUInt16BE(0xffd8);
      bytes.writeUInt16BE(0xffd9, bytes.length - 2);
      const shot: Shot = { bytes, projectIds: [anyProject(dice)] };
      shots.push(shot);
      const type = dice.pick(['photo', 'photo', 'video', 'audio'] as const);
      shot.captureId = (await phone.call('capture', shot.projectIds[0], type, bytes))?.id;
    }),

    /** Mostly a capture that may be moved, and now and then one that is already leaving. */
    refile: inTurn(async (dice: Dice) => {
      const anyCapture = dice.chance(0.2);
      const ids = showing(({ uploadAttempts }) => anyCapture || uploadAttempts === 0);
      const shot = dice.pick(shots.filter(({ captureId }) => ids.includes(captureId!)));
      if (!shot) return;
      const [before, projectId] = [shot.projectIds, anyProject(dice)];
      shot.projectIds = [...before, projectId];
      const { moved } = await phone.call('refile', shot.captureId!, projectId);
      shot.projectIds = moved ? [projectId] : before;
      if (moved && !before.includes(projectId)) count('refiled');
    }),

    retryExpired: inTurn(async () => {
      const ids = showing(({ state, lastError }) => state === 'failed' && lastError === 'expired');
      if (ids.length > 0) await phone.call('retry', ids);
      count('retry pressed', ids.length);
    }),

    setPaused: inTurn(async (paused: boolean) => {
      await phone.call('setPaused', paused);
      if (paused) count('paused');
    }),

    freeUpSpace: inTurn(async () => {
      if (await phone.call('freeUpSpace')) count('local copies freed');
    }),

    switchBackup: inTurn(async () => {
      askedForBackup = true;
      const { settings } = await phone.call('look');
      await phone.call('setBackup', !settings.cloudBackup);
      count('backup switched');
    }),

    deleteBackup: inTurn(async (dice: Dice) => {
      const id = dice.pick(showing(({ backupState }) => backupState === 'stored'));
      if (!id) return;
      await phone.call('deleteBackup', id);
      count('backup deleted');
      if (dice.chance(0.3)) await phone.call('backUpAgain', id);
    }),
  };
}
