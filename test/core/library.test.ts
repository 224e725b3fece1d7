import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { describe, expect } from 'vitest';
import { addProject, isCreate, test } from './fixtures';

test('changing one byte of a stored file makes Verify show a mismatch', async ({ phone }) => {
  phone.setOnline(false);
  const capture = await phone.shoot();
  expect(await phone.account.actions.verify(capture)).toBe('match');

  const bytes = await readFile(phone.fileOf(capture));
  bytes[100] ^= 1;
  await writeFile(phone.fileOf(capture), bytes);

  expect(await phone.account.actions.verify(capture)).toBe('mismatch');
});

describe('filing', () => {
  test('a held capture stays on the phone until it is refiled', async ({
    phone,
    link,
    projectId,
    desktop,
    shows,
  }) => {
    await phone.account.settings.setActiveProject(TEMPORARY_PROJECT_ID);
    const capture = await phone.shoot();
    await phone.launch();
    expect([phone.now(capture).state, link.exchanges.filter(isCreate)]).toEqual(['held', []]);

    await phone.account.actions.refile([capture.id], projectId);

    await shows(capture, { state: 'staged' });
    expect(await desktop.listRelay()).toMatchObject([
      { capture: { captureId: capture.id, projectId } },
    ]);
  });

  test('refiling many moves what it may, and counts the rest', async ({
    phone,
    projectId,
    shows,
  }) => {
    const sent = await phone.shoot();
    await shows(sent, { state: 'staged' });
    phone.setOnline(false);
    const waiting = [await phone.shoot(), await phone.shoot()];

    const result = await phone.account.actions.refile(
      [sent, ...waiting].map(({ id }) => id),
      TEMPORARY_PROJECT_ID,
    );

    expect(result).toEqual({ moved: 2, refused: 1 });
    expect(phone.account.library.groups('held')).toMatchObject([
      { projectId: TEMPORARY_PROJECT_ID, count: 2 },
    ]);
    expect(phone.account.library.groups('staged')).toMatchObject([{ projectId, count: 1 }]);
    expect(phone.account.library.groups('queued')).toEqual([]);
  });

  test('a refile and a first attempt never cross', async ({ phone, owner, desktop }) => {
    const otherId = await addProject(owner, 'Depot');
    const { actions, library, projects } = phone.account;
    await projects.refresh();
    phone.setOnline(false);
    const captures = await Promise.all(Array.from({ length: 40 }, () => phone.shoot()));

    const refiling = actions.refile(captures.map(({ id }) => id).reverse(), otherId);
    phone.setOnline(true);
    const { moved, refused } = await refiling;

    await expect.poll(() => library.summary.getState().byState.staged).toBe(40);
    const relayed = await desktop.listRelay();
    expect(relayed.map(({ capture }) => capture.projectId)).toEqual(
      relayed.map(({ capture }) => library.get(capture.captureId)?.projectId),
    );
    expect(relayed.filter(({ capture }) => capture.projectId === otherId)).toHaveLength(moved);
    expect(Math.min(moved, refused)).toBeGreaterThan(0);
  });

  test('a removed project returns its undelivered captures to Temporary', async ({
    phone,
    owner,
    link,
    projectId,
    desktop,
    shows,
  }) => {
    const { actions, notices, projects, settings } = phone.account;
    const delivered = await phone.shoot();
    await shows(delivered, { state: 'staged' });
    await desktop.receiveAll();
    const staged = await phone.shoot();
    await shows(staged, { state: 'staged' });
    phone.setOnline(false);
    const queued = await phone.shoot();

    await owner.client.removeProject(projectId);
    phone.setOnline(true);

    const returned = {
      state: 'held',
      projectId: TEMPORARY_PROJECT_ID,
      uploadAttempts: 0,
      lastError: 'project_removed',
    } as const;
    await Promise.all([
      shows(staged, returned),
      shows(queued, returned),
      shows(delivered, { state: 'delivered', projectId }),
    ]);
    await expect.poll(() => settings.getState().activeProjectId).toBe(TEMPORARY_PROJECT_ID);
    expect(notices.getState()).toEqual([
      { kind: 'project_removed', projectName: 'Harbour survey' },
    ]);

    const otherId = await addProject(owner, 'Depot');
    await projects.refresh();
    const sentBefore = link.partBytes();
    await actions.refile([staged.id, queued.id], otherId);
    await Promise.all([shows(staged, { state: 'staged' }), shows(queued, { state: 'staged' })]);
    expect(await desktop.receiveAll([otherId])).toHaveLength(2);
    expect(link.partBytes() - sentBefore).toBe(queued.sizeBytes);
  });
});

test('a thumbnail that is still waiting is made before its file is deleted', async ({
  phone,
  desktop,
  shows,
}) => {
  const { thumbnailer, files } = phone.ports;
  const { make } = thumbnailer;
  let goOn = () => {};
  const backlog = new Promise<void>((resolve) => (goOn = resolve));
  thumbnailer.make = async (type, source, target) => {
    await backlog;
    await files.sha256(source);
    return make(type, source, target);
  };
  const photo = await phone.shoot();
  await shows(photo, { state: 'staged' });
  await desktop.receiveAll();
  await shows(photo, { state: 'delivered', hasThumbnail: false });

  const freeing = phone.account.actions.freeUpSpace();
  await shows(await phone.shoot(), { state: 'staged' });
  goOn();
  await freeing;

  expect(phone.now(photo)).toMatchObject({ localFile: 'deleted', hasThumbnail: true });
});

test('Free up space over mixed states removes only delivered files', async ({
  phone,
  desktop,
  shows,
}) => {
  const { actions, library, settings } = phone.account;
  const delivered = await phone.shoot();
  await shows(delivered, { state: 'staged', hasThumbnail: true });
  await desktop.receiveAll();
  const staged = await phone.shoot();
  await Promise.all([shows(staged, { state: 'staged' }), shows(delivered, { state: 'delivered' })]);
  phone.setOnline(false);
  const queued = await phone.shoot();
  await settings.setActiveProject(TEMPORARY_PROJECT_ID);
  const held = await phone.shoot();

  for (const capture of [staged, queued, held]) {
    await expect(actions.deleteLocal(phone.now(capture))).rejects.toMatchObject({
      code: 'only_copy',
    });
  }
  phone.ports.files.freeBytes = async () => 2 ** 32;
  expect(await actions.freeUpSpace()).toBe(delivered.sizeBytes);
  await expect.poll(() => phone.core.space.getState().freeBytes).toBe(2 ** 32);

  expect(
    [delivered, staged, queued, held].map((capture) => existsSync(phone.fileOf(capture))),
  ).toEqual([false, true, true, true]);
  expect(phone.now(delivered)).toMatchObject({
    state: 'delivered',
    localFile: 'deleted',
    sha256: delivered.sha256,
  });
  expect(existsSync(new URL(library.thumbnailUri(phone.now(delivered))!))).toBe(true);
  expect(library.summary.getState()).toMatchObject({
    freeableBytes: 0,
    localBytes: 3 * held.sizeBytes,
  });
});

describe('Delete local copy keeps an undelivered file', () => {
  test('while the server cannot vouch for its backup', async ({
    api,
    owner,
    phone,
    link,
    shows,
  }) => {
    await api.subscribe(owner);
    await phone.account.profile.refresh();
    await phone.account.settings.setCloudBackup(true);
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged', backupHasThumbnail: true });
    phone.setOnline(false);
    link.always(() => ({ pageStatus: 200 }));
    await owner.client.deleteBackup(capture.id);

    await expect(phone.account.actions.deleteLocal(phone.now(capture))).rejects.toMatchObject({
      code: 'foreign_reply',
    });
    expect(await phone.account.actions.verify(capture)).toBe('match');
  });

  test('that was missing at launch and has come back', async ({ phone }) => {
    phone.setOnline(false);
    const capture = await phone.shoot();
    await rename(phone.fileOf(capture), `${phone.home}/away`);
    await phone.launch();
    await rename(`${phone.home}/away`, phone.fileOf(capture));

    await expect(phone.account.actions.deleteLocal(capture)).rejects.toMatchObject({
      code: 'only_copy',
    });
    expect(await phone.account.actions.verify(capture)).toBe('match');
  });
});

test('a sign-out lets a refile finish, so nothing writes to a closed library', async ({
  phone,
}) => {
  phone.setOnline(false);
  const { actions, library } = phone.account;
  const captures = await Promise.all(Array.from({ length: 50 }, () => phone.shoot()));
  await expect.poll(() => library.list().every(({ hasThumbnail }) => hasThumbnail)).toBe(true);

  const refiling = actions.refile(
    captures.map(({ id }) => id),
    TEMPORARY_PROJECT_ID,
  );
  await phone.core.signOut();
  const heldAtSignOut = library.summary.getState().byState.held;

  expect([(await refiling).moved, heldAtSignOut]).toEqual([50, 50]);
});
