import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type CaptureRecord, MAX_BODY_BYTES, PART_SIZE_BYTES } from '@sitecairn/contracts';
import {
  collect,
  type CollectEvent,
  type CollectOptions,
  markProjectFolder,
  type ProjectFolder,
} from '@sitecairn/desktop';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createDesktopDouble } from '../doubles/desktop';
import { startTestApi, type TestApi } from './api';
import { buildCompanion } from './companion';
import { captureOf, DAY, scratchFolder } from './companion-files';
import { type Exchange, startLink } from './link';

export const isListing = ({ path }: Exchange) => path.startsWith('/relay?');
export const isReceipt = ({ path }: Exchange) => path.endsWith('/received');
export const isDownload = ({ method, path }: Exchange) =>
  method === 'GET' && path.startsWith('/relay/');

/**
 * Gives a test file one API and one build of the companion. The function that it returns sets up
 * an account and its signed-in computer, which reaches the API over a link that the test can break.
 */
export function useOffices() {
  let api: TestApi;
  let companion: Awaited<ReturnType<typeof buildCompanion>>;
  beforeAll(async () => {
    [api, companion] = await Promise.all([startTestApi(), buildCompanion()]);
  });
  afterAll(() => Promise.all([api.close(), companion.remove()]));

  function newComputer() {
    const root = scratchFolder();
    const home = join(root, 'settings');
    function start(args: string[], env: Record<string, string> = {}) {
      const running = companion.start(args, {
        SITECAIRN_HOME: home,
        HOME: root,
        INIT_CWD: root,
        ...env,
      });
      onTestFinished(async () => void (await running.kill()));
      return running;
    }
    const run = (...args: string[]) => start(args).exited;
    return { root, home, settingsFile: join(home, 'settings.json'), start, run };
  }

  return async function openOffice() {
    const { token, user, client } = await api.signIn();
    const link = await startLink(api.url);
    onTestFinished(link.close);
    const computer = newComputer();
    const account = { id: user.id, email: user.email };
    const projects: ProjectFolder[] = [];

    function saveSettings() {
      mkdirSync(computer.home, { recursive: true });
      const settings = {
        version: 1,
        session: { server: link.url, token, account },
        projects: projects.map((project) => ({ ...project, accountId: user.id })),
      };
      writeFileSync(computer.settingsFile, JSON.stringify(settings));
    }
    saveSettings();

    async function stage(
      projectId: string,
      fields: Partial<CaptureRecord> = {},
      bytes = randomBytes(fields.sizeBytes ?? 2_000),
    ) {
      const capture = captureOf(bytes, { projectId, ...fields });
      const { id } = await client.createUpload(capture);
      for (let start = 0; start < bytes.length; start += MAX_BODY_BYTES) {
        const body = bytes.subarray(start, start + MAX_BODY_BYTES);
        await client.putParts(id, start / PART_SIZE_BYTES, body);
      }
      await client.completeUpload(id);
      return capture;
    }

    async function addProject(name = 'Harbour audit') {
      const id = randomUUID();
      const folder = join(computer.root, `project ${projects.length + 1}`);
      const workFolder = join(folder, '.sitecairn', id);
      mkdirSync(folder);
      await markProjectFolder({ id, folder });
      await client.saveProject(id, name);
      projects.push({ id, name, folder });
      saveSettings();
      return {
        id,
        folder,
        dayFolder: join(folder, 'Site Media', DAY),
        stage: (fields?: Partial<CaptureRecord>, bytes?: Buffer<ArrayBuffer>) =>
          stage(id, fields, bytes),
        partOf: ({ captureId }: CaptureRecord) => join(workFolder, `${captureId}.part`),
        /** Unfinished files and lock claims. */
        leftovers: () =>
          [...readdirSync(workFolder), ...readdirSync(join(folder, '.sitecairn'))].filter(
            (each) => each !== 'project.json' && each !== id,
          ),
      };
    }

    /** The collector in this process, by default once and with no pause between tries. */
    async function collectHere(options: Partial<CollectOptions> = {}) {
      const events: CollectEvent[] = [];
      const pauses: number[] = [];
      const outcome = await collect({
        connection: { baseUrl: link.url, token },
        account,
        projects: () => projects,
        once: true,
        clock: { now: Date.now, sleep: async (ms) => void pauses.push(ms) },
        onEvent: (event) => events.push(event),
        ...options,
      });
      const problems = events.flatMap((event) =>
        event.type === 'problem' ? [event.problem.code] : [],
      );
      return { ...outcome, events, problems, pauses };
    }

    const double = createDesktopDouble({ baseUrl: api.url, token });
    const waitingIds = async () => (await double.listRelay()).map((each) => each.capture.captureId);

    return {
      ...computer,
      api,
      client,
      account,
      link,
      double,
      newComputer,
      addProject,
      stage,
      collectHere,
      waitingIds,
    };
  };
}
