import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createDesktopDouble } from '../doubles/desktop';
import type { HeadlessPhone } from '../harness/phone';
import { facts, openSampleServer, samplePhone } from './first-release';

const { captures, cutRecording, watchRecording, project } = facts;
// The failed upload's next try has fallen due by the time of the launch.
const atLaunch = { ...captures, unfinished: { ...captures.unfinished, state: 'queued' } };

async function expectToShow(phone: HeadlessPhone, expected: Record<string, { id: string }>) {
  const all = Object.values(expected);
  await expect.poll(() => all.map(phone.now)).toMatchObject(all);
}

test("the first release's library opens, with its cut recording and its watch inbox", async () => {
  const phone = await samplePhone();
  await phone.launch();
  const { profile, projects, settings, library, actions, recovery } = phone.account;

  expect(profile.getState()).toMatchObject({ email: facts.email, subscriptionActive: true });
  expect(projects.getState()).toMatchObject([project]);
  expect(settings.getState()).toMatchObject({ activeProjectId: project.id, wifiOnly: true });
  await expectToShow(phone, atLaunch);

  const waiting = { projectId: project.id, state: 'queued' };
  expect(phone.now(cutRecording)).toMatchObject({ ...cutRecording, ...waiting, interrupted: true });
  expect(recovery.getState()).toMatchObject([{ captureId: cutRecording.id, outcome: 'partial' }]);
  await expect
    .poll(() => phone.now(watchRecording))
    .toMatchObject({ ...watchRecording, ...waiting, source: 'watch' });

  const kept = library.list().filter(({ localFile }) => localFile === 'present');
  expect(await Promise.all(kept.map(actions.verify))).toEqual(Array(7).fill('match'));
  expect(phone.errors).toEqual([]);
});

// Rows and record files make up for each other, which would hide that one can no longer be read.

test('its index rows are enough by themselves', async () => {
  const phone = await samplePhone();
  for (const path of await readdir(phone.root, { recursive: true })) {
    if (path.endsWith('.record')) await rm(join(phone.root, path));
  }
  await phone.launch();
  await expectToShow(phone, atLaunch);
});

test('its record files are enough by themselves', async () => {
  const phone = await samplePhone();
  await phone.ports.records.removeMany(await phone.ports.records.keys());
  await phone.launch();
  // Only the server can say again that a capture is staged.
  const staged = { ...captures.staged, state: 'queued' };
  await expectToShow(phone, { ...atLaunch, staged });
});

test("it finishes its deliveries through the first release's database", async () => {
  const api = await openSampleServer();
  const phone = await samplePhone(api.url);
  phone.setOnline(true);
  await phone.launch();
  await expect.poll(() => phone.now(watchRecording)).toBeDefined();
  await phone.account.actions.refile([watchRecording.id], project.id);

  const due = [captures.staged, captures.unfinished, captures.queued, cutRecording, watchRecording];
  const states = () => due.map((capture) => phone.now(capture).state);
  await expect.poll(states).toEqual(due.map(() => 'staged'));
  const items = await createDesktopDouble({ baseUrl: api.url, token: facts.token }).receiveAll();
  expect(new Map(items.map(({ capture }) => [capture.captureId, capture.sha256]))).toEqual(
    new Map(due.map(({ id, sha256 }) => [id, sha256])),
  );
  await expect.poll(states).toEqual(due.map(() => 'delivered'));
  expect(phone.now(captures.unfinished).integrityFailures).toBe(0);
  await expect.poll(api.storedBytes).toBe(captures.backedUp.sizeBytes);
});
