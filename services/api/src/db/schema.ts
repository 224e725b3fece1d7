import type {
  AppStore,
  ByteRange,
  CaptureSource,
  CaptureType,
  ServerFailure,
  ServerState,
} from '@sitecairn/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const ZONED = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const bigCount = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
const byteRanges = customType<{ data: ByteRange[]; driverData: string }>({
  dataType: () => 'int8multirange',
  toDriver: (ranges) => `{${ranges.map(([start, end]) => `[${start},${end})`).join(',')}}`,
  fromDriver: (value) =>
    [...value.matchAll(/(\d+),(\d+)/g)].map(([, start, end]) => [Number(start), Number(end)]),
});

/** One row. It names this database's own folder in the blob store. */
export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  storeRoot: uuid().notNull().defaultRandom(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  subscriptionExpiresAt: timestamp(ZONED),
  creditsMonth: integer().notNull().default(0),
  creditsMonthEndsAt: timestamp(ZONED),
  creditsWeekUsed: integer().notNull().default(0),
  creditsWeekEndsAt: timestamp(ZONED),
  storageUsedBytes: bigCount().notNull().default(0),
  undeliveredBytes: bigCount().notNull().default(0),
  assistantConsent: boolean().notNull().default(false),
  /** Set while the owner consents to the calendar. A new one is a new feed address. */
  calendarFeedId: uuid().unique(),
  /** The number of this account's latest capture change. */
  lastChange: bigCount().notNull().default(0),
});
export type Account = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (table) => [
    index('sessions_by_owner').on(table.ownerId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (table) => [index('sign_in_codes_by_expiry').on(table.expiresAt)],
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().primaryKey(),
    used: integer().notNull(),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (table) => [index('rate_limits_by_expiry').on(table.expiresAt)],
);

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<AppStore>().notNull(),
    purchaseId: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('purchases_by_owner').on(table.ownerId),
  ],
);

export const assistantAnswers = pgTable(
  'assistant_answers',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    requestId: uuid().notNull(),
    answer: text().notNull(),
    expiresAt: timestamp(ZONED).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.requestId] }),
    index('assistant_answers_by_expiry').on(table.expiresAt),
  ],
);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    name: text().notNull(),
    desktopOnlineAt: timestamp(ZONED),
    updatedAt: timestamp(ZONED).notNull(),
    removedAt: timestamp(ZONED),
  },
  (table) => [index('projects_by_owner').on(table.ownerId)],
);
export type ProjectRow = typeof projects.$inferSelect;

/** `none`: no delivery is asked for, as after a cancelled upload or for a backup alone. */
type DeliveryState = ServerState | 'none';
type BackupState = 'none' | 'pending' | 'stored' | 'deleted' | 'lost';

export const captures = pgTable(
  'captures',
  {
    uploadId: uuid().primaryKey().defaultRandom(),
    /** A second way in to the same bytes, which never leads to the relay. */
    backupUploadId: uuid().unique('captures_by_backup_upload'),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),

    captureId: uuid().notNull(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, CASCADE),
    sizeBytes: bigCount().notNull(),
    sha256: text().notNull(),
    type: text().$type<CaptureType>().notNull(),
    mimeType: text().notNull(),
    /** As the phone wrote it, with its offset. */
    capturedAt: text().notNull(),
    capturedInstant: timestamp(ZONED).notNull(),
    day: date().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    deviceModel: text(),
    osVersion: text(),
    source: text().$type<CaptureSource>().notNull(),
    durationMs: bigCount(),
    interrupted: boolean().notNull(),
    interruptReason: text(),

    delivery: text().$type<DeliveryState>().notNull().default('none'),
    lastError: text().$type<ServerFailure>(),
    relayKey: uuid().unique('captures_by_relay_key'),
    stagedAt: timestamp(ZONED),
    expiresAt: timestamp(ZONED),
    deliveredAt: timestamp(ZONED),
    backup: text().$type<BackupState>().notNull().default('none'),
    lastChange: bigCount().notNull().default(0),
    /** The change that staged it, which is its place in the relay's queue. */
    stagedChange: bigCount().notNull().default(0),

    /** The blob folder. Dropping the bytes gives a new id, so a late write cannot bring them back. */
    contentId: uuid().notNull().defaultRandom().unique('captures_by_content'),
    /** Goes up when lost segments are struck off, which voids every running hash. */
    contentRevision: integer().notNull().default(0),
    missing: byteRanges().notNull(),
    touchedAt: timestamp(ZONED).notNull(),
    /** Keeps bytes that cannot be delivered for now, in case the phone asks again. */
    keepUntil: timestamp(ZONED),
    auditDueAt: timestamp(ZONED),
  },
  (table) => [
    uniqueIndex('captures_by_capture').on(table.captureId, table.ownerId),
    index('captures_feed').on(table.ownerId, table.lastChange),
    index('captures_by_project').on(table.projectId, table.day),
    index('captures_relay')
      .on(table.ownerId, table.stagedChange)
      .where(sql`delivery = 'staged'`),
    index('captures_undelivered')
      .on(table.ownerId, table.projectId)
      .where(sql`delivery in ('uploading', 'staged', 'failed')`),
    index('captures_backed_up')
      .on(table.ownerId, table.capturedInstant, table.captureId)
      .where(sql`backup = 'stored'`),
    index('captures_expiring')
      .on(table.expiresAt)
      .where(sql`delivery = 'staged'`),
    index('captures_unfinished')
      .on(table.touchedAt)
      .where(sql`delivery = 'uploading' or backup = 'pending'`),
    index('captures_kept')
      .on(table.keepUntil)
      .where(sql`keep_until is not null`),
    index('captures_to_audit')
      .on(table.auditDueAt)
      .where(sql`audit_due_at is not null`),
  ],
);
export type Capture = typeof captures.$inferSelect;

/** A run of a capture's bytes inside one blob. Segments never overlap and never change. */
export const segments = pgTable(
  'segments',
  {
    contentId: uuid()
      .notNull()
      .references(() => captures.contentId, CASCADE),
    startByte: bigCount().notNull(),
    endByte: bigCount().notNull(),
    blobName: text().notNull(),
    /** Where in the capture the blob's first byte belongs. */
    blobStartByte: bigCount().notNull(),
  },
  (table) => [primaryKey({ columns: [table.contentId, table.endByte] })],
);
export type Segment = typeof segments.$inferSelect;

export const thumbnails = pgTable('thumbnails', {
  uploadId: uuid()
    .primaryKey()
    .references(() => captures.uploadId, CASCADE),
  jpeg: bytes().notNull(),
});
