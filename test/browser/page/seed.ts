import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type Capture, type SettingValues, TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import type { CaptureType, Project, SignInReply } from '@sitecairn/contracts';
import { appFiles } from '@sitecairn/dev/browser/files/volumes';
import { shoot } from '@sitecairn/dev/browser/media/lens';
import { ports } from '@sitecairn/dev/browser/phone/stand-ins';
import { wrap } from 'comlink';
import { recordsOf } from '../../../packages/capture-core/src/account/account-storage';
import { openCredentials } from '../../../packages/capture-core/src/account/credentials';
import * as paths from '../../../packages/capture-core/src/captures/paths';
import { newCapture } from '../../../packages/capture-core/src/captures/transition';
import { encodeStored } from '../../../packages/capture-core/src/support/stored-format';
import { localTime } from '../../../packages/capture-core/src/support/time';
import videoUrl from '../../samples/fragmented.mp4?url';
import audioUrl from '../../samples/tone.aac?url';
import type { FileToWrite, WriteFiles } from './seed-worker';
import SeedWorker from './seed-worker?worker';

/** `count` captures with these fields: photos in Temporary, unless it says otherwise. */
export interface Seed extends Partial<Capture> {
  count?: number;
  project?: Pick<Project, 'id' | 'name'>;
  /** How long ago the newest was taken, and the time between them. */
  ageMs?: number;
  everyMs?: number;
}

const PHOTO_VARIETY = 7;
const { clock, device, records, secrets, thumbnailer } = ports;

export async function seedSignIn({
  projects,
  activeProjectId = TEMPORARY_PROJECT_ID,
  ...signIn
}: SignInReply & { projects: Project[]; activeProjectId?: string }) {
  const settings: SettingValues = {
    activeProjectId,
    copyToPhotos: false,
    cloudBackup: false,
    wifiOnly: false,
    paused: false,
  };
  const own = recordsOf(signIn.user.id, records);
  await own.set('projects', encodeStored(projects));
  await own.set('settings', encodeStored(settings));
  await (await openCredentials(secrets)).update((saved) => ({ ...saved, signIn }));
}

const MEDIA = {
  photo: { mimeType: 'image/jpeg', durationMs: null, make: shoot },
  video: {
    mimeType: 'video/mp4',
    durationMs: 3000,
    make: async () => (await fetch(videoUrl)).blob(),
  },
  audio: {
    mimeType: 'audio/aac',
    durationMs: 3000,
    make: async () => (await fetch(audioUrl)).blob(),
  },
};

async function makeSample(type: CaptureType, path: string) {
  const { make, ...facts } = MEDIA[type];
  const media = await make();
  await appFiles.write(path, media);
  if (type !== 'audio') await thumbnailer.make(type, path, `${path}.jpg`);
  const thumbnail =
    type === 'audio' ? null : await (await appFiles.open(`${path}.jpg`)).arrayBuffer();
  return {
    media: await media.arrayBuffer(),
    thumbnail,
    facts: { ...facts, sizeBytes: media.size, sha256: await appFiles.sha256(path) },
  };
}

const samples: Record<string, ReturnType<typeof makeSample>> = {};
let seeded = 0;

async function makeCapture(userId: string, seed: Seed, index: number) {
  const { count, project, ageMs = 0, everyMs = 420_000, type = 'photo', ...fields } = seed;
  const name = `sample-${type}-${type === 'photo' ? seeded++ % PHOTO_VARIETY : 0}`;
  const { media, thumbnail, facts } = await (samples[name] ??= makeSample(type, name));
  const takenAt = clock.now() - ageMs - index * everyMs;
  const identity = {
    id: crypto.randomUUID(),
    capturedAt: localTime(takenAt, clock),
    ...facts,
    ...fields,
  };
  const fresh = newCapture(
    {
      ...identity,
      type,
      projectId: project?.id ?? TEMPORARY_PROJECT_ID,
      projectName: project?.name ?? '',
      localPath: paths.mediaPath(userId, identity),
      lat: 53.4239,
      lon: -3.0021,
      accuracyM: 4,
      deviceModel: device.model,
      osVersion: device.osVersion,
      source: 'phone',
      interruptReason: fields.interruptReason ?? null,
    },
    takenAt,
  );
  const capture = { ...fresh, hasThumbnail: Boolean(thumbnail), ...fields };

  const files: FileToWrite[] = [];
  if (capture.localFile === 'present') files.push([capture.localPath, media]);
  if (capture.hasThumbnail && thumbnail) files.push([paths.thumbnailPathOf(capture), thumbnail]);
  if (files.length > 0) {
    files.push([paths.recordPathOf(capture), new TextEncoder().encode(encodeStored({ capture }))]);
  }
  return { capture, files };
}

export async function seedLibrary(userId: string, seeds: Seed[]) {
  const made = await Promise.all(
    seeds.flatMap((seed) =>
      Array.from({ length: seed.count ?? 1 }, (_, index) => makeCapture(userId, seed, index)),
    ),
  );
  const worker = new SeedWorker();
  await wrap<WriteFiles>(worker)(made.flatMap(({ files }) => files));
  worker.terminate();

  const rows = made.map(({ capture }) => [
    `${paths.accountFolder(userId)}/capture/${capture.id}`,
    encodeStored(capture),
  ]);
  await createAsyncStorage('records').setMany(Object.fromEntries(rows));
  return made.map(({ capture }) => capture.id);
}
