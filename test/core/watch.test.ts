import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { WATCH_INBOX_FOLDER, whyNotRefile } from '@sitecairn/capture-core';
import { expect } from 'vitest';
import { sample } from '../harness/node-ports';
import type { HeadlessPhone } from '../harness/phone';
import { addProject, test } from './fixtures';
import { recordOnWatch } from './watch-recording';

const tone = sample('tone.aac');

async function passSeconds(phone: HeadlessPhone, seconds: number) {
  for (let second = 0; second < seconds; second += 1) {
    phone.clock.advance(1000);
    await new Promise((resolve) => phone.clock.after(1, () => resolve(null)));
  }
}

test('a recording that arrives twice makes one capture, with the facts of the watch', async ({
  phone,
  projectId,
}) => {
  const { id, manifest, send } = recordOnWatch(phone);
  const acknowledgement = { captureId: id, acknowledged: manifest.sha256 };

  await send();
  await expect.poll(() => phone.watchHeard).toEqual([acknowledgement]);
  await send();
  await expect.poll(() => phone.watchHeard).toEqual([acknowledgement, acknowledgement]);

  const { version, captureId, ...facts } = manifest;
  expect(phone.account.library.list()).toMatchObject([
    { ...facts, id, projectId, source: 'watch', type: 'audio' },
  ]);
  expect(await readdir(join(phone.root, WATCH_INBOX_FOLDER))).toEqual([]);
});

test('a damaged recording is not acknowledged, and comes again', async ({ phone, shows }) => {
  const recording = recordOnWatch(phone);

  await recording.send(tone.subarray(0, 5000));
  await expect
    .poll(() => phone.watchHeard)
    .toEqual([{ captureId: recording.id, acknowledged: null }]);
  expect(phone.account.library.list()).toEqual([]);

  await recording.send();
  await shows(recording, { sizeBytes: tone.length });
});

test('a recording takes the account and project that were active when it started', async ({
  api,
  owner,
  phone,
  projectId,
  shows,
}) => {
  const recording = recordOnWatch(phone);
  const otherId = await addProject(owner, 'Depot');
  await phone.account.projects.refresh();
  await phone.account.settings.setActiveProject(otherId);
  await phone.core.signOut();

  await recording.send();
  await phone.signIn(`other-${owner.user.email}`, api.latestCode);
  expect([phone.account.library.list(), phone.watchHeard]).toEqual([[], []]);

  await phone.core.signOut();
  await phone.signIn(owner.user.email!, api.latestCode);
  await shows(recording, { projectId });
});

test('the first attempt waits until the prompt has been on screen for 60 seconds', async ({
  phone,
  shows,
}) => {
  const recording = recordOnWatch(phone);
  await recording.send();
  await phone.launch();
  const { watchPrompt } = phone.account;

  await passSeconds(phone, 70);
  watchPrompt.showing();
  phone.foreground.set(false);
  await passSeconds(phone, 70);
  expect(watchPrompt.getState()).toEqual({ captureIds: [recording.id], secondsLeft: 60 });

  phone.foreground.set(true);
  await passSeconds(phone, 50);
  expect(whyNotRefile(phone.now(recording))).toBeNull();
  await passSeconds(phone, 10);

  await shows(recording, { state: 'staged' });
  expect([whyNotRefile(phone.now(recording)), watchPrompt.getState().captureIds]).toEqual([
    'upload_started',
    [],
  ]);
});

test('a recording that is refiled in time uploads into the new project', async ({
  owner,
  phone,
  desktop,
  shows,
}) => {
  const otherId = await addProject(owner, 'Depot');
  await phone.account.projects.refresh();
  const recording = recordOnWatch(phone);
  await recording.send();
  await shows(recording, { state: 'queued' });

  await phone.account.actions.refile([recording.id], otherId);

  await shows(recording, { state: 'staged' });
  expect(await desktop.listRelay()).toMatchObject([
    { capture: { projectId: otherId, source: 'watch' } },
  ]);
});

test('a sign-in under a clock that ran ahead still owns what is recorded after it', async ({
  api,
  owner,
  phone,
  shows,
}) => {
  const year = 365 * 24 * 3_600_000;
  await phone.core.signOut();
  phone.clock.set(phone.clock.now() + year);
  await phone.signIn(`other-${owner.user.email}`, api.latestCode);
  await phone.launch();

  phone.foreground.set(false);
  phone.clock.set(phone.clock.now() - year);
  phone.foreground.set(true);
  phone.clock.advance(1000);
  const recording = recordOnWatch(phone);
  await recording.send();

  await shows(recording, { state: 'held' });
});
