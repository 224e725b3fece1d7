import type { CaptureRecord } from '@sitecairn/contracts';
import type { Release } from './device';
import type { SystemStop } from './media';

/**
 * Where the link leaves recordings, also while JavaScript is not running: `<captureId>.media`, and
 * then, whole or not at all, `<captureId>.json` with a `WatchManifest`. While that manifest exists,
 * the link drops further copies of the recording.
 */
export const WATCH_INBOX_FOLDER = 'watch-inbox';

/** What the watch says about a recording. The id is lower-case, and the time has its UTC offset. */
export interface WatchManifest extends Pick<
  CaptureRecord,
  'captureId' | 'sha256' | 'mimeType' | 'capturedAt' | 'deviceModel' | 'osVersion'
> {
  version: 1;
  durationMs?: number | null;
  interruptReason?: SystemStop | null;
}

export type WatchStatus =
  'unsupported' | 'not_paired' | 'app_missing' | 'disconnected' | 'connected';

export interface WatchLink {
  status(): Promise<WatchStatus>;
  /** Reports that the status has changed or a recording has arrived. */
  watch(onChange: () => void): Release;
  /** Lets the watch delete its copy, if that has this digest. */
  acknowledge(captureId: string, sha256: string): Promise<void>;
  /** Tells the watch that the recording arrived damaged. */
  requestAgain(captureId: string): Promise<void>;
}
