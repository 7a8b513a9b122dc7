import { screen } from '@testing-library/react-native';
import { firstLaunch } from '../../../dev/scenarios/baseScenarios';
import {
  readyToPair,
  twoAdapters,
} from '../../../dev/scenarios/pairingScenarios';
import { openPairing, selectAdapter } from '../../support/pairingSteps';
import { advanceTimers, pressControl } from '../../support/renderApp';

const FIRST_ROW = 'Voltspan 4F2A, VS26-004F2A, Strong signal';
const SECOND_ROW = 'Voltspan 91C7, VS26-0091C7, Weak signal';

async function adapterOutOfRange(environment) {
  await readyToPair(environment);
  environment.controls.setInRange(false);
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^Voltspan / })
    .map(row => row.props.accessibilityLabel);
}

// React applies a state change, which starts the scan, at the end of a step.
async function waitForScanResults() {
  await advanceTimers(100);
  await advanceTimers(1000);
}

async function leaveAndReturn(controls) {
  controls.setForeground(false);
  controls.setForeground(true);
  await waitForScanResults();
}

describe.each(['ios', 'android'])('permission on %s', platform => {
  async function answerPrompt(status) {
    const app = await openPairing({ scenario: firstLaunch, platform });
    app.controls.setPermissionAnswer('bluetooth', status);
    await pressControl('Continue');
    await waitForScanResults();
    return app;
  }

  test('gives the reason before anything can open the system prompt', async () => {
    const { controls, environment } = await openPairing({
      scenario: firstLaunch,
      platform,
    });

    expect(screen.getByText('Allow Bluetooth')).toBeVisible();
    expect(environment.phone.calls.permissionRequests).toEqual([]);
    expect(controls.getSubscriptionCounts().stateListeners).toBe(0);
  });

  test('lists name, serial and signal once it is granted', async () => {
    await answerPrompt('granted');

    expect(listRowLabels()).toEqual([FIRST_ROW]);
  });

  test('scans after it was granted in the system settings', async () => {
    const { controls } = await answerPrompt('blocked');

    controls.setPermission('bluetooth', 'granted');
    await leaveAndReturn(controls);

    expect(listRowLabels()).toEqual([FIRST_ROW]);
  });

  test('keeps the explanation when it is still denied on return', async () => {
    const { controls } = await answerPrompt('blocked');

    await leaveAndReturn(controls);

    expect(screen.getByText('Bluetooth isn’t allowed')).toBeVisible();
  });
});

test('asks again after a first refusal on Android', async () => {
  const { controls } = await openPairing({
    scenario: firstLaunch,
    platform: 'android',
  });
  controls.setPermissionAnswer('bluetooth', 'requestable');
  await pressControl('Continue');

  controls.setPermissionAnswer('bluetooth', 'granted');
  await pressControl('Ask me again');
  await waitForScanResults();

  expect(listRowLabels()).toEqual([FIRST_ROW]);
});

test('resumes by itself when Bluetooth is turned on', async () => {
  const { controls } = await openPairing();
  controls.setBluetoothState('PoweredOff');
  await advanceTimers(100);
  expect(screen.getByText('Bluetooth is off')).toBeVisible();

  controls.setBluetoothState('PoweredOn');
  await waitForScanResults();

  expect(listRowLabels()).toEqual([FIRST_ROW]);
});

test('stops scanning after 20 s without an adapter', async () => {
  const { controls } = await openPairing({ scenario: adapterOutOfRange });
  await advanceTimers(18_000);
  expect(screen.getByText('Looking for your adapter')).toBeVisible();

  await advanceTimers(1000);

  expect(screen.getByText('No adapter found')).toBeVisible();
  expect(controls.getSubscriptionCounts().scanListeners).toBe(0);
});

test('scans again on Retry', async () => {
  const { controls } = await openPairing({ scenario: adapterOutOfRange });
  await advanceTimers(20_000);
  controls.setInRange(true);

  await pressControl('Retry');
  await waitForScanResults();

  expect(listRowLabels()).toEqual([FIRST_ROW]);
});

test('keeps scanning past 20 s while an adapter is listed', async () => {
  await openPairing();

  await advanceTimers(25_000);

  expect(listRowLabels()).toEqual([FIRST_ROW]);
});

test('appends a stronger adapter below the one found first', async () => {
  const { controls } = await openPairing({ scenario: adapterOutOfRange });
  controls.setSecondAdapterInRange(true);
  await waitForScanResults();

  controls.setInRange(true);
  await waitForScanResults();

  expect(listRowLabels()).toEqual([SECOND_ROW, FIRST_ROW]);
});

test('removes the last row when its adapter stops advertising', async () => {
  const { controls } = await openPairing({ scenario: twoAdapters });

  controls.setSecondAdapterInRange(false);
  await advanceTimers(10_000);

  expect(listRowLabels()).toEqual([FIRST_ROW]);
});

test('disables an expired row instead of moving the row below it', async () => {
  const { controls } = await openPairing({ scenario: twoAdapters });

  controls.setInRange(false);
  await advanceTimers(10_000);

  expect(screen.getByRole('button', { name: /Lost signal/ })).toBeDisabled();
  expect(listRowLabels()[1]).toBe(SECOND_ROW);
});

test('explains Android’s limit of 5 scans in 30 s', async () => {
  const { controls } = await openPairing({ platform: 'android' });

  for (let scanCount = 1; scanCount <= 5; scanCount += 1) {
    await leaveAndReturn(controls);
  }

  expect(screen.getByText(/limits how often apps can search/)).toBeVisible();
});

test('asks for Location when Android needs it to scan', async () => {
  const { controls } = await openPairing({ platform: 'android' });

  controls.setFault('locationServicesOff');
  await leaveAndReturn(controls);

  expect(screen.getByText('Turn on Location')).toBeVisible();
});

test('does not scan in the background', async () => {
  const { controls } = await openPairing();

  controls.setForeground(false);

  expect(controls.getSubscriptionCounts().scanListeners).toBe(0);
});

test('does not scan during PIN entry', async () => {
  const { controls } = await openPairing();

  await selectAdapter();

  expect(controls.getSubscriptionCounts().scanListeners).toBe(0);
});

test('leaves no scan, subscription or timer after Back', async () => {
  const { controls, environment } = await openPairing();

  await pressControl('Back');

  expect(controls.getSubscriptionCounts()).toMatchObject({
    scanListeners: 0,
    stateListeners: 0,
  });
  expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
});
