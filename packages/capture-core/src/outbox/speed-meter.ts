import type { Clock, Release } from '../ports';
import { SECOND } from '../support/time';

const SAMPLE_INTERVAL_MS = SECOND;
const SAMPLES_AVERAGED = 5;

/** Reports acknowledged bytes a second, averaged over the last few seconds, and 0 once released. */
export function measureSpeed(
  clock: Clock,
  totalBytes: () => number,
  report: (bytesPerSecond: number) => void,
): Release {
  const samples: { at: number; bytes: number }[] = [];
  let cancel: Release;

  function sample(): void {
    const latest = { at: clock.uptime(), bytes: totalBytes() };
    const oldest = samples[0];
    if (oldest && latest.at > oldest.at)
      report(Math.round(((latest.bytes - oldest.bytes) * SECOND) / (latest.at - oldest.at)));
    if (samples.push(latest) > SAMPLES_AVERAGED) samples.shift();
    cancel = clock.after(SAMPLE_INTERVAL_MS, sample);
  }
  sample();

  return () => {
    cancel();
    report(0);
  };
}
