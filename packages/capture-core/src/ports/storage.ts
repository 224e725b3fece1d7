import type { RawBody } from '@sitecairn/api-client';

/**
 * The library's files. Paths use forward slashes and are relative to the library root, which moves
 * when iOS updates the app. A call rejects when it cannot do what it says.
 */
export interface FileStore {
  /** Makes the folder and its parents. One that exists is left alone. */
  makeFolder(path: string): Promise<void>;
  /** The names directly inside a folder, in any order; none if the folder is missing. */
  list(folder: string): Promise<string[]>;
  /** `null` only when there is no such file. */
  stat(path: string): Promise<FileFacts | null>;
  /** The bytes from `start` up to `end`, or fewer where the file ends first. */
  read(path: string, start: number, end: number): Promise<Uint8Array>;
  /** The same bytes as `read`, in the form that this host's HTTP layer sends fastest. */
  readBody(path: string, start: number, end: number): Promise<RawBody>;
  /** The whole of a file that `appendText` wrote. */
  readText(path: string): Promise<string>;
  /** Adds ASCII text, making the file if need be. Resolves once it would survive a power cut. */
  appendText(path: string, text: string): Promise<void>;
  /** Resolves once what another writer put in the file would survive a power cut. */
  flush(path: string): Promise<void>;
  /** Shortens the file and flushes it. */
  truncate(path: string, sizeBytes: number): Promise<void>;
  /** Renames a file. Nothing may be at `to` yet, and its folder must exist. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The digest in lower-case hexadecimal, computed without holding the file in memory. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** An address that images, players and the share sheet can open. It is never stored. */
  uriOf(path: string): string;
}

export interface FileFacts {
  sizeBytes: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
}

/** Small texts by key. A write is whole or absent, and is durable once it resolves. */
export interface RecordStore {
  keys(): Promise<string[]>;
  /** One value for each key, in the same order; `null` where there is none. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** One secret text, kept in the keychain or keystore. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
}
