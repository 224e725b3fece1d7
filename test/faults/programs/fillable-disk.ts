import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tell } from './serve';

// Importing this puts a disk that can fill under the whole process, below the program's own code.

let writesLeft = Infinity;

/** That many more writes succeed, the next is torn, and the rest fail. `Infinity` makes room. */
export function fillDiskAfter(writes: number) {
  writesLeft = writes;
}

/** What the disk takes of a write that fails, or null if the write succeeds. */
function partThatFits(data: string | Uint8Array) {
  if (data.length === 0 || --writesLeft >= 0) return null;
  tell({ kind: 'write refused' });
  return Buffer.from(data).subarray(0, writesLeft === -1 ? data.length >> 1 : 0);
}

const noSpace = () => Object.assign(new Error('ENOSPC: no space left'), { code: 'ENOSPC' });

async function writeIfRoom(data: string | Uint8Array, write: (data: unknown) => Promise<void>) {
  const part = partThatFits(data);
  await write(part ?? data);
  if (part) throw noSpace();
}

const anyFile = await fs.promises.open(process.execPath);
const fileHandle = Object.getPrototypeOf(anyFile);
await anyFile.close();

for (const name of ['writeFile', 'appendFile'] as const) {
  const [byPath, byHandle] = [fs.promises[name], fileHandle[name]];
  fs.promises[name] = (path, data, options) =>
    writeIfRoom(data as Buffer, (part) => byPath(path, part as Buffer, options));
  fileHandle[name] = function (data: Buffer, options: unknown) {
    return writeIfRoom(data, (part) => byHandle.call(this, part, options));
  };
}

const stream = fs.WriteStream.prototype;
const { _write: writeChunk, _writev: writeChunks } = stream;
stream._write = function (chunk, encoding, done) {
  const part = partThatFits(chunk);
  writeChunk.call(this, part ?? chunk, encoding, part ? () => done(noSpace()) : done);
};
stream._writev = function (chunks, done) {
  if (writesLeft === Infinity) return writeChunks!.call(this, chunks, done);
  this._write(Buffer.concat(chunks.map(({ chunk }) => chunk)), 'binary', done);
};

syncBuiltinESMExports();
