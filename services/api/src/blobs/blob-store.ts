/**
 * Small immutable files under keys of the form `root/folder/name`. A store that is out of space
 * rejects with the code `ENOSPC`.
 */
export interface BlobStore {
  createRoot(root: string): Promise<void>;
  /** False for a store that answers but is not the one that was set up, such as an empty mount point. */
  hasRoot(root: string): Promise<boolean>;
  /** Resolves once the bytes would survive a power cut. */
  put(key: string, source: AsyncIterable<Buffer>): Promise<void>;
  /** Null when there is no such blob. */
  get(key: string): Promise<Buffer | null>;
  /** The names directly under a root or a folder, in any order. */
  list(path: string): AsyncIterable<string>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
  removeFolder(path: string): Promise<void>;
}
