import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Permission to use location while the app is in use; an approximate one counts as granted. The
 * geolocation library cannot read it on iOS without asking the user.
 */
export interface Spec extends TurboModule {
  check(): Promise<'granted' | 'denied' | 'unasked'>;
  /** Shows the system's question where the system still allows it, and waits for the answer. */
  request(): Promise<'granted' | 'denied' | 'unasked'>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLocationPermission');
