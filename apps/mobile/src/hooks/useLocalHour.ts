import type { Core } from '@sitecairn/capture-core';
import moment from 'moment';
import { useCallback, useSyncExternalStore } from 'react';

const CHECK_MS = 30_000;

/** The date, hour and UTC offset where the phone is. An app can stay open for days, and across borders. */
export function useLocalHour({ clock, foreground }: Core): string {
  const subscribe = useCallback(
    (check: () => void) => {
      // Not the core's timer, which would keep the phone awake in the background.
      const timer = setInterval(check, CHECK_MS);
      const release = foreground.subscribe(check);
      return () => {
        clearInterval(timer);
        release();
      };
    },
    [foreground],
  );
  return useSyncExternalStore(subscribe, () =>
    moment(clock.now()).utcOffset(clock.utcOffsetMinutes()).format('YYYY-MM-DD HH Z'),
  );
}
