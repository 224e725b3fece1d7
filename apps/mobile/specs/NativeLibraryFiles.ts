import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** What react-native-fs lacks. Paths are absolute, and a call on a missing file rejects. */
export interface Spec extends TurboModule {
  getConstants(): {
    /**
     * An absolute path with no trailing slash. The app makes the folder at launch, keeps it out of
     * system backups and leaves it writable while the phone is locked.
     */
    libraryRoot: string;
  };
  /** Base64 of the bytes from `start` up to `end`, or fewer where the file ends. Exact past 2 GiB. */
  readBase64(path: string, start: number, end: number): Promise<string>;
  /** Shortens the file and flushes it. It never lengthens one. */
  truncate(path: string, sizeBytes: number): Promise<void>;
  /** Flushes a file or a folder to storage, with each folder above it in the library. */
  flush(path: string): Promise<void>;
  /** In lower-case hexadecimal. However long it takes, it holds up no other call. */
  sha256(path: string): Promise<string>;
  /** The space that the app can really write to, with what iOS would purge for it. */
  getFreeBytes(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLibraryFiles');
