import type { FileStore } from '@sitecairn/capture-core';
import { type BehaviourCase, rejects, same } from './case';

// Test vectors from FIPS 180-2.
const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const SHA256_OF_A_MILLION_AS = 'cdc76e5c9914fb9281a1c7e284d73e67f1809a48a497200e046d39ccc7112cd0';

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** `bytesOf` gives what this host's HTTP layer would send for a body. */
export const fileStoreCases = (
  bytesOf: (body: object) => Uint8Array | Promise<Uint8Array>,
): BehaviourCase<FileStore>[] => [
  {
    name: 'makes nested folders, again and again, and lists one level',
    async run(files) {
      await Promise.all([files.makeFolder('a/b/c'), files.makeFolder('a/b/c')]);
      await files.appendText('a/note', 'x');
      await files.makeFolder('a');
      same((await files.list('a')).sort(), ['b', 'note']);
      same(await files.list('a/b/c'), []);
    },
  },
  {
    name: 'reports what is missing as missing',
    async run(files) {
      same(
        [await files.list('no/such'), await files.stat('absent'), await files.stat('no/such')],
        [[], null, null],
      );
    },
  },
  {
    name: 'refuses to read, hash, flush, shorten or move a missing file, and does not create it',
    async run(files) {
      await rejects(files.read('absent', 0, 1));
      await rejects(files.readBody('absent', 0, 1));
      await rejects(files.readText('absent'));
      await rejects(files.sha256('absent'));
      await rejects(files.flush('absent'));
      await rejects(files.truncate('absent', 0));
      await rejects(files.move('absent', 'other'));
      same([await files.stat('absent'), await files.stat('other')], [null, null]);
    },
  },
  {
    name: 'appends text, and states size and time',
    async run(files) {
      await files.appendText('log', '\none');
      await files.appendText('log', '\ntwo');
      await files.flush('log');
      same(await files.readText('log'), '\none\ntwo');
      const facts = await files.stat('log');
      same(facts?.sizeBytes, 8);
      same(Math.round((facts?.modifiedAt ?? 0) / Date.now()), 1);
    },
  },
  {
    name: 'reads exactly the range asked for, and stops at the end of the file',
    async run(files) {
      await files.appendText('digits', '0123456789');
      same(textOf(await files.read('digits', 2, 5)), '234');
      same(textOf(await files.read('digits', 8, 1000)), '89');
      same(textOf(await files.read('digits', 10, 20)), '');
      same(textOf(await bytesOf(await files.readBody('digits', 3, 7))), '3456');
    },
  },
  {
    name: 'hashes small and large files',
    async run(files) {
      await files.appendText('small', 'abc');
      await files.appendText('large', 'a'.repeat(1_000_000));
      same(
        [await files.sha256('small'), await files.sha256('large')],
        [SHA256_OF_ABC, SHA256_OF_A_MILLION_AS],
      );
    },
  },
  {
    name: 'serves overlapping readers of one file',
    async run(files) {
      await files.appendText('shared', 'abc');
      const [digest, start, end, facts] = await Promise.all([
        files.sha256('shared'),
        files.read('shared', 0, 1),
        files.readBody('shared', 1, 3),
        files.stat('shared'),
      ]);
      same(
        [digest, textOf(start), textOf(await bytesOf(end)), facts?.sizeBytes],
        [SHA256_OF_ABC, 'a', 'bc', 3],
      );
    },
  },
  {
    name: 'shortens a file and keeps its start',
    async run(files) {
      await files.appendText('cut', 'abcdef');
      await files.truncate('cut', 3);
      same(await files.sha256('cut'), SHA256_OF_ABC);
    },
  },
  {
    name: 'moves a file into another folder',
    async run(files) {
      await files.makeFolder('from');
      await files.makeFolder('to/day');
      await files.appendText('from/one.media', 'abc');
      await files.move('from/one.media', 'to/day/one.aac');
      same([await files.list('from'), await files.readText('to/day/one.aac')], [[], 'abc']);
    },
  },
  {
    name: 'removes a file or a whole folder, and nothing else',
    async run(files) {
      await files.makeFolder('top/gone/deep');
      for (const path of ['top/gone/deep/file', 'top/single', 'top/kept'])
        await files.appendText(path, 'x');
      for (const path of ['top/gone', 'top/single', 'top/single', 'no/such'])
        await files.remove(path);
      same(await files.list('top'), ['kept']);
    },
  },
];
