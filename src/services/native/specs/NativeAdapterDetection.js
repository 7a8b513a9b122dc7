// @flow
// The annotations are the input of React Native's code generator.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Registers a scan for `deviceAddress` that outlives the app process. */
  startDetection(deviceAddress: string): void;

  stopDetection(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('AdapterDetection');
