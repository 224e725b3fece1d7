import type { Ports } from '@sitecairn/capture-core';
import type { Services } from '@sitecairn/mobile';
import { version } from '@sitecairn/mobile/package.json';
import { createRecordStore, createSecureStore } from '../files/record-store';
import { appFiles } from '../files/volumes';
import { camera, microphone } from '../media/camera';
import { withLargeVideos } from '../media/large-video';
import { photoLibrary } from '../media/photo-library';
import { Player } from '../media/Player';
import { thumbnailer } from '../media/thumbnailer';
import { Viewfinder } from '../media/Viewfinder';
import { watchLink } from '../watch/watch-link';
import { clock } from '../world/clock';
import { conditions } from '../world/conditions';
import { askFor } from '../world/permissions';
import { BROWSER_VERSION } from '../world/system';
import { activity, cover } from './activity';
import { billing } from './billing';
import { locator } from './locator';
import { isOnline, network, radioAdapter } from './radio';

/** Shows in the console as an uncaught error, and so fails a browser test. */
const reportError = (error: unknown): void => window.reportError(error);

export const ports: Ports = {
  server: { baseUrl: window.pageSetup.serverUrl, http: { adapter: radioAdapter } },
  files: appFiles,
  records: createRecordStore('records'),
  secrets: createSecureStore(),
  clock,
  network,
  activity,
  locator,
  device: { model: 'Browser phone', osVersion: BROWSER_VERSION },
  camera: { ...camera, video: withLargeVideos(camera.video) },
  microphone,
  thumbnailer,
  photoLibrary,
  watchLink,
  reportError,
};

export const services: Services = {
  Viewfinder,
  Player,
  billing,
  permissions: {
    check: async (name) => conditions.getState()[name],
    request: async (name) => askFor(name),
    openSettings: async () => cover.setState('settings'),
  },
  /** The share sheet has one destination: the browser's downloads. */
  async share({ uri, name }) {
    if (!isOnline() && new URL(uri).origin !== location.origin)
      throw new Error('There is no connection.');
    const reply = await fetch(uri);
    if (!reply.ok) throw new Error(`The file could not be read (${reply.status}).`);
    const href = URL.createObjectURL(await reply.blob());
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return true;
  },
  // A browser may refuse the clipboard, which a phone never does.
  copyText: (text) => void navigator.clipboard.writeText(text).catch(console.warn),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  languages: [...navigator.languages],
  uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
    .hour12,
  appVersion: version,
  reportError,
};
