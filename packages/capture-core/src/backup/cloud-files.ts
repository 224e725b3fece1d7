import { type CloudFileQuery, isRefusal } from '@sitecairn/api-client';
import type { CloudFile, CloudFilePage, CloudFolder, User } from '@sitecairn/contracts';
import type { AccountParts } from '../account/parts';
import type { SettingValues } from '../account/settings';

/** The account's backups, also those made from another phone. */
export interface CloudFiles {
  listFolders(): Promise<CloudFolder[]>;
  listFiles(query: CloudFileQuery): Promise<CloudFilePage>;
  /** With fresh addresses, as those in a listing expire. */
  getFile(captureId: string): Promise<CloudFile>;
  /** Neither a computer nor this phone is known to hold the file. */
  isLastCopy(file: CloudFile): boolean;
  /** The capture is then not backed up again, unless `backUpAgain` asks for it. */
  remove(captureId: string): Promise<void>;
  backUpAgain(captureId: string): Promise<void>;
}

/** `read_only`: nothing new is backed up, while earlier files are still there. */
export type CloudAccess = 'active' | 'read_only' | 'hidden';

export function cloudAccessOf(
  user: User,
  { cloudBackup }: Pick<SettingValues, 'cloudBackup'>,
): CloudAccess {
  if (user.subscriptionActive && cloudBackup) return 'active';
  return user.storageUsedBytes > 0 ? 'read_only' : 'hidden';
}

export function createCloudFiles({ api, library, profile, scope }: AccountParts): CloudFiles {
  return {
    listFolders: api.listCloudFolders,
    listFiles: api.listCloudFiles,
    getFile: api.getCloudFile,
    isLastCopy: ({ capture, delivered }) =>
      !delivered && library.get(capture.captureId)?.localFile !== 'present',
    async remove(captureId) {
      try {
        await api.deleteBackup(captureId, (await api.getCloudFile(captureId)).version);
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
      }
      scope.run(profile.refresh);
      if (library.get(captureId))
        await library.apply(captureId, { type: 'backup_changed', backupState: 'declined' });
    },
    async backUpAgain(captureId) {
      await library.apply(captureId, { type: 'backup_asked_again' });
    },
  };
}
