import NativeLibraryFiles from '../../../specs/NativeLibraryFiles';

/** Where a path of the core's file store lies in this launch. */
export function inLibrary(path: string): string {
  return `${NativeLibraryFiles.getConstants().libraryRoot}/${path}`;
}
