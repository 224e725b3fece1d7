import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { BlobStore } from './blobs/blob-store';
import { createDiskStore } from './blobs/disk-store';
import { createS3Store } from './blobs/s3-store';
import { createAppleVerifier } from './features/subscription/apple';
import { createGoogleVerifier, GOOGLE_PLAY_URL } from './features/subscription/google';
import type { ReceiptVerifier } from './features/subscription/receipts';
import type { ApiParts } from './index';
import { createLogger } from './logging';
import type { StorageParts } from './storage';

const text = z.string();
const webUrl = z.url({ protocol: /^https?$/ });
const wholeNumber = z.coerce.number().int().nonnegative();

function valueOf(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function anySet(...names: string[]): boolean {
  return names.some(valueOf);
}

/** The message never quotes the value, which may be a secret. */
function setting<T>(name: string, schema: z.ZodType<T>, expected: string): T {
  const result = schema.safeParse(valueOf(name));
  if (result.success) return result.data;
  throw new Error(`${name} is ${anySet(name) ? 'not valid' : 'missing'}: set it to ${expected}.`);
}

function fileSetting<T>(name: string, load: (file: Buffer) => T, expected: string): T {
  const loaded = text.transform((path, context) => {
    try {
      return load(readFileSync(path));
    } catch {
      context.addIssue('unusable');
      return z.NEVER;
    }
  });
  return setting(name, loaded as z.ZodType<T>, `the path of ${expected}`);
}

function blobStore(): BlobStore {
  if (!anySet('S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')) {
    return createDiskStore(
      setting('STORAGE_DIR', text, 'a folder for uploaded files, or set S3_URL'),
    );
  }
  return createS3Store({
    url: setting('S3_URL', webUrl, 'an http(s) URL that includes the bucket'),
    region: setting('S3_REGION', text, "the cluster's region, such as us-east-1"),
    accessKeyId: setting('S3_ACCESS_KEY_ID', text, 'the access key id'),
    secretAccessKey: setting('S3_SECRET_ACCESS_KEY', text, 'the secret access key'),
  });
}

function productId(): string {
  return setting('SUBSCRIPTION_PRODUCT_ID', text, "the subscription's product id in the stores");
}

function appleVerifier(): ReceiptVerifier | undefined {
  const environment = setting(
    'APPLE_ENVIRONMENT',
    z.enum(['Production', 'Sandbox']).default('Production'),
    'Production or Sandbox',
  );
  if (!anySet('APPLE_BUNDLE_ID', 'APPLE_ROOT_CA_FILE')) return undefined;
  const app = {
    environment,
    productId: productId(),
    bundleId: setting('APPLE_BUNDLE_ID', text, "the iOS app's bundle id"),
  };
  return fileSetting(
    'APPLE_ROOT_CA_FILE',
    (rootCertificate) => createAppleVerifier({ ...app, rootCertificate }),
    "Apple's root certificate",
  );
}

function googleVerifier(): ReceiptVerifier | undefined {
  if (!anySet('GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_FILE')) return undefined;
  const app = {
    apiUrl: GOOGLE_PLAY_URL,
    productId: productId(),
    packageName: setting('GOOGLE_PACKAGE_NAME', text, "the Android app's package name"),
  };
  return fileSetting(
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    (serviceAccount) => createGoogleVerifier({ ...app, serviceAccount }),
    "a service account's JSON key",
  );
}

export function storagePartsFromSettings(): StorageParts {
  const levels = z.enum(['info', 'warn', 'error']).default('info');
  return {
    databaseUrl: setting(
      'DATABASE_URL',
      z.url({ protocol: /^postgres(ql)?$/ }),
      'a postgres:// URL',
    ),
    blobStore: blobStore(),
    clock: { now: () => new Date() },
    logger: createLogger(setting('LOG_LEVEL', levels, 'info, warn or error')),
  };
}

/** Builds the real parts from the environment. Throws one line that names a bad setting. */
export function apiPartsFromSettings(): ApiParts {
  return {
    ...storagePartsFromSettings(),
    smtpUrl: setting(
      'SMTP_URL',
      z.url({ protocol: /^smtps?$/, hostname: /./ }),
      'an smtp:// or smtps:// URL',
    ),
    mailFrom: setting(
      'MAIL_FROM',
      text.regex(/^.*\S@\S.*$/),
      'the address that codes are mailed from',
    ),
    publicUrl: setting(
      'PUBLIC_URL',
      webUrl.regex(/^[^?#]*$/),
      'the http(s) URL at which clients reach this server, with no ? or #',
    ),
    signingSecret: setting('SIGNING_SECRET', text.min(32), '32 or more random characters'),
    host: valueOf('HOST') ?? '127.0.0.1',
    port: setting('PORT', wholeNumber.max(65_535).default(8787), 'a port number'),
    trustedProxies: setting(
      'TRUSTED_PROXIES',
      wholeNumber.default(0),
      'the number of proxies in front',
    ),
    receiptVerifiers: { apple: appleVerifier(), google: googleVerifier() },
  };
}
