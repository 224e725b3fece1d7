import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `Date` in Hermes keeps the time zone that the app was launched in. */
export interface Spec extends TurboModule {
  /** Minutes ahead of UTC, here and now. */
  getUtcOffsetMinutes(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZone');
