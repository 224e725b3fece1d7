import type { ApiClient } from '@sitecairn/api-client';
import type { Library } from '../library/library';
import type { NoticeBoard } from '../notices';
import type { Phone } from '../phone';
import type { Live } from '../support/live';
import type { Scope } from '../support/scope';
import type { ProfileKeeper } from './profile';
import type { ProjectDirectory } from './projects';
import type { SettingsStore } from './settings';

/** What an open account's services share. `records` holds this account's rows alone. */
export interface AccountBase extends Phone {
  userId: string;
  api: ApiClient;
  scope: Scope;
  notices: NoticeBoard;
  library: Library;
  /** True while the account is being deleted. No capture is taken in then. */
  frozen: Live<boolean>;
}

export interface AccountParts extends AccountBase {
  profile: ProfileKeeper;
  projects: ProjectDirectory;
  settings: SettingsStore;
}
