import type { ApiClient } from '@sitecairn/api-client';
import type { User } from '@sitecairn/contracts';
import { type CloudFiles, createCloudFiles } from '../backup/cloud-files';
import { followCloudStorage } from '../backup/cloud-storage';
import { createIntake, type Intake } from '../intake/intake';
import { createThumbnails } from '../intake/thumbnails';
import { createLibraryActions, type LibraryActions } from '../library/actions';
import { createLibrary, type LibraryView } from '../library/library';
import { createNoticeBoard, type Notices } from '../notices';
import { createOutbox, type TransferStatus } from '../outbox/outbox';
import { followStatusFeed } from '../outbox/status-feed';
import type { Phone } from '../phone';
import { recoverLibrary } from '../recovery/recovery';
import { openRecoveryLog, type RecoveryReport } from '../recovery/report';
import type { Live } from '../support/live';
import { createScope } from '../support/scope';
import { createWatchPrompt, type WatchPrompt } from '../watch/project-prompt';
import { followWatchInbox } from '../watch/inbox';
import { recordsOf } from './account-storage';
import { type Assistant, createAssistant } from './assistant';
import { keepAccountFresh } from './keep-fresh';
import type { AccountBase, AccountParts } from './parts';
import { openProfile, type Profile } from './profile';
import { openProjects, type Projects } from './projects';
import { followRemovedProjects } from './removed-projects';
import { openSettings, type Settings } from './settings';

/** Everything that belongs to the signed-in user on this phone. */
export interface Account {
  readonly profile: Profile;
  readonly projects: Projects;
  readonly settings: Settings;
  readonly intake: Intake;
  readonly library: LibraryView;
  readonly actions: LibraryActions;
  readonly transfers: Live<TransferStatus>;
  readonly recovery: RecoveryReport;
  readonly notices: Notices;
  readonly watchPrompt: WatchPrompt;
  readonly cloud: CloudFiles;
  readonly assistant: Assistant;
  /** Resolves once the library is read and recovered. Capturing does not wait for it. */
  readonly launched: Promise<void>;
}

export interface OpenAccount {
  account: Account;
  /** Saves a running recording, and waits until all that was captured is in the library. */
  settle(): Promise<void>;
  /** Saves a running recording, and ends all background work. It deletes nothing. */
  close(): Promise<void>;
}

export async function openAccount(phone: Phone, api: ApiClient, user: User): Promise<OpenAccount> {
  const records = recordsOf(user.id, phone.records);
  const scope = createScope(phone);
  const library = createLibrary({ files: phone.files, records }, phone.clock);
  const notices = createNoticeBoard();
  const base: AccountBase = { ...phone, userId: user.id, records, api, scope, notices, library };

  const [profile, projects, recovery] = await Promise.all([
    openProfile(base, user),
    openProjects(base),
    openRecoveryLog(records),
  ]);
  const settings = await openSettings({ ...base, profile, projects });
  const parts: AccountParts = { ...base, profile, projects, settings };

  const thumbnails = createThumbnails(parts);
  const intake = createIntake(parts, thumbnails);
  const outbox = createOutbox(parts);
  const watchPrompt = createWatchPrompt(parts);
  followRemovedProjects(parts);
  keepAccountFresh(parts);

  async function launch(): Promise<void> {
    await scope.persist(() => library.load(scope.signal));
    outbox.start();
    await scope.persist(() => recoverLibrary(parts, recovery, intake.hasStarted));
    followStatusFeed(parts, outbox);
    followCloudStorage(parts);
    scope.run(thumbnails.makeMissing);
    await followWatchInbox(parts);
  }

  const launched = scope.track(launch()).catch(phone.reportError);

  return {
    account: {
      profile,
      projects,
      settings,
      intake,
      library,
      actions: createLibraryActions(parts),
      transfers: outbox.status,
      recovery,
      notices,
      watchPrompt,
      cloud: createCloudFiles(parts),
      assistant: createAssistant(parts),
      launched,
    },
    async settle() {
      await intake.endRecording();
      await Promise.all([intake.whenSaved(), launched]);
    },
    async close() {
      await intake.endRecording();
      await scope.close();
    },
  };
}
