import * as library from 'react-native-ble-plx';
import * as bleConstants from '../../../src/services/adapter/bleConstants';

test.each(Object.entries(bleConstants))(
  '%s has the values of react-native-ble-plx',
  (name, values) => {
    expect(library[name]).toMatchObject(values);
  },
);
