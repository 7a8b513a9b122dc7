import { CONNECTION_MESSAGES } from '../../components/pairing/connectionMessages';

/** MessageState props for each pairing step in which no scan runs. */
export const SCAN_MESSAGES = {
  ...CONNECTION_MESSAGES,
  permissionRequest: {
    icon: 'bluetooth',
    title: 'Allow Bluetooth',
    message:
      'Voltspan uses Bluetooth to find your adapter, show the charge and stop it. Your phone will ask next.',
  },
  permissionRefused: CONNECTION_MESSAGES.bluetoothUnauthorized,
  bluetoothUnsupported: {
    icon: 'bluetooth-off',
    tone: 'error',
    title: 'This phone can’t connect',
    message:
      'The adapter needs Bluetooth Low Energy, which this phone doesn’t have.',
  },
  noneFound: {
    icon: 'magnify',
    title: 'No adapter found',
    message:
      'Check that it’s plugged in, close to you and not connected to another phone.',
  },
  locationServicesOff: {
    icon: 'map-marker-off-outline',
    tone: 'warning',
    title: 'Turn on Location',
    message:
      'This phone only finds Bluetooth devices while Location is on. Turn it on in Quick Settings and try again.',
  },
  scanFailed: {
    icon: 'alert-outline',
    tone: 'warning',
    title: 'Couldn’t search',
    message:
      'Your phone limits how often apps can search. Wait half a minute and try again.',
  },
};

export const ANDROID_PERMISSION_HINT =
  'Android calls this permission “Nearby devices”, or “Location” on Android 11 and older.';
