import { createFakeLibraries } from '../../../dev/phone/createFakeLibraries';
import { createFakePhone } from '../../../dev/phone/createFakePhone';
import { mockNativeModules } from '../../support/nativeModuleMocks';

test.each(['ios', 'android'])(
  'on %s, every function of a fake exists in the real library',
  platform => {
    mockNativeModules({ platform });
    const {
      deviceLibraries,
    } = require('../../../src/services/native/deviceLibraries');
    const phone = createFakePhone({ platform });
    const fakeLibraries = createFakeLibraries({
      phone,
      appProcess: phone.launchProcess(),
    });

    const missingFunctions = Object.entries(fakeLibraries).flatMap(
      ([libraryName, fake]) =>
        Object.keys(fake ?? {})
          .filter(name => typeof fake[name] === 'function')
          .filter(
            name => typeof deviceLibraries[libraryName]?.[name] !== 'function',
          )
          .map(name => `${libraryName}.${name}`),
    );

    expect(missingFunctions).toEqual([]);
  },
);
