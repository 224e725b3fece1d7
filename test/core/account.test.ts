import { randomBytes } from 'node:crypto';
import { createApiClient } from '@sitecairn/api-client';
import { TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { describe, expect } from 'vitest';
import { isPart, type Link, LOST_REPLY } from '../harness/link';
import { sample } from '../harness/node-ports';
import { isCreate, KIB, launchCopyOf, libraryFiles, test } from './fixtures';
import { recordOnWatch } from './watch-recording';

/** A client with the phone's own token, straight to the API. */
function asPhone(link: Link, baseUrl: string) {
  const { headers } = link.exchanges.findLast((exchange) => exchange.headers.authorization)!;
  return createApiClient({ baseUrl, token: headers.authorization!.replace('Bearer ', '') });
}

test('another account sees and sends nothing of the first, which later resumes', async ({
  api,
  phone,
  owner,
  link,
  shows,
}) => {
  phone.setOnline(false);
  const capture = await phone.shoot();
  await phone.core.signOut();
  phone.setOnline(true);

  await phone.signIn(`other-${owner.user.email}`, api.latestCode);
  expect(phone.account.library.list()).toEqual([]);
  expect(phone.account.projects.getState()).toEqual([]);
  expect(phone.account.settings.getState()).toEqual({
    activeProjectId: TEMPORARY_PROJECT_ID,
    copyToPhotos: false,
    cloudBackup: false,
    wifiOnly: false,
    paused: false,
  });
  await phone.core.signOut();
  expect(link.exchanges.filter(isCreate)).toEqual([]);

  await phone.signIn(owner.user.email!, api.latestCode);
  await shows(capture, { state: 'staged' });
});

test('a sign-in that ends at 60% resumes at 60%', async ({ api, phone, owner, link, shows }) => {
  const sizeBytes = 100 * 64 * KIB;
  const lift = link.always(
    (exchange) =>
      isPart(exchange) &&
      Number(exchange.path.split('/').pop()) >= 60 && { request: { kind: 'stall', atByte: 0 } },
  );
  const capture = await phone.record('video', randomBytes(sizeBytes));
  await expect.poll(() => phone.now(capture).uploadedBytes).toBeGreaterThanOrEqual(0.6 * sizeBytes);

  await asPhone(link, api.url).signOut();
  lift();
  phone.setOnline(true);
  await expect
    .poll(() => phone.core.session.getState())
    .toEqual({ status: 'signed_out', cause: 'ended', email: owner.user.email });

  const sentBefore = link.partBytes();
  await phone.signIn(owner.user.email!, api.latestCode);
  expect(phone.now(capture).uploadedBytes).toBeGreaterThanOrEqual(0.6 * sizeBytes);
  await shows(capture, { state: 'staged' });
  expect(link.partBytes() - sentBefore).toBeLessThanOrEqual(0.4 * sizeBytes);
});

test('an ended sign-in saves a running recording first', async ({ api, phone, owner, link }) => {
  await phone.account.intake.startRecording('audio');
  await phone.microphone.feed(sample('tone.aac'));

  await asPhone(link, api.url).signOut();
  phone.setOnline(true);
  await expect.poll(() => phone.core.session.getState().status).toBe('signed_out');

  await phone.signIn(owner.user.email!, api.latestCode);
  expect(phone.account.library.list()).toMatchObject([
    { interruptReason: 'signed_out', durationMs: 3042 },
  ]);
  expect(phone.account.recovery.getState()).toEqual([]);
});

test('signing out offline revokes the token once there is a connection', async ({
  api,
  phone,
  link,
}) => {
  const client = asPhone(link, api.url);
  phone.setOnline(false);
  await phone.core.signOut();
  await phone.launch();
  expect(phone.core.session.getState().status).toBe('signed_out');

  phone.setOnline(true);

  await expect.poll(() => client.getUser().catch((error) => error.code)).toBe('unauthorized');
});

test('a keychain that cannot be read at launch ends no sign-in', async ({ phone }) => {
  const { read } = phone.ports.secrets;
  phone.ports.secrets.read = () => Promise.reject(new Error('The keychain is locked.'));
  await phone.launch();
  expect([phone.core.session.getState().status, phone.errors.splice(0).length]).toEqual([
    'unavailable',
    1,
  ]);

  phone.ports.secrets.read = read;
  await phone.core.start();
  expect(phone.core.session.getState().status).toBe('signed_in');
});

test('a delivery shows at once that the computer has been online', async ({
  phone,
  desktop,
  shows,
}) => {
  await shows(await phone.shoot(), { state: 'staged' });
  await desktop.receiveAll();
  await expect
    .poll(() => phone.account.projects.getState())
    .toMatchObject([{ desktopOnlineAt: expect.any(String) }]);
});

test('a question whose reply is lost is charged once', async ({ api, phone, owner, link }) => {
  const { assistant, profile } = phone.account;
  await api.subscribe(owner);
  await profile.setConsent({ assistantConsent: true });
  void link.once(({ path }) => path === '/assistant/requests', LOST_REPLY);

  await expect(assistant.ask('What is undelivered?')).rejects.toMatchObject({
    code: 'unreachable',
  });
  await assistant.ask('What is undelivered?');

  expect(profile.getState()).toMatchObject({
    creditsMonth: 1,
    creditsWeekUsed: 1,
    calendarConsent: false,
  });
});

describe('deleting the account', () => {
  test('waits until every undelivered capture is released', async ({ phone, owner, shows }) => {
    const captures = [await phone.shoot(), await phone.shoot()];
    await shows(captures[1], { state: 'staged' });

    await expect(phone.core.deleteAccount(new Set([captures[0].id]))).rejects.toMatchObject({
      code: 'undelivered_captures',
    });

    expect(await owner.client.getUser()).toMatchObject({ id: owner.user.id });
    expect(await phone.account.actions.verify(captures[0])).toBe('match');
  });

  test('takes in nothing that it would then erase unseen', async ({ phone }) => {
    const { secrets } = phone.ports;
    const { write } = secrets;
    let shutter: unknown;
    // The server has deleted the account, and the phone is about to.
    secrets.write = async (secret) => {
      secrets.write = write;
      await recordOnWatch(phone).send();
      shutter = await phone.shoot().catch((error) => error.code);
      await write(secret);
    };

    await phone.core.deleteAccount(new Set());

    expect([shutter, phone.watchHeard]).toEqual(['capture_failed', []]);
  });

  test('that fails leaves the camera and the watch working', async ({ phone, link, shows }) => {
    link.always(({ method }) => method === 'DELETE' && { pageStatus: 502 });
    await expect(phone.core.deleteAccount(new Set())).rejects.toMatchObject({
      code: 'foreign_reply',
    });

    const recording = recordOnWatch(phone);
    await recording.send();
    await shows(recording, { state: 'queued' });
    await shows(await phone.shoot(), { state: 'staged' });
  });

  test('leaves a running recording alone', async ({ phone }) => {
    await phone.account.intake.startRecording('audio');
    await phone.microphone.feed(sample('tone.aac'));

    const refusal = await phone.core.deleteAccount(new Set()).catch((error) => error.code);

    expect(await phone.account.intake.stopRecording()).toMatchObject({ interrupted: false });
    expect(refusal).toBe('unsaved_captures');
  });

  test('does not erase a recording that recovery has not brought back yet', async ({ phone }) => {
    await phone.account.intake.startRecording('audio');
    await phone.microphone.feed(sample('tone.aac'));
    let readable = false;
    const copy = await launchCopyOf(phone, ({ files }) => {
      const { sha256 } = files;
      files.sha256 = (path) => (readable ? sha256(path) : Promise.reject(new Error('I/O error')));
    });

    await expect(copy.core.deleteAccount(new Set())).rejects.toMatchObject({
      code: 'unsaved_captures',
    });
    readable = true;
    await expect(copy.core.deleteAccount(new Set())).rejects.toMatchObject({
      code: 'undelivered_captures',
    });
    expect(copy.account.library.list()).toMatchObject([{ durationMs: 3042 }]);
  });

  test('with a file that will not go, locks no later account out', async ({
    api,
    owner,
    phone,
  }) => {
    const { files } = phone.ports;
    const { remove } = files;
    const capture = await phone.shoot();
    files.remove = () => Promise.reject(new Error('The file is in use.'));
    await phone.launch();
    await phone.core.deleteAccount(new Set([capture.id])).catch(() => undefined);
    await phone.signIn(`other-${owner.user.email}`, api.latestCode);

    await phone.launch();
    expect(phone.core.session.getState().status).toBe('signed_in');

    files.remove = remove;
    await phone.launch();
    expect(await libraryFiles(phone)).toEqual([]);
    expect(phone.errors.splice(0)).toHaveLength(2);
  });

  test('erases it on the server and on the phone, even when the reply is lost', async ({
    phone,
    owner,
    link,
  }) => {
    const capture = await phone.shoot();
    void link.once(({ method }) => method === 'DELETE', LOST_REPLY);

    await phone.core.deleteAccount(new Set([capture.id]));

    expect(phone.core.session.getState()).toMatchObject({
      status: 'signed_out',
      cause: 'account_deleted',
    });
    await expect(owner.client.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await libraryFiles(phone)).toEqual([]);
    const keys = await phone.ports.records.keys();
    expect([...keys, ...(await phone.ports.records.getMany(keys))].join()).not.toMatch(
      new RegExp(`${owner.user.id}|Harbour`),
    );
  });
});
