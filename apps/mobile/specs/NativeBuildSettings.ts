import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** What was fixed when the app was built. */
export interface Spec extends TurboModule {
  getConstants(): {
    /** The API's address. In a release build it is always https. */
    serverUrl: string;
    subscriptionProductId: string;
  };
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
