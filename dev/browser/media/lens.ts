import type { Release } from '@sitecairn/capture-core';
import type { ViewfinderProps } from '@sitecairn/mobile';
import { createStore } from 'zustand';
import { borrowDevice } from './devices';
import { paintSite } from './site-painting';

const FRAME_MS = 1000 / 15;
const PHOTO_SIZE = [1200, 1600] as const;
/** Stepping by the golden ratio never returns to a spot, and never lands near the last one. */
const STEP = 0.618;

type Surface = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

interface LensSettings extends Pick<
  ViewfinderProps,
  'active' | 'facing' | 'torch' | 'zoom' | 'withSound'
> {
  /** Where it points across the painted site, in whole sweeps. */
  bearing: number;
}

export const lens = createStore<LensSettings>(() => ({
  active: false,
  facing: 'back',
  torch: false,
  zoom: 1,
  withSound: true,
  bearing: 0.58,
}));

let site: ImageBitmap | undefined;
let webcam: HTMLVideoElement | null = null;

/** Fills the surface with as much of the picture as fits. `pan` runs from 0 to 1 on each axis. */
function drawCrop(
  surface: Surface,
  picture: CanvasImageSource,
  size: [number, number],
  zoom: number,
  pan: [number, number],
): void {
  const { width, height } = surface.canvas;
  const scale = Math.max(width / size[0], height / size[1]) * zoom;
  const [drawnWidth, drawnHeight] = [size[0] * scale, size[1] * scale];
  surface.drawImage(
    picture,
    (width - drawnWidth) * pan[0],
    (height - drawnHeight) * pan[1],
    drawnWidth,
    drawnHeight,
  );
}

function drawView(surface: Surface): void {
  const { bearing, facing, torch, zoom } = lens.getState();
  if (webcam?.videoWidth) {
    drawCrop(surface, webcam, [webcam.videoWidth, webcam.videoHeight], zoom, [0.5, 0.5]);
  } else {
    site ??= paintSite();
    const seconds = Date.now() / 1000;
    const turned = (bearing + (facing === 'front' ? 0.5 : 0)) % 1;
    // The sway of a hand.
    drawCrop(surface, site, [site.width, site.height], zoom * 1.06, [
      0.01 + turned * 0.98 + Math.sin(seconds * 0.7) * 0.004,
      0.5 + (Math.sin(seconds * 0.9) * 0.06) / zoom ** 4,
    ]);
  }
  if (torch) {
    surface.fillStyle = '#FFF6DD30';
    surface.fillRect(0, 0, surface.canvas.width, surface.canvas.height);
  }
}

/** Switches the camera on: the computer's own if it is allowed, and the painted site until then. */
export function openLens(facing: LensSettings['facing']): Release {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  const giveBack = borrowDevice({ video: { facingMode, height: 1080 } }, (srcObject) => {
    webcam = Object.assign(document.createElement('video'), {
      srcObject,
      muted: true,
      playsInline: true,
    });
    // This rejects only if the camera is given back before its first frame.
    webcam.play().catch(() => {});
  });
  lens.setState({ active: true, facing });
  return () => {
    giveBack();
    webcam = null;
    lens.setState({ active: false });
  };
}

/** Keeps drawing what the lens sees. Unless it is filmed, the painting is redrawn only on a change. */
export function project(canvas: HTMLCanvasElement, filmed = false): Release {
  const surface = Object.assign(canvas, { width: 720, height: 960 }).getContext('2d', {
    alpha: false,
  })!;
  const draw = (): void => drawView(surface);
  const unwatch = lens.subscribe(draw);
  const timer = setInterval(() => (filmed || webcam) && draw(), FRAME_MS);
  draw();
  return () => {
    unwatch();
    clearInterval(timer);
  };
}

/** Takes a JPEG, then turns to another part of the site. */
export function shoot(): Promise<Blob> {
  const canvas = new OffscreenCanvas(...PHOTO_SIZE);
  drawView(canvas.getContext('2d', { alpha: false })!);
  lens.setState(({ bearing }) => ({ bearing: bearing + STEP }));
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
