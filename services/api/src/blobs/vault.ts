import { onlyRow, type Queries } from '../db/database';
import { installation, segments } from '../db/schema';
import { type Logger, rootCause } from '../logging';
import { Refusal } from '../refusal';
import type { BlobStore } from './blob-store';

/**
 * This database's part of the blob store, one folder a content id. It tells a blob that is gone
 * from a store that is away: the second is always a refusal, never an empty answer.
 */
export interface Vault {
  check(): Promise<void>;
  put(contentId: string, name: string, source: AsyncIterable<Buffer>): Promise<void>;
  get(contentId: string, name: string): Promise<Buffer | null>;
  names(contentId: string): Promise<Set<string>>;
  contentIds(): AsyncIterable<string>;
  /** Removes one blob or the whole folder. It never rejects, because the purge tries again. */
  discard(contentId: string, name?: string): Promise<void>;
}

function refuse(cause: unknown): never {
  const { code } = rootCause(cause);
  throw code === 'ENOSPC' || code === 'EDQUOT'
    ? new Refusal('server_disk_full', "The server's disk is full. What it has received is kept.", {
        cause,
      })
    : new Refusal('unavailable', "The server's file store cannot be reached. Try again soon.", {
        cause,
      });
}

export async function openVault(db: Queries, store: BlobStore, logger: Logger): Promise<Vault> {
  await db.insert(installation).values({}).onConflictDoNothing();
  const root = onlyRow(await db.select().from(installation)).storeRoot;
  // While bytes are on record, a missing root means the wrong volume, and making one would hide that.
  const [anySegment] = await db.select().from(segments).limit(1);
  if (!anySegment) await store.createRoot(root).catch(refuse);

  async function check(): Promise<void> {
    if (await store.hasRoot(root).catch(refuse)) return;
    refuse(new Error(`The store has no root "${root}". Is the right volume or bucket in place?`));
  }

  async function listFolder(contentId: string): Promise<Set<string>> {
    const names = new Set<string>();
    for await (const name of store.list(`${root}/${contentId}`)) names.add(name);
    return names;
  }

  return {
    check,
    put: (contentId, name, source) =>
      store.put(`${root}/${contentId}/${name}`, source).catch(refuse),
    async get(contentId, name) {
      const read = (): Promise<Buffer | null> =>
        store.get(`${root}/${contentId}/${name}`).catch(refuse);
      return (await read()) ?? check().then(read);
    },
    async names(contentId) {
      await check();
      const names = await listFolder(contentId).catch(refuse);
      await check();
      return names;
    },
    contentIds: () => store.list(root),
    async discard(contentId, name) {
      const folder = `${root}/${contentId}`;
      try {
        await (name ? store.remove(`${folder}/${name}`) : store.removeFolder(folder));
      } catch (failure) {
        logger.warn({ failure, contentId }, 'deletion left to the purge');
      }
    },
  };
}
