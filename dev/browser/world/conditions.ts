import type { Release } from '@sitecairn/capture-core';
import type { PermissionName, PermissionStatus, StorePurchase } from '@sitecairn/mobile';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PageSetup } from '../../protocol';

declare global {
  interface Window {
    pageSetup: PageSetup;
  }
}

export type Permission = PermissionName | 'photos';

/** All that surrounds the app. It outlives a force-quit, and every tab sees the same. */
export interface Conditions extends Record<Permission, PermissionStatus> {
  airplaneMode: boolean;
  wifi: boolean;
  slowLink: boolean;
  flakyLink: boolean;
  gps: 'good' | 'weak' | 'none';
  storeAvailable: boolean;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  purchase: StorePurchase | null;
  /** The account whose purchase waits for approval. */
  pendingBuyerId: string | null;
  watchConnected: boolean;
  clockOffsetMs: number;
}

const STORAGE_KEY = 'conditions';

const FAIR_CONDITIONS: Conditions = {
  camera: 'granted',
  microphone: 'granted',
  location: 'granted',
  photos: 'granted',
  airplaneMode: false,
  wifi: true,
  slowLink: false,
  flakyLink: false,
  gps: 'good',
  storeAvailable: true,
  purchaseOutcome: 'purchased',
  purchase: null,
  pendingBuyerId: null,
  watchConnected: true,
  clockOffsetMs: 0,
};

export const conditions = createStore(persist(() => FAIR_CONDITIONS, { name: STORAGE_KEY }));

/** Every write stores the whole state, so a needless one could undo another tab's change. */
export function setClockOffset(clockOffsetMs: number): void {
  if (clockOffsetMs !== conditions.getState().clockOffsetMs) conditions.setState({ clockOffsetMs });
}

setClockOffset(window.pageSetup.clockOffsetMs);

addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void conditions.persist.rehydrate();
});

export function watchConditions(names: (keyof Conditions)[], onChange: () => void): Release {
  return conditions.subscribe((now, before) => {
    if (names.some((name) => now[name] !== before[name])) onChange();
  });
}
