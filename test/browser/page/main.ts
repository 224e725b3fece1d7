import type { Core } from '@sitecairn/capture-core';
import { appFiles } from '@sitecairn/dev/browser/files/volumes';
import { addLargeVideo } from '@sitecairn/dev/browser/media/large-video';
import { listPhotoLibrary } from '@sitecairn/dev/browser/media/photo-library';
import { BlankViewfinder } from '@sitecairn/dev/browser/media/Viewfinder';
import { launchPhone } from '@sitecairn/dev/browser/phone/launch';
import { ports, services } from '@sitecairn/dev/browser/phone/stand-ins';
import '@sitecairn/dev/browser/theme';
import { pendingRecordings } from '@sitecairn/dev/browser/watch/watch';
import { conditions } from '@sitecairn/dev/browser/world/conditions';
import { signal } from '@sitecairn/dev/browser/world/signals';
import { runFileStoreCase, runRecordStoreCase } from './conformance';
import { fastMicrophone, recordFaster } from './fast-microphone';
import { decodeSound, observed, recordedMs, recordOnWatch } from './recordings';
import { seedLibrary, seedSignIn } from './seed';

declare global {
  interface Window {
    standIns: StandIns;
  }
}

const options = new URLSearchParams(location.search);
let core: Core;

function account() {
  const session = core.session.getState();
  if (session.status !== 'signed_in') throw new Error(`The app is ${session.status}.`);
  return session.account;
}

async function launch() {
  core = await launchPhone(
    {
      microphone: observed(options.has('fast-microphone') ? fastMicrophone : ports.microphone),
      camera: { ...ports.camera, video: observed(ports.camera.video) },
    },
    options.has('blank-viewfinder') ? { Viewfinder: BlankViewfinder } : {},
  );
  if (core.session.getState().status === 'signed_in') await account().launched;
}

const launched = options.has('closed') ? undefined : launch();

const standIns = {
  core: () => core,
  launched: () => launched,
  account,
  appFiles,
  ports,
  services,
  conditions,
  signal,
  addLargeVideo,
  listPhotoLibrary,
  pendingRecordings,
  recordOnWatch,
  recordedMs,
  recordFaster,
  decodeSound,
  seedSignIn,
  seedLibrary,
  runFileStoreCase,
  runRecordStoreCase,
};

export type StandIns = typeof standIns;

window.standIns = standIns;
