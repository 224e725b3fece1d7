import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { useApp } from './useApp';

const TICK_MS = 250;

/** While this is true nothing may lead away from the camera, as that would end the video. */
export function useIsFilming(): boolean {
  return useStore(useApp().account.intake, ({ recording }) => recording?.type === 'video');
}

/** The running recording's length, as a timer shows it. */
export function useElapsed(): string {
  const { account, core, format } = useApp();
  const startedAt = useStore(account.intake, ({ recording }) => recording?.startedAt ?? null);
  const ticking = useIsFocused() && startedAt !== null;
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    if (!ticking) return undefined;
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [ticking]);

  return format.duration(startedAt === null ? 0 : core.clock.uptime() - startedAt);
}
