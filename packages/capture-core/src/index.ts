export { type Core, createCore } from './core';
export * from './ports';

export type { Account } from './account/account';
export type { Session } from './account/session';
export type { SettingValues } from './account/settings';
export { type CloudAccess, cloudAccessOf } from './backup/cloud-files';
export {
  type BackupState,
  type Capture,
  type CaptureError,
  type Filing,
  type HistoryEntry,
  type InterruptReason,
  TEMPORARY_PROJECT_ID,
  wireRecordOf,
} from './captures/capture';
export * from './captures/rules';
export { type FailureCode, failureCodeOf } from './errors';
export type { SpaceStatus } from './intake/disk-space';
export type { IntakeStatus, RecordingType, RunningRecording } from './intake/intake';
export type { RefileResult, Verdict } from './library/actions';
export type { DayGroup, ProjectGroup } from './library/shelves';
export type { LibrarySummary } from './library/summary';
export type { Notice } from './notices';
export type { TransferObstacle, TransferStatus } from './outbox/outbox';
export type { RecoveryEntry } from './recovery/report';
export type { Live } from './support/live';
export type { WatchPromptStatus } from './watch/project-prompt';
