import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';

/** Fakes of the libraries that render. Headless runs leave them out. */
export const fakeViewLibraries = {
  SafeAreaProvider: FakeSafeAreaProvider,
};
