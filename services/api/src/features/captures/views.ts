import type { CaptureRecord, CaptureStatus } from '@sitecairn/contracts';
import type { Capture } from '../../db/schema';

/** Stands for a device that the server has forgotten and was not told again. */
const UNKNOWN = 'Unknown';

export function recordView(capture: Capture): CaptureRecord {
  return {
    captureId: capture.captureId,
    projectId: capture.projectId,
    sizeBytes: capture.sizeBytes,
    sha256: capture.sha256,
    type: capture.type,
    mimeType: capture.mimeType,
    capturedAt: capture.capturedAt,
    lat: capture.lat,
    lon: capture.lon,
    accuracyM: capture.accuracyM,
    deviceModel: capture.deviceModel ?? UNKNOWN,
    osVersion: capture.osVersion ?? UNKNOWN,
    source: capture.source,
    durationMs: capture.durationMs,
    interrupted: capture.interrupted,
    interruptReason: capture.interruptReason,
  };
}

export function statusView(capture: Capture): CaptureStatus {
  const { delivery, backup } = capture;
  return {
    id: capture.captureId,
    projectId: capture.projectId,
    // The wire has no word for "not asked for"; `uploading` is the one that promises nothing.
    state: delivery === 'none' ? 'uploading' : delivery,
    lastError: delivery === 'failed' ? capture.lastError : null,
    expiresAt: delivery === 'staged' ? (capture.expiresAt?.toISOString() ?? null) : null,
    deliveredAt: capture.deliveredAt?.toISOString() ?? null,
    backupKey: backup === 'stored' ? capture.contentId : null,
    backupReserved: backup === 'pending',
    backupDeleted: backup === 'deleted',
  };
}
