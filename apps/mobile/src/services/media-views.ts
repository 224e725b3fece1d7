import type { Ref } from 'react';

export interface CameraAbilities {
  hasTorch: boolean;
  canFlip: boolean;
  /** Zoom factors, where 1 is the main lens. */
  minZoom: number;
  maxZoom: number;
}

/** The live picture of the core's camera port. It fills its parent and draws no controls. */
export interface ViewfinderProps {
  mode: 'photo' | 'video';
  /** False releases the camera, which interrupts a running video. */
  active: boolean;
  facing: 'back' | 'front';
  torch: boolean;
  zoom: number;
  /** False records silent video, for when the microphone is denied. */
  withSound: boolean;
  /** The camera can capture. Called again after each change of `mode`, `facing` or `active`. */
  onReady(abilities: CameraAbilities): void;
  onError(error: unknown): void;
}

export interface PlayerHandle {
  seek(positionMs: number): void;
}

/** Plays a local or remote file. Video fills its parent, audio draws nothing; neither has controls. */
export interface PlayerProps {
  ref?: Ref<PlayerHandle>;
  uri: string;
  type: 'video' | 'audio';
  playing: boolean;
  /** `null` when the file does not say how long it is. */
  onLoad(durationMs: number | null): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(error: unknown): void;
}
