import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { BlobStore } from '@sitecairn/api';
import { beforeEach, expect, test } from 'vitest';

/** What the API relies on from any blob store. */
export function behavesAsBlobStore(store: BlobStore) {
  const put = (key: string, ...chunks: Buffer[]) => store.put(key, Readable.from(chunks));
  const list = async (path: string) => (await Readable.from(store.list(path)).toArray()).sort();
  const byte = Buffer.from('x');

  let root: string;
  beforeEach(async () => {
    root = randomUUID();
    await store.createRoot(root);
    return async () => {
      for (const folder of await list(root)) await store.removeFolder(`${root}/${folder}`);
    };
  });

  test('a root exists once it is made, also while empty, and making it again harms nothing', async () => {
    expect([
      await store.hasRoot(root),
      await store.hasRoot(randomUUID()),
      await list(root),
    ]).toEqual([true, false, []]);
    await put(`${root}/a/1`, byte);
    await store.createRoot(root);
    expect(await store.get(`${root}/a/1`)).toEqual(byte);
  });

  test.each([0, 1, 65_537, 1_048_576])('a blob of %i bytes comes back exactly', async (size) => {
    const bytes = randomBytes(size);
    await put(`${root}/a/1`, bytes.subarray(0, 1000), bytes.subarray(1000));
    expect((await store.get(`${root}/a/1`))?.equals(bytes)).toBe(true);
  });

  test('what is not there reads as nothing, and can be removed', async () => {
    await store.remove(`${root}/a/1`);
    await store.removeFolder(`${root}/a`);
    expect([await store.get(`${root}/a/1`), await list(`${root}/a`)]).toEqual([null, []]);
  });

  test('a source that fails makes the write fail', async () => {
    async function* broken() {
      yield byte;
      throw new Error('cut');
    }
    await expect(store.put(`${root}/a/1`, broken())).rejects.toThrow('cut');
  });

  test('listing and removing keep to one folder, even beside a longer name', async () => {
    await Promise.all(['a/1', 'a/10', 'a/007', 'ab/1'].map((key) => put(`${root}/${key}`, byte)));
    await store.remove(`${root}/a/1`);
    expect([await list(root), await list(`${root}/a`)]).toEqual([
      ['a', 'ab'],
      ['007', '10'],
    ]);
    await store.removeFolder(`${root}/a`);
    expect([await list(root), await list(`${root}/ab`)]).toEqual([['ab'], ['1']]);
    await store.removeFolder(`${root}/ab`);
    expect(await store.hasRoot(root)).toBe(true);
  });

  test(
    'a folder longer than one page is listed and removed whole',
    { timeout: 180_000 },
    async () => {
      const names = Array.from({ length: 1100 }, (_name, n) => `${n}-blob`).sort();
      await Readable.from(names).forEach((name) => put(`${root}/a/${name}`, byte), {
        concurrency: 32,
      });
      expect(await list(`${root}/a`)).toEqual(names);
      await store.removeFolder(`${root}/a`);
      expect(await list(root)).toEqual([]);
    },
  );
}
