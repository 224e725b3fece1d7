import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { PlayerProps, ViewfinderProps } from './media-views';
import type { Permissions } from './permissions';

export type * from './billing';
export type * from './media-views';
export type * from './permissions';

export interface SharedFile {
  /** A file of the library, or a signed address that is downloaded first. */
  uri: string;
  mimeType: string;
  /** The name that the recipient sees, with its ending. */
  name: string;
}

/** What the screens need from their host, beyond the core. */
export interface Services {
  Viewfinder: ComponentType<ViewfinderProps>;
  Player: ComponentType<PlayerProps>;
  permissions: Permissions;
  billing: Billing;
  /** Opens the share sheet. False when the user closed it without sharing. */
  share(file: SharedFile): Promise<boolean>;
  copyText(text: string): void;
  openUrl(url: string): Promise<void>;
  /** The user's languages as BCP 47 tags, the preferred one first. */
  languages: string[];
  uses24HourClock: boolean;
  appVersion: string;
  reportError(error: unknown): void;
}
