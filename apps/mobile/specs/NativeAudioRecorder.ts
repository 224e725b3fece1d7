import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type RecordingEnded = {
  /** The path that `start` was given. */
  path: string;
  durationMs: number;
  /** `requested` only when `stop` ended it. */
  reason: 'requested' | 'call' | 'disk_full' | 'system';
};

/** Records one ADTS AAC file at a time, also in the background, and flushes it every second. */
export interface Spec extends TurboModule {
  /**
   * `path` is absolute, in a folder that exists. Resolves once recording has begun. Rejects during
   * another recording or a call, without the microphone permission, and from the background.
   */
  start(path: string): Promise<void>;
  /** Ends the recording at `path`, if it still runs. */
  stop(path: string): void;
  /** Ends the running recording, with the reason `call`, if the user is in one. */
  stopIfInCall(): void;
  /** iOS only. Sets the audio session up for playing, unless a recording is using it. */
  readonly prepareForPlayback?: () => void;
  /** The loudness in dBFS, from -160 to 0, about ten times a second. */
  readonly onLevel: CodegenTypes.EventEmitter<number>;
  /** Once for each `start` that resolves, after the file is closed and flushed. */
  readonly onEnded: CodegenTypes.EventEmitter<RecordingEnded>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioRecorder');
