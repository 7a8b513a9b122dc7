import { defineStates } from '../support/defineStates';
import { BACKFILLED_ENERGY, waitForBackfill } from '../support/liveSteps';

async function confirmStop(
  { pressControl, waitForText },
  buttonName = 'Stop charging',
) {
  await waitForText(BACKFILLED_ENERGY);
  await pressControl(buttonName);
  await pressControl('Stop now');
}

async function playSimulation({ pressControl, advanceClock }, durationMs) {
  await pressControl('Try without an adapter');
  await pressControl('10×', 'radio');
  await advanceClock(durationMs);
}

const initialStates = defineStates({}, [
  {
    name: 'live-not-connected',
    scenario: 'outOfRange',
    expectedText: 'Adapter not connected',
  },
  {
    name: 'live-bluetooth-off',
    scenario: 'pairedWithBluetoothOff',
    expectedText: 'Bluetooth is off',
  },
  {
    name: 'live-permission-revoked',
    scenario: 'bluetoothRevoked',
    expectedText: 'Bluetooth isn’t allowed',
  },
  {
    name: 'live-pin-changed',
    scenario: 'pinChangedElsewhere',
    expectedText: 'Enter the PIN again',
  },
  {
    name: 'live-unsupported',
    scenario: 'pairedAdapterCounterfeited',
    expectedText: 'Unsupported adapter',
  },
  {
    name: 'live-with-gap',
    scenario: 'chargingAfterGap',
    expectedText: BACKFILLED_ENERGY,
  },
  { name: 'live-idle', scenario: 'paired', expectedText: 'Ready to charge' },
  {
    name: 'live-ready-to-start',
    scenario: 'readyToStart',
    expectedText: 'Ready to start',
  },
  {
    name: 'live-payment',
    scenario: 'awaitingPayment',
    expectedText: 'Pay at the charger',
  },
  {
    name: 'live-cable-check',
    scenario: 'cableCheck',
    expectedText: 'Checking the cable',
  },
  {
    name: 'live-precharge',
    scenario: 'precharge',
    expectedText: 'Almost there',
  },
]);

const statesAfterCharging = defineStates(
  { scenario: 'chargingAfterPrompt', open: waitForBackfill },
  [
    {
      name: 'live-reconnecting',
      act: ({ callControl }) => callControl('setInRange', false),
      expectedText: 'Stop · Not connected',
    },
    {
      name: 'live-bluetooth-off-while-charging',
      act: ({ callControl }) => callControl('setBluetoothState', 'PoweredOff'),
      expectedText: 'Your car may still be charging',
    },
    {
      name: 'live-ended',
      act: ({ callControl }) =>
        callControl('endSession', { endReason: 'user' }),
      expectedText: 'Stopped by you',
    },
    {
      name: 'live-ended-by-charger',
      act: ({ callControl }) =>
        callControl('endSession', { endReason: 'charger' }),
      expectedText: 'Ended by the charger',
    },
    {
      name: 'live-fault',
      act: ({ callControl }) =>
        callControl('endSession', {
          endReason: 'fault',
          faultCode: 'overTemperature',
        }),
      expectedText: 'Too hot to continue',
    },
  ],
);

export const states = [
  ...initialStates,
  ...statesAfterCharging,
  {
    name: 'live-fault-before-charging',
    scenario: 'cableCheck',
    async reach({ callControl, waitForText }) {
      await waitForText('Checking the cable');
      await callControl('endSession', {
        endReason: 'fault',
        faultCode: 'insulation',
      });
      await waitForText('The cable check failed');
    },
  },
  {
    name: 'live-reconnecting-before-charging',
    scenario: 'cableCheck',
    async reach({ callControl, waitForText }) {
      await waitForText('Checking the cable');
      await callControl('setInRange', false);
      await waitForText('Connection lost');
    },
  },
  {
    name: 'live-last-session',
    scenario: 'chargingAfterPrompt',
    async reach({ callControl, waitForText }) {
      await waitForText(BACKFILLED_ENERGY);
      await callControl('endSession', { endReason: 'user' });
      await waitForText('Stopped by you');
      await callControl('setInRange', false);
      await waitForText('Last session');
    },
  },
  {
    name: 'live-charging',
    scenario: 'charging',
    async reach({ advanceClock, waitForText }) {
      await waitForText(BACKFILLED_ENERGY);
      await advanceClock(11_000);
      await waitForText('sets the speed');
    },
  },
  {
    name: 'live-stop-dialog',
    scenario: 'charging',
    async reach({ pressControl, waitForText }) {
      await waitForText(BACKFILLED_ENERGY);
      await pressControl('Stop charging');
      await waitForText('Stop charging?');
    },
  },
  {
    name: 'live-stopping',
    scenario: 'charging',
    async reach(preview) {
      await preview.callControl('releaseHold', 'stopping');
      await confirmStop(preview);
      await preview.waitForText(/^Stopping$/);
    },
  },
  {
    name: 'live-stop-unconfirmed',
    scenario: 'stopIgnored',
    async reach(preview) {
      await confirmStop(preview);
      await preview.advanceClock(15_000);
      await preview.waitForText('Couldn’t confirm the stop.');
    },
  },
  {
    name: 'live-stop-not-connected',
    scenario: 'charging',
    async reach(preview) {
      await preview.waitForText(BACKFILLED_ENERGY);
      await preview.callControl('setInRange', false);
      await confirmStop(preview, 'Stop · Not connected');
      await preview.waitForText('Stop wasn’t sent');
    },
  },
  {
    name: 'live-simulation',
    scenario: 'firstLaunch',
    async reach(preview) {
      await playSimulation(preview, 30_000);
      await preview.waitForText('sets the speed');
    },
  },
  {
    name: 'live-simulation-ended',
    scenario: 'firstLaunch',
    async reach(preview) {
      await playSimulation(preview, 73_000);
      await preview.waitForText('Run again');
    },
  },
];
