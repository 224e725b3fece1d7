import { type CameraController, getAllCameraDevices } from 'react-native-vision-camera';
import { clamp } from '../../clamp';
import type { CameraAbilities, ViewfinderProps } from '../../services';
import { reportError } from '../errors';

/** iPhones offer over 100 times, all of it digital. */
const MAX_USEFUL_ZOOM = 10;
/** Android rejects a change that a newer one has overtaken, or that found the camera closing. */
const OVERTAKEN = /OperationCanceledException/;

export type LensSettings = Pick<ViewfinderProps, 'torch' | 'zoom'>;

export function abilitiesOf({ device, minZoom, maxZoom }: CameraController): CameraAbilities {
  const positions = getAllCameraDevices().map(({ position }) => position);
  return {
    hasTorch: device.hasTorch,
    canFlip: positions.includes('back') && positions.includes('front'),
    minZoom,
    maxZoom: Math.min(maxZoom, MAX_USEFUL_ZOOM),
  };
}

export function adjustLens(controller: CameraController, { torch, zoom }: LensSettings): void {
  const onFailure = (error: unknown): void => {
    if (!OVERTAKEN.test(String(error))) reportError(error);
  };
  const { device, minZoom, maxZoom } = controller;
  controller.setZoom(clamp(zoom, minZoom, maxZoom)).catch(onFailure);
  // Android refuses even to switch off a torch that is not there.
  if (device.hasTorch) controller.setTorchMode(torch ? 'on' : 'off').catch(onFailure);
}
