import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Capture, type Core, createCore, type RecordingType } from '@sitecairn/capture-core';
import { createHardware, type HardwareOptions } from './node-ports';

export type HeadlessPhone = ReturnType<typeof createPhone>;

/** The real core on real files, with no screens. */
export function createPhone({
  home = mkdtempSync(join(tmpdir(), 'sitecairn-phone-')),
  ...options
}: Omit<HardwareOptions, 'home'> & { home?: string }) {
  const hardware = createHardware({ home, ...options });
  let core: Core | undefined;

  const phone = {
    ...hardware,
    home,
    get core() {
      if (!core) throw new Error('The app is not running.');
      return core;
    },
    get account() {
      const session = phone.core.session.getState();
      if (session.status !== 'signed_in') throw new Error(`The app is ${session.status}.`);
      return session.account;
    },

    /** Starts the app, quitting it first if it runs, and waits for recovery. */
    async launch() {
      await phone.quit();
      core = createCore(hardware.ports);
      await core.start();
      if (core.session.getState().status === 'signed_in') await phone.account.launched;
    },
    async quit() {
      await core?.stop();
      core = undefined;
    },
    async signIn(email: string, mailedCode: (email: string) => string | Promise<string>) {
      await phone.core.requestCode(email);
      await phone.core.signIn(email, await mailedCode(email));
      await Promise.all([phone.account.launched, phone.account.projects.refresh()]);
    },

    setOnline: (online: boolean) => hardware.network.set({ online, wifi: online }),
    shoot(bytes?: Uint8Array) {
      if (bytes) hardware.film.push(bytes);
      return phone.account.intake.takePhoto();
    },
    async record(type: RecordingType, bytes: Uint8Array) {
      await phone.account.intake.startRecording(type);
      await (type === 'video' ? hardware.video : hardware.microphone).feed(bytes);
      return (await phone.account.intake.stopRecording())!;
    },

    /** The capture as the library shows it now. */
    now: ({ id }: Pick<Capture, 'id'>) => phone.account.library.get(id)!,
    fileOf: ({ localPath }: Capture) => join(hardware.root, localPath),

    async close() {
      await phone.quit();
      hardware.disconnect();
      await rm(home, { recursive: true, force: true });
    },
  };
  return phone;
}
