import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { lockFolder } from '../lock';

let folder: string;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'sitecairn-lock-'));
  return () => rmSync(folder, { recursive: true });
});

function ageClaims() {
  const earlier = new Date(Date.now() - 60_000);
  for (const name of readdirSync(folder)) utimesSync(join(folder, name), earlier, earlier);
}

test('contenders hold the folder one at a time, and leave no claim behind', async () => {
  const counter = join(folder, 'counter');
  writeFileSync(counter, '0');
  await Promise.all(
    Array.from({ length: 6 }, async () => {
      const lock = await lockFolder(folder);
      await writeFile(counter, String(Number(await readFile(counter, 'utf8')) + 1));
      await lock.release();
    }),
  );
  expect(await readFile(counter, 'utf8')).toBe('6');
  expect(readdirSync(folder)).toEqual(['counter']);
});

test("another computer's claim is waited for until it is no longer renewed", async () => {
  writeFileSync(join(folder, `000000000000-4194304-${randomUUID()}.lock`), '\n');
  let hasWaited = false;
  const lock = await lockFolder(folder, {
    onWait() {
      hasWaited = true;
      ageClaims();
    },
  });
  await lock.release();
  expect(hasWaited).toBe(true);
  expect(readdirSync(folder)).toEqual([]);
});

test('a holder that slept learns that the folder was taken over', async () => {
  const sleeper = await lockFolder(folder);
  ageClaims();
  const successor = await lockFolder(folder);
  await expect(sleeper.assertHeld()).rejects.toThrow('taken over');
  await sleeper.release();
  await expect(successor.assertHeld()).resolves.toBeUndefined();
  await successor.release();
});
