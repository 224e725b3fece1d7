import type { InterruptReason } from './captures/capture';
import { createLive, type Live } from './support/live';

/** Something that happened by itself, and that the user should hear of. */
export type Notice =
  | { kind: 'interrupted'; captureId: string; reason: InterruptReason }
  /** A recording ended and left nothing to keep. */
  | { kind: 'recording_lost' }
  /** The file is on the phone but could not be entered in the library yet. The core keeps trying. */
  | { kind: 'save_delayed' }
  /** A file could not be recovered now. It stays on the phone, and the next launch tries again. */
  | { kind: 'recovery_incomplete' }
  /** The switch for copies to the photo library went back to off. */
  | { kind: 'photos_denied' }
  | { kind: 'photo_copy_failed' }
  /** Its undelivered captures, and new ones if it was active, are in the Temporary project. */
  | { kind: 'project_removed'; projectName: string }
  | { kind: 'storage_full' };

export interface Notices extends Live<Notice[]> {
  dismiss(kind: Notice['kind']): void;
}

export interface NoticeBoard extends Notices {
  /** Replaces an earlier notice of the same kind. */
  post(notice: Notice): void;
}

export function createNoticeBoard(): NoticeBoard {
  const { set, ...notices } = createLive<Notice[]>([]);
  const without = (kind: Notice['kind']): Notice[] =>
    notices.getState().filter((notice) => notice.kind !== kind);
  return {
    ...notices,
    post: (notice) => set([...without(notice.kind), notice]),
    dismiss: (kind) => set(without(kind)),
  };
}
