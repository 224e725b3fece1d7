import type { ApiClient } from '@sitecairn/api-client';
import type { User } from '@sitecairn/contracts';
import { type CloudFiles, createCloudFiles } from '../backup/cloud-files';
import { followCloudStorage } from '../backup/cloud-storage';
import { CoreError } from '../errors';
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
import { createLive, type Live } from '../support/live';
import { createScope } from '../support/scope';
import { SECOND } from '../support/time';
import { createWatchPrompt, type WatchPrompt } from '../watch/project-prompt';
import { createWatchInbox } from '../watch/inbox';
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
  /**
   * Runs `task` with all that was captured in the library, and takes nothing more in unless it
   * fails. Rejects with `unsaved_captures` while the phone holds a capture that is not listed yet.
   */
  freeze(task: () => Promise<void>): Promise<void>;
  /** Saves a running recording, and ends all background work. It deletes nothing. */
  close(): Promise<void>;
}

const LONGEST_HEAD_START_MS = SECOND;

/** Reading thousands of rows would otherwise compete with drawing the first screen. */
function letShutterGoFirst({ activity, clock }: Phone): Promise<void> {
  return new Promise((resolve) => {
    const cancel = clock.after(LONGEST_HEAD_START_MS, resolve);
    activity.whenIdle(() => {
      cancel();
      resolve();
    });
  });
}

export async function openAccount(phone: Phone, api: ApiClient, user: User): Promise<OpenAccount> {
  const records = recordsOf(user.id, phone.records);
  const scope = createScope(phone);
  const library = createLibrary({ files: phone.files, records }, phone.clock);
  const notices = createNoticeBoard();
  const frozen = createLive(false);
  const base: AccountBase = {
    ...phone,
    userId: user.id,
    records,
    api,
    scope,
    notices,
    library,
    frozen,
  };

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
  const watchInbox = createWatchInbox(parts);
  const watchPrompt = createWatchPrompt(parts);
  followRemovedProjects(parts);
  keepAccountFresh(parts);

  const recover = (): Promise<boolean> => recoverLibrary(parts, recovery, intake.hasStarted);

  async function launch(): Promise<void> {
    await letShutterGoFirst(phone);
    await scope.persist(() => library.load(scope.signal));
    outbox.start();
    await recover();
    followStatusFeed(parts, outbox);
    followCloudStorage(parts);
    scope.run(thumbnails.makeMissing);
    await watchInbox.follow();
  }

  const launched = scope.track(launch()).catch(phone.reportError);

  return {
    account: {
      profile,
      projects,
      settings,
      intake,
      library,
      actions: createLibraryActions(parts, thumbnails),
      transfers: outbox.status,
      recovery,
      notices,
      watchPrompt,
      cloud: createCloudFiles(parts),
      assistant: createAssistant(parts, launched),
      launched,
    },
    async freeze(task) {
      const { recording, savingCount } = intake.getState();
      if (recording || savingCount > 0 || !library.summary.getState().loaded)
        throw new CoreError('unsaved_captures');
      frozen.set(true);
      try {
        await launched;
        await watchInbox.drain();
        if (!(await recover())) throw new CoreError('unsaved_captures');
        await task();
      } catch (error) {
        frozen.set(false);
        throw error;
      }
    },
    async close() {
      await intake.endRecording();
      await scope.close();
    },
  };
}
