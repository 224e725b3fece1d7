import fc from 'fast-check';
import { expect, test } from 'vitest';
import { captureSchema, TEMPORARY_PROJECT_ID } from '../capture';
import { whyNotRefile } from '../rules';
import { type CaptureEvent, newCapture, transition } from '../transition';

const FACTS = {
  id: 'capture',
  type: 'photo',
  mimeType: 'image/jpeg',
  localPath: 'day/capture.jpg',
  capturedAt: '2027-03-14T09:35:12.000+01:00',
  lat: 1,
  lon: 2,
  accuracyM: 3,
  deviceModel: 'Phone',
  osVersion: 'OS 1',
  durationMs: null,
  interruptReason: null,
  sizeBytes: 100,
  sha256: 'a'.repeat(64),
} as const;

const NEXT_STATES = {
  held: ['held', 'queued', 'failed', 'delivered'],
  queued: ['queued', 'held', 'uploading', 'failed', 'staged', 'delivered'],
  uploading: ['uploading', 'queued', 'held', 'failed', 'staged', 'delivered'],
  failed: ['failed', 'queued', 'held', 'staged', 'delivered'],
  staged: ['staged', 'held', 'failed', 'delivered'],
  delivered: ['delivered'],
};

const anyEvent = fc.constantFrom<CaptureEvent>(
  ...(
    [
      'relaunched',
      'project_confirmed',
      'attempt_started',
      'suspended',
      'retry_due',
      'retried',
      'local_deleted',
    ] as const
  ).map((type) => ({ type })),
  ...['a', 'b', TEMPORARY_PROJECT_ID].map(
    (projectId) => ({ type: 'refiled', to: { projectId, projectName: '' } }) as const,
  ),
  ...(['network', 'integrity', 'refused'] as const).map(
    (error) => ({ type: 'attempt_failed', error }) as const,
  ),
  { type: 'progressed', uploadedBytes: 50 },
  { type: 'project_removed', projectId: 'a' },
  { type: 'staged', projectId: 'a', expiresAt: null },
  { type: 'relay_lost', error: 'expired' },
  { type: 'delivered', projectId: 'a', deliveredAt: null },
  { type: 'backup_stored', backupKey: 'key' },
);

test('no order of events alters the facts of a capture or breaks a rule of filing', () => {
  const start = fc.record({
    projectId: fc.constantFrom('a', TEMPORARY_PROJECT_ID),
    source: fc.constantFrom('phone', 'watch'),
  });
  fc.assert(
    fc.property(start, fc.array(anyEvent, { minLength: 20, maxLength: 40 }), (origin, events) => {
      events.reduce(
        (before, event) => {
          const after = transition(before, event, 0);
          expect(captureSchema.parse(after)).toMatchObject(FACTS);
          expect(NEXT_STATES[before.state]).toContain(after.state);
          expect(after.history.at(-1)?.state).toBe(after.state);
          if (after.state === 'held')
            expect([after.projectId, whyNotRefile(after)]).toEqual([TEMPORARY_PROJECT_ID, null]);
          else if (after.projectId === TEMPORARY_PROJECT_ID)
            expect(after.lastError).toBe('local_deleted');
          if (event.type === 'refiled' && before.uploadAttempts > 0) expect(after).toBe(before);
          if (after.localFile !== before.localFile)
            expect(before.state === 'delivered' || before.backupState === 'stored').toBe(true);
          if (after.nextAttemptAt) expect(after.state).toBe('failed');
          return after;
        },
        newCapture({ ...FACTS, ...origin, projectName: '' }, 0),
      );
    }),
    { seed: 20270108, numRuns: 200 },
  );
});

test('a month of failures keeps the start and the end of a history', () => {
  let capture = newCapture({ ...FACTS, projectId: 'a', projectName: 'A', source: 'phone' }, 0);
  const hour: CaptureEvent[] = [
    { type: 'attempt_started' },
    { type: 'attempt_failed', error: 'network' },
    { type: 'retry_due' },
  ];
  for (let now = 1; now <= 720; now += 1)
    capture = hour.reduce((current, event) => transition(current, event, now), capture);

  expect(capture.history).toHaveLength(50);
  expect([capture.history[0].at, capture.history[49].at].map(Date.parse)).toEqual([0, 720]);
});
