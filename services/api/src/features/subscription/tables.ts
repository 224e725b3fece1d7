import type { AppStore } from '@sitecairn/contracts';
import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../db/schema';

/** Purchases whose store can be asked again, to learn of a renewal or a refund. */
export const watchedPurchases = pgTable(
  'watched_purchases',
  {
    store: text().$type<AppStore>().notNull(),
    purchaseId: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    receipt: text().notNull(),
    paidUntil: timestamp({ withTimezone: true }).notNull(),
    dueAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('watched_purchases_by_owner').on(table.ownerId),
    index('watched_purchases_due').on(table.dueAt),
  ],
);
export type WatchedPurchase = typeof watchedPurchases.$inferSelect;

/** All that is left of a subscriber's erased account. */
export const formerAccounts = pgTable('former_accounts', { digest: text().primaryKey() });
