import type { PhotoLibrary } from '@sitecairn/capture-core';
import { nameOf } from '../files/opfs';
import { appFiles, photoLibraryFiles } from '../files/volumes';
import { conditions } from '../world/conditions';
import { askFor } from '../world/permissions';
import { signal } from '../world/signals';

export const photoLibrary: PhotoLibrary = {
  requestAccess: async () => askFor('photos') === 'granted',
  async add(_type, path) {
    if (conditions.getState().photos !== 'granted')
      throw new Error('The photo library is not allowed.');
    await photoLibraryFiles.write(`${Date.now()}-${nameOf(path)}`, await appFiles.open(path));
    signal('photoAdded');
  },
};

/** The address of each photo and video, newest first. */
export async function listPhotoLibrary(): Promise<string[]> {
  return (await photoLibraryFiles.list('')).sort().reverse().map(photoLibraryFiles.uriOf);
}
