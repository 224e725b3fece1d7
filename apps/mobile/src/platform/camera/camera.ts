import type { Camera, Release } from '@sitecairn/capture-core';
import { Platform } from 'react-native';
import {
  type CameraPhotoOutput,
  type CameraPreviewOutput,
  type CameraVideoOutput,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services';
import { inLibrary } from '../storage/library-path';
import { type CameraRig, createCameraRig } from './camera-rig';
import { startVideoTake, type VideoTake } from './video-take';

interface ViewSetup extends Omit<ViewfinderProps, 'active' | 'torch' | 'zoom'> {
  preview: CameraPreviewOutput;
}

/** One camera, seen by the core as a port and steered by the viewfinder. */
export interface PhoneCamera extends Pick<CameraRig, 'adjust'> {
  port: Camera;
  open(setup: ViewSetup): Release;
}

function createPhotoOutput(): CameraPhotoOutput {
  return VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    // On iOS the default is HEIC, which many office computers cannot open.
    containerFormat: 'jpeg',
    quality: 0.9,
    qualityPrioritization: 'balanced',
  });
}

function createVideoOutput(withSound: boolean): CameraVideoOutput {
  return VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    enableAudio: withSound,
    // Only so does iOS write fragments, which keep a killed video playable. Android always writes MP4.
    fileType: 'mov',
    enablePersistentRecorder: false,
  });
}

export function createCamera(): PhoneCamera {
  const rig = createCameraRig();
  const photosUnderWay = new Set<Promise<void>>();
  let photoOutput: CameraPhotoOutput | undefined;
  let videoOutput: CameraVideoOutput | undefined;
  let lastTake: Promise<VideoTake | undefined> | undefined;

  async function savePhoto(file: string): Promise<void> {
    if (!photoOutput || !rig.isFeeding(photoOutput)) {
      throw new Error('The camera is not open for photos.');
    }
    photoOutput.outputOrientation = rig.orientation();
    const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
    // Android has few buffers, and takes no more photos while they are held.
    await photo.saveToFileAsync(file).finally(() => photo.dispose());
  }

  async function finishCaptures(): Promise<void> {
    const take = await lastTake;
    take?.interrupt();
    await take?.ended;
    while (photosUnderWay.size > 0) await Promise.allSettled([...photosUnderWay]);
  }

  return {
    adjust: rig.adjust,
    open({ mode, withSound, ...setup }) {
      videoOutput = mode === 'video' ? createVideoOutput(withSound) : undefined;
      const output = videoOutput ?? (photoOutput ??= createPhotoOutput());
      return rig.open({ ...setup, output, beforeClose: finishCaptures });
    },
    port: {
      photoMimeType: 'image/jpeg',
      takePhoto(path) {
        const saved = savePhoto(inLibrary(path)).finally(() => photosUnderWay.delete(saved));
        photosUnderWay.add(saved);
        return saved;
      },
      video: {
        mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
        async start(path) {
          if (!videoOutput || !rig.isFeeding(videoOutput)) {
            throw new Error('The camera is not open for video.');
          }
          videoOutput.outputOrientation = rig.orientation();
          const started = startVideoTake(videoOutput, inLibrary(path), rig.interruption);
          lastTake = started.catch(() => undefined);
          return started;
        },
      },
    },
  };
}
