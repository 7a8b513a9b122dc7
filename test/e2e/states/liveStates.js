// Shown once the log has filled in the 18 minutes of the `charging` scenario.
const BACKFILLED_ENERGY = /^\d\d\.\d kWh$/;

/** A state that `scenario` opens on. */
function defineInitialState(name, scenario, expectedText) {
  return {
    name,
    scenario,
    reach: ({ waitForText }) => waitForText(expectedText),
  };
}

/** A state that follows one control call during a charge. */
function defineStateAfterCharging(name, controlCall, expectedText) {
  return {
    name,
    scenario: 'chargingAfterPrompt',
    async reach({ callControl, waitForText }) {
      await waitForText(BACKFILLED_ENERGY);
      await callControl(...controlCall);
      await waitForText(expectedText);
    },
  };
}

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

export const states = [
  defineInitialState(
    'live-not-connected',
    'outOfRange',
    'Adapter not connected',
  ),
  defineInitialState(
    'live-bluetooth-off',
    'pairedWithBluetoothOff',
    'Bluetooth is off',
  ),
  defineInitialState(
    'live-permission-revoked',
    'bluetoothRevoked',
    'Allow Bluetooth access',
  ),
  defineInitialState(
    'live-pin-changed',
    'pinChangedElsewhere',
    'Enter the PIN again',
  ),
  defineInitialState(
    'live-unsupported',
    'pairedAdapterCounterfeited',
    'Unsupported adapter',
  ),
  defineInitialState('live-with-gap', 'chargingAfterGap', BACKFILLED_ENERGY),
  defineInitialState('live-idle', 'paired', 'Ready to charge'),
  defineInitialState('live-ready-to-start', 'readyToStart', 'Ready to start'),
  defineInitialState('live-payment', 'awaitingPayment', 'Pay at the charger'),
  defineInitialState('live-cable-check', 'cableCheck', 'Checking the cable'),
  defineInitialState('live-precharge', 'precharge', 'Almost there'),
  defineStateAfterCharging(
    'live-reconnecting',
    ['setInRange', false],
    'Stop · Not connected',
  ),
  defineStateAfterCharging(
    'live-bluetooth-off-while-charging',
    ['setBluetoothState', 'PoweredOff'],
    'Your car may still be charging',
  ),
  defineStateAfterCharging(
    'live-ended',
    ['endSession', { endReason: 'user' }],
    'Stopped by you',
  ),
  defineStateAfterCharging(
    'live-ended-by-charger',
    ['endSession', { endReason: 'charger' }],
    'Ended by the charger',
  ),
  defineStateAfterCharging(
    'live-fault',
    ['endSession', { endReason: 'fault', faultCode: 'overTemperature' }],
    'Too hot to continue',
  ),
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
