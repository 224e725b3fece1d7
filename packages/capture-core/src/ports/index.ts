import type { ConnectionOptions } from '@sitecairn/api-client';
import type { AppActivity, Clock, DeviceFacts, Locator, Network } from './device';
import type { Camera, PhotoLibrary, Recorder, Thumbnailer } from './media';
import type { FileStore, RecordStore, SecureStore } from './storage';
import type { WatchLink } from './watch-link';

export * from './device';
export * from './media';
export * from './storage';
export * from './watch-link';

/** All that the core needs from its host. */
export interface Ports {
  server: Pick<ConnectionOptions, 'baseUrl' | 'http'>;
  files: FileStore;
  records: RecordStore;
  secrets: SecureStore;
  clock: Clock;
  network: Network;
  activity: AppActivity;
  locator: Locator;
  device: DeviceFacts;
  camera: Camera;
  microphone: Recorder;
  thumbnailer: Thumbnailer;
  photoLibrary: PhotoLibrary;
  watchLink: WatchLink;
  /** Takes errors of background work that nobody expected. A bad connection is not one. */
  reportError(error: unknown): void;
}
