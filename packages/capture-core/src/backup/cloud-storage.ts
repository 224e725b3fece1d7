import type { User } from '@sitecairn/contracts';
import type { AccountParts } from '../account/parts';
import { mapInBatches } from '../support/batches';
import { MINUTE, SECOND } from '../support/time';
import { coalesced } from '../support/turns';

const roomOf = (user: User): number => user.storageQuotaBytes - user.storageUsedBytes;

/** Keeps the storage figure current, and lets refused backups go again once there is room. */
export function followCloudStorage({ library, notices, profile, scope }: AccountParts): void {
  const refreshFigure = coalesced(async () => {
    await profile.refresh();
    // Space can be taken and given back between two figures, which then look alike.
    await resumeRefused();
    // A run of backups then costs one request a second, not one each.
    await scope.sleep(SECOND);
  });

  const resumeRefused = coalesced(async () => {
    if (library.summary.getState().byBackupState.storage_full === 0) return;
    let room = roomOf(profile.getState());
    const fitting = library.list().filter(({ backupState, sizeBytes }) => {
      const fits = backupState === 'storage_full' && sizeBytes <= room;
      if (fits) room -= sizeBytes;
      return fits;
    });
    await mapInBatches(fitting, ({ id }) =>
      library.apply(id, { type: 'backup_changed', backupState: 'none', from: 'storage_full' }),
    );
  });

  scope.own(
    library.summary.subscribe(({ byBackupState: now }, { byBackupState: before }) => {
      if (now.storage_full > before.storage_full) notices.post({ kind: 'storage_full' });
      else if (now.storage_full === 0 && before.storage_full > 0) notices.dismiss('storage_full');
      if (now.pending < before.pending || now.stored !== before.stored) scope.run(refreshFigure);
    }),
  );
  scope.own(
    profile.subscribe((user, before) => {
      if (roomOf(user) > roomOf(before)) scope.run(resumeRefused);
    }),
  );
  scope.run(async () => {
    while (!scope.signal.aborted) {
      scope.run(resumeRefused);
      await scope.sleep(MINUTE);
    }
  });
}
