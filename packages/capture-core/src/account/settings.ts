import * as z from 'zod';
import { type Filing, TEMPORARY_FILING, TEMPORARY_PROJECT_ID } from '../captures/capture';
import { CoreError } from '../errors';
import type { Live } from '../support/live';
import { openStoredValue, recordSlot } from '../support/stored-value';
import type { AccountParts } from './parts';

const settingsSchema = z.object({
  activeProjectId: z.string(),
  copyToPhotos: z.boolean(),
  cloudBackup: z.boolean(),
  wifiOnly: z.boolean(),
  paused: z.boolean(),
});
export type SettingValues = z.infer<typeof settingsSchema>;

const DEFAULTS: SettingValues = {
  activeProjectId: TEMPORARY_PROJECT_ID,
  copyToPhotos: false,
  cloudBackup: false,
  wifiOnly: false,
  paused: false,
};

export interface Settings extends Live<SettingValues> {
  setActiveProject(projectId: string): Promise<void>;
  /** Stays off, with a notice, when the user denies access. */
  setCopyToPhotos(on: boolean): Promise<void>;
  /** Rejects with `subscription_required`, and stays off, without a subscription. */
  setCloudBackup(on: boolean): Promise<void>;
  setWifiOnly(on: boolean): Promise<void>;
  setPaused(paused: boolean): Promise<void>;
}

export interface SettingsStore extends Settings {
  /** Where a capture that starts now is filed. */
  activeFiling(): Filing;
  /** Turns the copies to the photo library off, with a notice. */
  notePhotosDenied(): Promise<void>;
}

export async function openSettings(parts: Omit<AccountParts, 'settings'>): Promise<SettingsStore> {
  const { filingLog, notices, photoLibrary, profile, projects, records, scope, userId } = parts;
  const { update, ...values } = await openStoredValue(
    recordSlot(records, 'settings'),
    settingsSchema,
    DEFAULTS,
  );
  const change = (changes: Partial<SettingValues>): Promise<void> =>
    update((current) => ({ ...current, ...changes }));

  function activeFiling(): Filing {
    const { activeProjectId } = values.getState();
    const listed = projects.getState()?.some(({ id }) => id === activeProjectId);
    return listed ? projects.filingFor(activeProjectId) : TEMPORARY_FILING;
  }

  async function setActiveProject(activeProjectId: string): Promise<void> {
    const filing = projects.filingFor(activeProjectId);
    await change({ activeProjectId });
    await filingLog.note(userId, filing);
  }

  async function notePhotosDenied(): Promise<void> {
    await change({ copyToPhotos: false });
    notices.post({ kind: 'photos_denied' });
  }

  // Tells the watch's log whose phone this is now, and drops a project that is no longer listed.
  scope.run(() => setActiveProject(activeFiling().projectId));
  // The clock may have been set back while the app was away.
  scope.own(
    parts.foreground.subscribe(() => scope.run(() => filingLog.note(userId, activeFiling()))),
  );

  return {
    ...values,
    activeFiling,
    setActiveProject,
    notePhotosDenied,
    async setCopyToPhotos(copyToPhotos) {
      if (copyToPhotos && !(await photoLibrary.requestAccess())) return notePhotosDenied();
      await change({ copyToPhotos });
      if (copyToPhotos) notices.dismiss('photos_denied');
    },
    async setCloudBackup(cloudBackup) {
      if (cloudBackup && !profile.getState().subscriptionActive)
        throw new CoreError('subscription_required');
      await change({ cloudBackup });
    },
    setWifiOnly: (wifiOnly) => change({ wifiOnly }),
    setPaused: (paused) => change({ paused }),
  };
}
