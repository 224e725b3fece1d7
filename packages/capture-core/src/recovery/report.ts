import * as z from 'zod';
import { type Capture, type CaptureOrigin, captureOriginSchema } from '../captures/capture';
import type { RecordStore } from '../ports';
import { createLive, type Live } from '../support/live';
import { openStoredValue, recordSlot } from '../support/stored-value';

const recoveryEntrySchema = z.object({
  captureId: z.string(),
  outcome: z.enum(['recovered', 'partial', 'lost']),
  recoveredDurationMs: z.number().nullable(),
  seen: z.boolean(),
  // A lost capture has no row to take these from.
  ...captureOriginSchema.pick({ type: true, capturedAt: true, projectId: true, projectName: true })
    .shape,
});
export type RecoveryEntry = z.infer<typeof recoveryEntrySchema>;

/** The entries that the user has not seen yet. It is empty after a clean launch. */
export interface RecoveryReport extends Live<RecoveryEntry[]> {
  dismiss(): Promise<void>;
}

export interface RecoveryLog extends RecoveryReport {
  /** `capture` is `null` for one that is lost. Noting a capture again replaces its entry. */
  note(origin: CaptureOrigin, capture: Capture | null): Promise<void>;
  publish(): void;
}

export async function openRecoveryLog(records: RecordStore): Promise<RecoveryLog> {
  const entries = await openStoredValue(
    recordSlot(records, 'recovery'),
    z.array(recoveryEntrySchema),
    [],
  );
  const { set, ...unseen } = createLive<RecoveryEntry[]>([]);

  return {
    ...unseen,
    note: ({ id, type, capturedAt, projectId, projectName }, capture) =>
      entries.update((earlier) => [
        ...earlier.filter(({ captureId, seen }) => captureId !== id && !seen),
        {
          captureId: id,
          outcome: capture ? (capture.interrupted ? 'partial' : 'recovered') : 'lost',
          recoveredDurationMs: capture?.durationMs ?? null,
          seen: false,
          type,
          capturedAt,
          projectId,
          projectName,
        },
      ]),
    publish: () => set(entries.getState().filter(({ seen }) => !seen)),
    async dismiss() {
      // It closes first, so that a failed write cannot keep the user from the camera.
      set([]);
      await entries.update((all) => all.map((entry) => ({ ...entry, seen: true })));
    },
  };
}
