import { openFileStore } from './file-store';

export const [appFiles, photoLibraryFiles, watchFiles] = await Promise.all([
  openFileStore('app'),
  openFileStore('photo-library'),
  openFileStore('watch'),
]);
