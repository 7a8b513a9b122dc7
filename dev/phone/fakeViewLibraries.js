import { fakeMaps } from '../map/fakeMaps';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';

/** Fakes of the libraries that render. Headless runs leave them out. */
export const fakeViewLibraries = {
  Maps: fakeMaps,
  SafeAreaProvider: FakeSafeAreaProvider,
};
