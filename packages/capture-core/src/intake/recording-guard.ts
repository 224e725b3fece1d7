import { MAX_CAPTURE_BYTES } from '@sitecairn/contracts';
import type { CaptureEnd, InterruptReason } from '../captures/capture';
import type { Phone } from '../phone';
import type { Recording } from '../ports';
import { SECOND, sleep } from '../support/time';

const CHECK_INTERVAL_MS = SECOND;
/** More than any phone records between two checks and while it closes the file. */
const SIZE_MARGIN_BYTES = 256 * 1024 * 1024;

export interface GuardedRecording {
  /** The first reason stands. `null` is the user's own stop. */
  stop(reason: InterruptReason | null): void;
  readonly ended: Promise<CaptureEnd>;
}

/** Keeps a recording flushed, and stops it before it fills the phone or outgrows the size limit. */
export function guardRecording(
  { clock, diskSpace, files, reportError }: Phone,
  recording: Recording,
  path: string,
): GuardedRecording {
  const startedAt = clock.uptime();
  const over = new AbortController();
  let stopReason: InterruptReason | null | undefined;

  function stop(reason: InterruptReason | null): void {
    if (stopReason === undefined) stopReason = reason;
    recording.stop();
  }

  async function checkLimits(): Promise<void> {
    const [space, file] = await Promise.all([diskSpace.check(), files.stat(path)]);
    if (space.level === 'full') stop('disk_full');
    else if (file && file.sizeBytes > MAX_CAPTURE_BYTES - SIZE_MARGIN_BYTES) stop('size_limit');
    // The camera never flushes, and the system may hold its writes for half a minute.
    else if (file && !over.signal.aborted) await files.flush(path);
  }

  async function watchLimits(): Promise<void> {
    for (;;) {
      await sleep(clock, CHECK_INTERVAL_MS, over.signal);
      if (over.signal.aborted) return;
      await checkLimits().catch(reportError);
    }
  }
  void watchLimits();

  return {
    stop,
    ended: recording.ended.then(({ durationMs, stoppedBy }) => {
      over.abort();
      return {
        durationMs: durationMs ?? clock.uptime() - startedAt,
        // A stop that nobody asked for is an interruption, however normal the recorder calls it.
        interruptReason: stoppedBy ?? (stopReason === undefined ? 'system' : stopReason),
      };
    }),
  };
}
