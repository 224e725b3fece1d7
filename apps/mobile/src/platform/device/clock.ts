import type { Clock } from '@sitecairn/capture-core';
import BackgroundTimer from 'react-native-background-timer';
import NativeTimeZone from '../../../specs/NativeTimeZone';
import { reportError } from '../errors';

// React Native has this steady clock, and its types leave it out.
declare const performance: { now(): number };

/**
 * The library cannot cancel a native timer, and on iOS each one holds a background task until it
 * fires. So all waits share one chain of short timers, which ends soon after the last wait does.
 */
const LONGEST_NATIVE_WAIT_MS = 5000;

interface Wait {
  dueAt: number;
  run(): void;
}

export function createClock(): Clock {
  const uptime = (): number => performance.now();
  const waits = new Set<Wait>();
  let alarm: { id: number; at: number } | null = null;

  function wakeBy(dueAt: number): void {
    const now = uptime();
    const at = Math.min(dueAt, now + LONGEST_NATIVE_WAIT_MS);
    if (alarm && alarm.at <= at) return;
    if (alarm) BackgroundTimer.clearTimeout(alarm.id);
    alarm = { at, id: BackgroundTimer.setTimeout(wake, Math.max(0, Math.ceil(at - now))) };
  }

  function wake(): void {
    alarm = null;
    const now = uptime();
    for (const wait of [...waits].sort((one, other) => one.dueAt - other.dueAt)) {
      if (wait.dueAt > now) return wakeBy(wait.dueAt);
      try {
        if (waits.delete(wait)) wait.run();
      } catch (error) {
        reportError(error);
      }
    }
  }

  return {
    now: () => Date.now(),
    uptime,
    // `Date` in Hermes keeps the zone that the app was launched in.
    utcOffsetMinutes: () => NativeTimeZone.getUtcOffsetMinutes(),
    after(delayMs, run) {
      const wait = { dueAt: uptime() + delayMs, run };
      waits.add(wait);
      wakeBy(wait.dueAt);
      return () => void waits.delete(wait);
    },
  };
}
