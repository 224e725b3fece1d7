import { randomBytes } from 'node:crypto';
import { relative } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inspect } from 'node:util';
import type { Account, Capture, Session } from '@sitecairn/capture-core';
import type { CaptureType } from '@sitecairn/contracts';
import axios from 'axios';
import { createPhone, type HeadlessPhone } from '../../harness/phone';
import { fillDiskAfter } from './fillable-disk';
import { memoryCommands, serve, tell } from './serve';

const MIB = 1024 * 1024;

let phone: HeadlessPhone;
let launching: Promise<void>;
let timeoutSpeed = 1;

const show = ({ history, ...capture }: Capture) =>
  tell({ kind: 'shown', shown: { ...capture, at: Date.now() } });

function watchLibrary(session: Session) {
  if (session.status !== 'signed_in') return;
  session.account.library.list().forEach(show);
  session.account.library.watchAll(show);
}

/** From here on a capture must not be lost, though the app may die before it has shown it. */
function watchCamera({ ports, root, video, microphone }: HeadlessPhone) {
  const { takePhoto } = ports.camera;
  ports.camera.takePhoto = (path) =>
    takePhoto(path).then(() => tell({ kind: 'media written', path }));
  for (const recorder of [video, microphone]) {
    const { feed, file } = recorder;
    recorder.feed = (bytes) =>
      feed(bytes).then(() => tell({ kind: 'media written', path: relative(root, file()) }));
  }
}

/** Something that the user does, once the app is open. */
const action =
  <Args extends unknown[], Result>(act: (account: Account, ...args: Args) => Result) =>
  (...args: Args) =>
    launching.then(() => act(phone.account, ...args));

const commands = {
  ...memoryCommands,
  fillDiskAfter,
  switchOn(home: string, baseUrl: string) {
    phone = createPhone({ home, baseUrl });
    watchCamera(phone);
    phone.ports.server.http!.adapter = (request) =>
      axios.getAdapter('http')({ ...request, timeout: request.timeout! / timeoutSpeed });
    phone.ports.reportError = (error) => {
      const text = inspect(error);
      if (!text.includes('ENOSPC')) tell({ kind: 'unexpected', text });
    };
  },
  /** For the time-outs that axios keeps on a timer of its own, which `passTime` cannot reach. */
  hurryTimeouts: (speed: number) => void (timeoutSpeed = speed),
  passTime: (ms: number) => phone.clock.advance(ms),
  setClock: (offsetMs: number) => phone.clock.set(Date.now() + offsetMs),
  setOnline: (online: boolean) => phone.setOnline(online),
  setOnScreen: (onScreen: boolean) => phone.foreground.set(onScreen),
  /** Does not wait for recovery, which a full disk holds up. */
  async launch() {
    await phone.quit();
    launching = phone.launch();
    await nextTurn();
    watchLibrary(phone.core.session.getState());
    phone.core.session.subscribe(watchLibrary);
  },
  async signIn(email: string, code: string) {
    await launching;
    await phone.core.signIn(email, code);
    await Promise.all([phone.account.launched, phone.account.projects.refresh()]);
  },
  close: () => phone.close(),

  capture: action(async ({ settings }, projectId: string, type: CaptureType, bytes: Uint8Array) => {
    await settings.setActiveProject(projectId);
    if (type === 'photo') return phone.shoot(bytes).finally(() => (phone.film.length = 0));
    // A recorder that cannot write ends its recording.
    return phone.record(type, bytes).catch(async (error) => {
      if (!phone.account.intake.getState().recording) throw error;
      (type === 'video' ? phone.video : phone.microphone).interrupt('disk_full');
      return phone.account.intake.stopRecording();
    });
  }),
  recordLongVideo: action(async ({ intake, settings }, projectId: string, mebibytes: number) => {
    await settings.setActiveProject(projectId);
    await intake.startRecording('video');
    const piece = randomBytes(MIB);
    for (let index = 0; index < mebibytes; index += 1) {
      piece.writeUInt32BE(index);
      await phone.video.feed(piece);
    }
    return (await intake.stopRecording())!;
  }),
  refile: action(({ actions }, id: string, projectId: string) => actions.refile([id], projectId)),
  retry: action(({ actions }, ids: string[]) => actions.retry(ids)),
  freeUpSpace: action(({ actions }) => actions.freeUpSpace()),
  setPaused: action(({ settings }, paused: boolean) => settings.setPaused(paused)),
  setBackup: action(({ settings }, on: boolean) => settings.setCloudBackup(on)),
  deleteBackup: action(({ cloud }, id: string) => cloud.remove(id)),
  backUpAgain: action(({ cloud }, id: string) => cloud.backUpAgain(id)),
  look: action(({ library, notices, profile, settings }) => ({
    notices: notices.getState(),
    captures: library.list(),
    user: profile.getState(),
    settings: settings.getState(),
  })),
};

export type PhoneCommands = typeof commands;
export type PhoneView = Awaited<ReturnType<PhoneCommands['look']>>;
serve(commands);
