import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@sitecairn/api-client';
import { dropDatabase, ensureDatabase, query } from '@sitecairn/dev/server/database';
import { startMailbox } from '@sitecairn/dev/server/mailbox';

export type ApiSite = Awaited<ReturnType<typeof createApiSite>>;
export type TestAccount = Awaited<ReturnType<ApiSite['signInAt']>>;

/** The API may delete a folder while it is being walked. */
async function filesUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(() => []);
  const found = entries.map((entry) => {
    const path = join(folder, entry.name);
    return entry.isDirectory() ? filesUnder(path) : [path];
  });
  return (await Promise.all(found)).flat().sort();
}

/** All that outlives an API process: a database, a storage folder and a mailbox of its own. */
export async function createApiSite() {
  const databaseName = `sitecairn_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const storageDir = await mkdtemp(join(tmpdir(), 'sitecairn-store-'));
  const mailbox = await startMailbox();
  const blobFiles = () => filesUnder(storageDir);

  function latestCode(email: string) {
    const code = mailbox.latestCode(email);
    if (!code) throw new Error(`No code was mailed to ${email}.`);
    return code;
  }

  return {
    databaseUrl,
    storageDir,
    mailbox,
    signingSecret: randomBytes(32).toString('hex'),
    latestCode,
    blobFiles,
    query: (text: string, values?: unknown[]) => query(databaseUrl, text, values),
    async storedBytes() {
      const sizes = (await blobFiles()).map((path) =>
        stat(path).then(
          ({ size }) => size,
          () => 0,
        ),
      );
      return (await Promise.all(sizes)).reduce((total, size) => total + size, 0);
    },
    /** Deletes every blob behind the API's back, leaving the store itself in place. */
    async loseBlobs() {
      await Promise.all((await blobFiles()).map((path) => rm(path, { force: true })));
    },
    async signInAt(baseUrl: string, email = `${randomUUID()}@example.com`) {
      const http = { timeout: 60_000 };
      const visitor = createApiClient({ baseUrl, http });
      await visitor.requestCode(email);
      const { token, user } = await visitor.signIn(email, latestCode(email));
      return { token, user, client: createApiClient({ baseUrl, token, http }) };
    },
    async close() {
      await Promise.all([
        mailbox.close(),
        dropDatabase(databaseName),
        rm(storageDir, { recursive: true, force: true, maxRetries: 3 }),
      ]);
    },
  };
}
