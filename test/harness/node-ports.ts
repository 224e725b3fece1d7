import { randomBytes } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { Agent } from 'node:http';
import { join } from 'node:path';
import type {
  LocationFix,
  NetworkStatus,
  Ports,
  Recorder,
  RecordingEnd,
  SystemStop,
} from '@sitecairn/capture-core';
import { createDiskFiles, createDiskRecords, createDiskSecrets } from './disk-stores';
import { createNodeClock } from './node-clock';

const UPLOAD_SLOTS = 16;
// Each open request listens to its upload's abort signal, which Node takes for a leak past ten.
setMaxListeners(4 * UPLOAD_SLOTS);

export const sample = (
  name: 'photo.jpg' | 'tone.aac' | 'fragmented.mp4' | 'fragmented.mov' | 'plain.m4a',
) => readFileSync(new URL(`../samples/${name}`, import.meta.url));

/** Something that the test changes and the core watches. */
function signal<T>(value: T) {
  const listeners = new Set<(value: T) => void>();
  return {
    set(next: T) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener: (value: T) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

/** A recorder that writes what the test feeds it. */
function createFedRecorder(root: string, mimeType: string) {
  let take: { file: string; end(how: RecordingEnd): void };
  const recorder: Recorder = {
    mimeType,
    async start(path) {
      const ended = new Promise<RecordingEnd>((end) => (take = { file: join(root, path), end }));
      const { end } = take;
      return { ended, stop: () => end({ durationMs: null, stoppedBy: null }) };
    },
  };
  return {
    ...recorder,
    file: () => take.file,
    feed: (bytes: Uint8Array) => appendFile(take.file, bytes),
    interrupt: (stoppedBy: SystemStop | null) => take.end({ durationMs: null, stoppedBy }),
  };
}

export interface HardwareOptions {
  /** Holds `library`, `index` and `keychain`. */
  home: string;
  baseUrl: string;
  clockSpeed?: number;
}

export type Hardware = ReturnType<typeof createHardware>;

/** A phone's ports in Node, and the handles that a test moves them by. */
export function createHardware({ home, baseUrl, clockSpeed }: HardwareOptions) {
  const root = join(home, 'library');
  const httpAgent = new Agent({ keepAlive: true });
  const handles = {
    root,
    clock: createNodeClock(clockSpeed),
    network: signal<NetworkStatus>({ online: true, wifi: true }),
    foreground: signal(true),
    fix: signal<LocationFix | null>(null),
    watchNews: signal(null),
    video: createFedRecorder(root, 'video/mp4'),
    microphone: createFedRecorder(root, 'audio/aac'),
    /** The next photos' contents. With none waiting, each is a small, unique JPEG. */
    film: [] as Uint8Array[],
    photoLibrary: { allowed: true, paths: [] as string[] },
    watchHeard: [] as { captureId: string; acknowledged: string | null }[],
    awakeHolds: new Set<object>(),
    errors: [] as unknown[],
    disconnect: () => httpAgent.destroy(),
  };
  const jpeg = sample('photo.jpg');
  const uniqueJpeg = () =>
    Buffer.concat([jpeg.subarray(0, -2), randomBytes(16), jpeg.subarray(-2)]);

  const ports: Ports = {
    server: { baseUrl, http: { httpAgent, proxy: false } },
    files: createDiskFiles(root),
    records: createDiskRecords(join(home, 'index')),
    secrets: createDiskSecrets(join(home, 'keychain')),
    clock: handles.clock,
    network: { uploadSlots: UPLOAD_SLOTS, watch: handles.network.watch },
    activity: {
      watchForeground: handles.foreground.watch,
      whenIdle: (run) => run(),
      keepAwake() {
        const hold = {};
        handles.awakeHolds.add(hold);
        return () => void handles.awakeHolds.delete(hold);
      },
    },
    locator: { watch: (onFix) => handles.fix.watch((fix) => fix && onFix(fix)) },
    device: { model: 'Headless phone', osVersion: `Node ${process.versions.node}` },
    camera: {
      photoMimeType: 'image/jpeg',
      takePhoto: (path) => writeFile(join(root, path), handles.film.shift() ?? uniqueJpeg()),
      video: handles.video,
    },
    microphone: handles.microphone,
    thumbnailer: { make: (_type, _source, target) => writeFile(join(root, target), jpeg) },
    photoLibrary: {
      requestAccess: async () => handles.photoLibrary.allowed,
      add: async (_type, path) => void handles.photoLibrary.paths.push(path),
    },
    watchLink: {
      status: async () => 'connected',
      watch: handles.watchNews.watch,
      acknowledge: async (captureId, acknowledged) =>
        void handles.watchHeard.push({ captureId, acknowledged }),
      requestAgain: async (captureId) =>
        void handles.watchHeard.push({ captureId, acknowledged: null }),
    },
    reportError: (error) => void handles.errors.push(error),
  };
  return { ...handles, ports };
}
