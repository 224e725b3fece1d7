import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * The phone's side of the watch link. Native code fills `watch-inbox`, under the library root,
 * whether or not JavaScript runs. An answer to a watch that is out of reach may be dropped without
 * an error: the watch sends an unacknowledged recording again.
 */
export interface Spec extends TurboModule {
  getStatus(): Promise<'unsupported' | 'not_paired' | 'app_missing' | 'disconnected' | 'connected'>;
  /** Lets the watch delete its copy, if that has this digest. */
  acknowledge(captureId: string, sha256: string): Promise<void>;
  /** Asks for another copy. Remove the manifest from the inbox first, or that copy is dropped. */
  requestAgain(captureId: string): Promise<void>;
  /** The status may have changed, or a recording has arrived. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWatchLink');
