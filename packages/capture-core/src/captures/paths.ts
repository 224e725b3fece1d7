import { dayOf, extensionFor } from '@sitecairn/contracts';
import type { CaptureOrigin } from './capture';

// <account>/<day>/<id>.<ending>, with <id>.record and <id>.thumb.jpg beside it.

export const RECORD_ENDING = 'record';
export const THUMBNAIL_ENDING = 'thumb.jpg';

type Located = Pick<CaptureOrigin, 'localPath'>;

export function accountFolder(userId: string): string {
  return `accounts/${userId}`;
}

export function mediaPath(
  userId: string,
  { id, capturedAt, mimeType }: Pick<CaptureOrigin, 'id' | 'capturedAt' | 'mimeType'>,
): string {
  return `${accountFolder(userId)}/${dayOf(capturedAt)}/${id}.${extensionFor(mimeType)}`;
}

export function folderOf({ localPath }: Located): string {
  return localPath.slice(0, localPath.lastIndexOf('/'));
}

export function recordPathOf({ localPath }: Located): string {
  return localPath.replace(/[^.]+$/, RECORD_ENDING);
}

export function thumbnailPathOf({ localPath }: Located): string {
  return localPath.replace(/[^.]+$/, THUMBNAIL_ENDING);
}
