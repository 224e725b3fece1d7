import { listenForChanges } from './db/change-listener';
import { createCodeMailer } from './features/accounts/code-mail';
import { createRunningHashes } from './features/content/running-hashes';
import { type PurgeReport, runPurge } from './features/purge/purge-pass';
import type { ReceiptVerifiers } from './features/subscription/receipts';
import { recheckPurchases } from './features/subscription/recheck';
import { createApp } from './http/app';
import { startServer } from './http/server';
import { createSigner } from './signer';
import { openStorage, type StorageParts } from './storage';
import { MINUTE_MS } from './time';

export type { BlobStore } from './blobs/blob-store';
export { createDiskStore } from './blobs/disk-store';
export { createS3Store } from './blobs/s3-store';
export { connectionOptions } from './db/database';
export { createAppleVerifier } from './features/subscription/apple';
export { createGoogleVerifier } from './features/subscription/google';
export { invalidReceipt, type ReceiptVerifier } from './features/subscription/receipts';
export { createLogger } from './logging';
export type { Clock } from './time';
export type { PurgeReport, ReceiptVerifiers };

export interface ApiParts extends StorageParts {
  smtpUrl: string;
  mailFrom: string;
  signingSecret: string;
  receiptVerifiers: ReceiptVerifiers;
  host: string;
  port: number;
  /** Where clients reach the API. The address that it listens on, if left out. */
  publicUrl?: string;
  trustedProxies?: number;
  /** How long a part's body may stay silent before its connection is dropped. */
  bodyIdleMs?: number;
}

export interface RunningApi {
  url: string;
  purge(signal?: AbortSignal): Promise<PurgeReport>;
  /** Asks Google Play about renewals and refunds. */
  recheckPurchases(signal?: AbortSignal): Promise<void>;
  /** Stops accepting requests, and gives those under way `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

/** Applies the migrations and serves. */
export async function startApi(parts: ApiParts): Promise<RunningApi> {
  const sendCode = createCodeMailer(parts.smtpUrl, parts.mailFrom);
  const storage = await openStorage(parts);
  const changes = await listenForChanges(parts.databaseUrl, parts.logger);
  try {
    const server = await startServer(parts.host, parts.port, (url) =>
      createApp({
        ...storage,
        changes,
        sendCode,
        hashes: createRunningHashes(storage),
        signer: createSigner(parts.signingSecret),
        receiptVerifiers: parts.receiptVerifiers,
        publicUrl: (parts.publicUrl ?? url).replace(/\/+$/, ''),
        trustedProxies: parts.trustedProxies ?? 0,
        bodyIdleMs: parts.bodyIdleMs ?? MINUTE_MS,
      }),
    );
    return {
      url: server.url,
      purge: (signal) => runPurge(storage, signal),
      recheckPurchases: (signal) =>
        recheckPurchases({ ...storage, receiptVerifiers: parts.receiptVerifiers }, signal),
      async close(graceMs = 20_000) {
        await Promise.all([server.close(graceMs), changes.close()]);
        await storage.close();
      },
    };
  } catch (error) {
    await Promise.all([changes.close(), storage.close()]);
    throw error;
  }
}
