import { type Scanner, viewOf } from './scanned-file';

const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;

/** Recognises only a whole photo, since no part of a cut one can be given up. */
export const scanJpeg: Scanner = async ({ sizeBytes, read }) => {
  const markerAt = async (offset: number): Promise<number> =>
    viewOf(await read(offset, offset + 2)).getUint16(0);
  const whole =
    sizeBytes > 4 &&
    (await markerAt(0)) === START_OF_IMAGE &&
    (await markerAt(sizeBytes - 2)) === END_OF_IMAGE;
  return whole ? { sizeBytes, durationMs: null } : null;
};
