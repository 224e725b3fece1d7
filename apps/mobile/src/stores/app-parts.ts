import type { Account, Core } from '@sitecairn/capture-core';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createContext } from 'react';
import { createI18n } from '../i18n';
import { createFormat, type Format } from '../i18n/format';
import type { Services } from '../services';
import { createDialogStore, type DialogStore } from './dialog-store';
import { createPermissionStore, type PermissionStore } from './permission-store';
import { createPurchaseStore, type PurchaseStore } from './purchase-store';
import { createQueryClient } from './query-client';
import { createSelectionStore, type SelectionStore } from './selection-store';
import { createToastStore, type ToastStore } from './toast-store';

/** What lasts as long as the app, whoever is signed in. */
export interface Shell {
  core: Core;
  services: Services;
  i18n: I18n;
  format: Format;
  queries: QueryClient;
  toasts: ToastStore;
  permissions: PermissionStore;
}

/** What the screens of a signed-in user work with. */
export interface AppParts extends Shell {
  account: Account;
  dialogs: DialogStore;
  selection: SelectionStore;
  purchases: PurchaseStore;
  /** Its change redraws every screen, so that no "Today" or expiry warning goes stale. */
  localHour: string;
}

export const AppContext = createContext<AppParts | null>(null);

export function createShell(core: Core, services: Services): Shell {
  const i18n = createI18n(services.languages);
  const toasts = createToastStore();
  return {
    core,
    services,
    i18n,
    toasts,
    format: createFormat(i18n.t, core.clock, services.uses24HourClock),
    queries: createQueryClient(i18n.t, toasts, services.reportError),
    permissions: createPermissionStore(services.permissions, services.reportError),
  };
}

export function createAppParts(shell: Shell, account: Account): Omit<AppParts, 'localHour'> {
  return {
    ...shell,
    account,
    dialogs: createDialogStore(),
    selection: createSelectionStore(),
    purchases: createPurchaseStore(shell.services.billing, account.profile, shell.core),
  };
}
