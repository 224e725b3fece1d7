import { createStore } from 'zustand';
import type { HostCommand, HostStatus } from '../protocol';
import { conditions, setClockOffset } from './world/conditions';
import { signal } from './world/signals';

const socket = import.meta.hot!;

const CONFIRMATIONS: Partial<Record<HostCommand, string>> = {
  passThirtyDays: '30 days have passed on the phone and the server, and the purge has run.',
  lapseSubscription: 'Any subscription has now lapsed.',
  nearlyFillStorage: 'Cloud storage has no room for another capture.',
};

/** What `npm run dev` last said; `null` while it cannot be reached. */
export const hostStatus = createStore<HostStatus | null>(() => null);

export function command(name: HostCommand): void {
  // Otherwise the app would send its receipt again, and be subscribed as before.
  if (name === 'lapseSubscription') conditions.setState({ purchase: null });
  socket.send('host:command', name);
}

socket.on('host:status', (status) => {
  hostStatus.setState(status, true);
  setClockOffset(status.clockOffsetMs);
});
socket.on('host:outcome', (outcome) => {
  const sentence = outcome.failure ?? CONFIRMATIONS[outcome.command];
  if (!sentence) return;
  signal('announce', sentence);
  signal('revisit');
});
socket.on('vite:ws:disconnect', () => hostStatus.setState(null, true));
socket.send('host:ask');
