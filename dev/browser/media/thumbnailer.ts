import type { Thumbnailer } from '@sitecairn/capture-core';
import { appFiles } from '../files/volumes';

const LONG_SIDE = 320;

async function firstFrameOf(file: File): Promise<ImageBitmap> {
  const src = URL.createObjectURL(file);
  const video = Object.assign(document.createElement('video'), { src, muted: true });
  try {
    await new Promise((resolve, reject) => {
      // Only the end of a seek promises that a frame is decoded.
      video.onloadedmetadata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(video.error?.message));
    });
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(src);
  }
}

export const thumbnailer: Thumbnailer = {
  async make(type, source, target) {
    const file = await appFiles.open(source);
    const picture = await (type === 'video' ? firstFrameOf(file) : createImageBitmap(file));
    const scale = LONG_SIDE / Math.max(picture.width, picture.height);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: picture.width * scale,
      height: picture.height * scale,
    });
    const surface = canvas.getContext('2d')!;
    surface.imageSmoothingQuality = 'high';
    surface.drawImage(picture, 0, 0, canvas.width, canvas.height);
    picture.close();
    // Chromium encodes a blob only in idle time, so thumbnails would fall far behind on a busy page.
    const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.75));
    await appFiles.write(target, await jpeg.blob());
  },
};
