import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { beforeAll, expect } from 'vitest';
import { sample } from '../harness/node-ports';
import type { HeadlessPhone } from '../harness/phone';
import boundaries from '../samples/boundaries.json';
import { libraryFiles, sha256Of, test } from './fixtures';

let program: string;

beforeAll(async () => {
  const source = new URL('doomed-phone.ts', import.meta.url);
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-doomed-'));
  program = join(folder, 'phone.mjs');
  await build({
    entryPoints: [fileURLToPath(source)],
    outfile: program,
    bundle: true,
    platform: 'node',
    format: 'esm',
    define: { 'import.meta.url': JSON.stringify(source) },
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
  });
  return () => rm(folder, { recursive: true });
});

async function runDoomed(phone: HeadlessPhone, action: string, fatalStep: number) {
  await phone.quit();
  return new Promise<{ killed: boolean; written: boolean }>((resolve, reject) => {
    const args = [program, phone.home, phone.ports.server.baseUrl, action, String(fatalStep)];
    execFile(process.execPath, args, (error, output) => {
      if (error && error.signal !== 'SIGKILL') reject(error);
      else resolve({ killed: error !== null, written: output.includes('written') });
    });
  });
}

test.for([
  ['photo', 'photo.jpg'],
  ['audio', 'tone.aac'],
] as const)(
  'a kill at any durable step of a capture (%s) leaves it once, filed and hashed',
  async ([action, file], { phone, projectId }) => {
    phone.setOnline(false);
    let writtenCount = 0;
    let step = 0;
    for (let killed = true; killed;) {
      step += 1;
      const run = await runDoomed(phone, action, step);
      killed = run.killed;
      writtenCount += Number(run.written);

      await phone.launch();
      const { library, actions, recovery } = phone.account;
      expect(library.list(), `after a kill at step ${step}`).toHaveLength(writtenCount);
      for (const capture of library.list()) {
        expect(capture).toMatchObject({
          projectId,
          state: 'queued',
          sha256: sha256Of(sample(file)),
        });
        expect(await actions.verify(capture)).toBe('match');
      }
      expect(
        recovery.getState().every(({ outcome }) => (outcome === 'lost') === !run.written),
      ).toBe(true);
      await recovery.dismiss();
      await expect
        .poll(() => library.list().every(({ hasThumbnail }) => hasThumbnail || action === 'audio'))
        .toBe(true);
    }
    expect(step).toBeGreaterThan(7);
  },
);

test('a kill at any step of recovery loses neither the recording nor its report', async ({
  phone,
}) => {
  const { endBytes } = boundaries['tone.aac'];
  const wholeFrames = sample('tone.aac').subarray(
    0,
    endBytes.findLast((end) => end <= 9000),
  );
  phone.setOnline(false);
  let step = 0;
  for (let killed = true; killed;) {
    step += 1;
    await runDoomed(phone, 'cut-audio', 0);
    ({ killed } = await runDoomed(phone, 'launch', step));

    await phone.launch();
    const { library, recovery } = phone.account;
    expect(library.list().map(({ sha256 }) => sha256)).toEqual(
      Array(step).fill(sha256Of(wholeFrames)),
    );
    expect(recovery.getState()).toMatchObject([{ outcome: 'partial', type: 'audio' }]);
    await recovery.dismiss();
  }
  expect(step).toBeGreaterThan(5);
});

test('ten kills pile up no temporary files', async ({ phone }) => {
  phone.setOnline(false);
  for (const step of [2, 2, 3, 3, 4, 4, 5, 6, 7, 8]) {
    expect((await runDoomed(phone, 'audio', step)).killed).toBe(true);
  }
  await phone.launch();
  const expected = phone.account.library.list().flatMap(({ id }) => [`${id}.aac`, `${id}.record`]);
  expect(expected).not.toEqual([]);
  expect(await libraryFiles(phone)).toEqual(expected.sort());
});
