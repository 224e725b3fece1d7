import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { markProjectFolder } from '@sitecairn/desktop';
import { createApiSite, type TestAccount } from '../harness/api-site';
import type { Bundles, ProgramName } from './bundle';
import { startProgram } from './program';
import type { ApiCommands } from './programs/api';
import type { DesktopCommands } from './programs/desktop';
import type { PhoneCommands } from './programs/phone';
import type { Commands, Note } from './programs/serve';

export type Rig = Awaited<ReturnType<typeof startRig>>;

/** The three programs as processes, with a database and a store of their own. */
export async function startRig(bundles: Bundles, bodyIdleMs?: number) {
  const site = await createApiSite();
  const notes = new EventEmitter<{ note: [ProgramName, Note] }>();
  const start = <All extends Commands>(name: ProgramName) =>
    startProgram<All>(bundles.fileOf(name), (note) => notes.emit('note', name, note));
  const api = start<ApiCommands>('api');
  const phone = start<PhoneCommands>('phone');
  const desktop = start<DesktopCommands>('desktop');

  async function close() {
    await Promise.all([api.close(), phone.close(), desktop.close()]);
    await site.close();
  }

  try {
    const { databaseUrl, signingSecret, mailbox, storageDir } = site;
    await api.order('setClock', 0);
    await api.order('fillDiskAfter', Infinity);
    await api.order('listen', storageDir, {
      databaseUrl,
      signingSecret,
      smtpUrl: mailbox.smtpUrl,
      bodyIdleMs,
    });
  } catch (error) {
    await close();
    throw error;
  }

  return {
    site,
    notes,
    api,
    phone,
    desktop,
    close,
    /** Nothing while the API is between processes. */
    apiUrl: () => api.answerTo('listen'),
    async signInPhone({ client, user }: TestAccount) {
      await client.requestCode(user.email!);
      await phone.call('signIn', user.email!, site.latestCode(user.email!));
    },
  };
}

export async function addProject({ client }: TestAccount, parentFolder: string, name: string) {
  const project = { id: randomUUID(), name, folder: join(parentFolder, name) };
  await mkdir(project.folder);
  await Promise.all([client.saveProject(project.id, name), markProjectFolder(project)]);
  return project;
}
