export type VisualType = 'photo' | 'video';

/** The camera behind the viewfinder. It writes to paths of the file store, in folders that exist. */
export interface Camera {
  readonly photoMimeType: string;
  /** Resolves once the whole photo is at `path`. Calls may overlap, and each gives its own photo. */
  takePhoto(path: string): Promise<void>;
  readonly video: Recorder;
}

export interface Recorder {
  readonly mimeType: string;
  /**
   * Resolves once recording has begun. Bytes go straight to `path` as they come, so a kill loses
   * only the last moments. `onLevel` takes the loudness, from 0 to 1, where the recorder knows it.
   */
  start(path: string, onLevel: (level: number) => void): Promise<Recording>;
}

export interface Recording {
  /** Asks for the end. It may be called more than once. */
  stop(): void;
  /** Resolves once the file is closed, whoever ended the recording. It never rejects. */
  readonly ended: Promise<RecordingEnd>;
}

export type SystemStop = 'call' | 'backgrounded' | 'disk_full' | 'system';

export interface RecordingEnd {
  durationMs: number | null;
  /** `null` only when `stop` ended it. */
  stoppedBy: SystemStop | null;
}

export interface Thumbnailer {
  /** Writes an upright JPEG of about 320 pixels and under 64 KiB, replacing any file at `target`. */
  make(type: VisualType, source: string, target: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Whether the app may add to the library. Asks the user if they were never asked. */
  requestAccess(): Promise<boolean>;
  add(type: VisualType, path: string): Promise<void>;
}
