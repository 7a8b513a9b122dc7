import { defineStates } from '../support/defineStates';

const openPairing = ({ pressControl }) => pressControl('Connect adapter');

async function selectAdapter(preview) {
  await openPairing(preview);
  await preview.pressControl(/^Voltspan 4F2A/);
}

const enterPin = ({ page }, pin) => page.getByLabel('Adapter PIN').fill(pin);

const scanStates = defineStates(
  { scenario: 'readyToPair', open: openPairing },
  [
    {
      name: 'pairing-permission-request',
      scenario: 'firstLaunch',
      expectedText: 'Allow Bluetooth',
    },
    {
      name: 'pairing-permission-denied',
      scenario: 'bluetoothDenied',
      expectedText: 'Open settings',
    },
    {
      name: 'pairing-permission-refused-android',
      scenario: 'firstLaunch',
      platform: 'android',
      control: ['setPermissionAnswer', 'bluetooth', 'requestable'],
      act: ({ pressControl }) => pressControl('Continue'),
      expectedText: 'Ask me again',
    },
    {
      name: 'pairing-bluetooth-off',
      control: ['setBluetoothState', 'PoweredOff'],
      expectedText: 'Bluetooth is off',
    },
    {
      name: 'pairing-scanning',
      control: ['setInRange', false],
      expectedText: 'Looking for your adapter',
    },
    { name: 'pairing-found', scenario: 'twoAdapters', expectedText: 'Weak' },
    {
      name: 'pairing-none-found',
      control: ['setInRange', false],
      async act({ advanceClock, waitForText }) {
        await waitForText('Looking for your adapter');
        await advanceClock(20_000);
      },
      expectedText: 'No adapter found',
    },
    {
      name: 'pairing-scan-failed',
      platform: 'android',
      control: ['setFault', 'scanFailure'],
      expectedText: 'Couldn’t search',
    },
    {
      name: 'pairing-location-off',
      platform: 'android',
      control: ['setFault', 'locationServicesOff'],
      expectedText: 'Turn on Location',
    },
  ],
);

const connectionStates = defineStates(
  { scenario: 'readyToPair', open: selectAdapter },
  [
    {
      name: 'pairing-connecting',
      control: ['setFault', 'connectionTimeout'],
      expectedText: 'Connecting…',
    },
    {
      name: 'pairing-connection-failed',
      control: ['setFault', 'connectionFailure'],
      expectedText: 'Couldn’t connect',
    },
    {
      name: 'pairing-unsupported',
      scenario: 'counterfeitAdapter',
      expectedText: 'Choose another adapter',
    },
    {
      name: 'pairing-unsupported-in-list',
      scenario: 'counterfeitAdapter',
      control: ['setSecondAdapterInRange', true],
      act: ({ pressControl }) => pressControl('Choose another adapter'),
      expectedText: 'Still searching…',
    },
    { name: 'pairing-pin-empty', expectedText: 'Enter the adapter PIN' },
    {
      name: 'pairing-pin-wrong',
      control: ['setPinFailureCount', 1],
      async act(preview) {
        await enterPin(preview, '000000');
        await preview.waitForText('3 tries left');
        await enterPin(preview, '12');
      },
      expectedText: '3 tries left',
    },
    {
      name: 'pairing-pin-locked',
      control: ['setPinFailureCount', 5],
      expectedText: 'PIN entry is locked',
    },
    {
      name: 'pairing-pin-not-stored',
      control: ['setDiskFull', true],
      async act(preview) {
        const { pin } = await preview.callControl('getAdapterState');
        await enterPin(preview, pin);
      },
      expectedText: 'couldn’t save the pairing',
    },
    {
      name: 'pairing-pin-changed-elsewhere',
      scenario: 'pinChangedElsewhere',
      async open({ pressControl }) {
        await pressControl('Adapter', 'tab');
        await pressControl('Enter PIN');
      },
      expectedText: 'Enter the PIN again',
    },
  ],
);

export const states = [...scanStates, ...connectionStates];
