import { paired } from '../../../dev/scenarios/baseScenarios';
import { selectPhase } from '../../../src/store/selectors/sessionSelectors';
import { selectPairedAdapter } from '../../../src/store/slices/adapterSlice';
import {
  connectionAttemptStarted,
  selectConnectionStatus,
} from '../../../src/store/slices/connectionSlice';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { RECONNECTION_MS, recordActions } from '../../support/sessionSupport';

describe.each(['ios', 'android'])('on %s', platform => {
  let store;
  let controls;
  let environment;
  let restartApp;

  beforeEach(async () => {
    ({ store, controls, environment, restartApp } = await launchStore({
      scenario: paired,
      platform,
    }));
  });

  function getStatus() {
    return selectConnectionStatus(store.getState());
  }

  async function reconnectAdapter() {
    controls.dropConnection();
    await advanceTimers(RECONNECTION_MS);
  }

  test('connects at launch with the stored token', () => {
    expect(getStatus()).toBe('connected');
    expect(selectPhase(store.getState())).toBe('idle');
    expect(controls.getReceivedRequests('verifyToken')).toHaveLength(1);
  });

  test("sets the adapter's clock on every connection", async () => {
    controls.unsetClock();

    await reconnectAdapter();

    expect(controls.getAdapterState().isClockSet).toBe(true);
  });

  test('connects although the clock cannot be set', async () => {
    controls.setFault('rejectRequest', { method: 'setClock' });

    await reconnectAdapter();

    expect(getStatus()).toBe('connected');
  });

  test('stores the information of the latest connection', async () => {
    controls.setFirmwareVersion('1.5.0');
    await reconnectAdapter();
    controls.setInRange(false);

    store = await restartApp();

    expect(selectPairedAdapter(store.getState()).firmwareVersion).toBe('1.5.0');
  });

  test('confirms a firmware image only while it is unconfirmed', async () => {
    environment.adapter.getSavedState().firmware.pendingVersion = '1.5.0';
    controls.rebootAdapter();
    await advanceTimers(2 * RECONNECTION_MS);

    await reconnectAdapter();

    expect(controls.getAdapterState().firmware).toMatchObject({
      version: '1.5.0',
      isConfirmed: true,
    });
    expect(controls.getReceivedRequests('confirmFirmware')).toHaveLength(1);
  });

  test('retries 3 s after each failure', async () => {
    const attempts = recordActions(store, connectionAttemptStarted);
    controls.setFault('connectionFailure');
    controls.dropConnection();

    await advanceTimers(2999);
    expect(attempts).toHaveLength(0);
    await advanceTimers(7000);

    expect(attempts).toHaveLength(3);
  });

  test('starts no attempt while another is running', async () => {
    const attempts = recordActions(store, connectionAttemptStarted);

    controls.setInRange(false);
    await advanceTimers(12_000);

    expect(attempts).toHaveLength(1);
  });

  test.each(['verifyToken', 'getInfo'])(
    'recovers from a lost %s response',
    async method => {
      controls.setFault('loseResponse', method);

      await reconnectAdapter();
      expect(getStatus()).toBe('connecting');
      await advanceTimers(2 * RECONNECTION_MS);

      expect(getStatus()).toBe('connected');
    },
  );

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothUnauthorized'],
  ])(
    'waits while Bluetooth is %s, then reconnects',
    async (bluetoothState, expectedPhase) => {
      const attempts = recordActions(store, connectionAttemptStarted);
      controls.setBluetoothState(bluetoothState);
      await advanceTimers(30_000);
      expect(selectPhase(store.getState())).toBe(expectedPhase);
      expect(attempts).toHaveLength(0);

      controls.setBluetoothState('PoweredOn');
      await advanceTimers(1000);

      expect(getStatus()).toBe('connected');
    },
  );

  test('stops reconnecting when the token is invalid', async () => {
    controls.changePinFromAnotherPhone();
    await reconnectAdapter();
    const attempts = recordActions(store, connectionAttemptStarted);

    controls.setBluetoothState('PoweredOff');
    controls.setForeground(false);
    await advanceTimers(1000);
    controls.setBluetoothState('PoweredOn');
    controls.setForeground(true);
    await advanceTimers(30_000);

    expect(getStatus()).toBe('pinRequired');
    expect(attempts).toHaveLength(0);
    expect(controls.getAdapterState().isConnected).toBe(false);
  });

  test('requires the PIN when the keychain entry is missing', async () => {
    environment.phone.updateState({ secrets: {} });

    store = await restartApp();

    expect(getStatus()).toBe('pinRequired');
    expect(selectPairedAdapter(store.getState())).not.toBeNull();
  });

  test('retries while the keychain is inaccessible', async () => {
    controls.setKeychainLocked(true);
    store = await restartApp();
    expect(getStatus()).toBe('disconnected');

    controls.setKeychainLocked(false);
    await advanceTimers(RECONNECTION_MS);

    expect(getStatus()).toBe('connected');
  });

  test('sends no token to a counterfeit, and connects to the genuine adapter later', async () => {
    controls.setFault('counterfeitCertificate');
    await reconnectAdapter();
    expect(getStatus()).toBe('unsupportedAdapter');
    expect(controls.getReceivedRequests('verifyToken')).toHaveLength(1);

    controls.setFault('counterfeitCertificate', false);
    await advanceTimers(RECONNECTION_MS);

    expect(getStatus()).toBe('connected');
  });
});

test('reports a revoked Android permission, and connects once it is granted', async () => {
  const { controls, restartApp } = await launchStore({
    scenario: paired,
    platform: 'android',
  });
  controls.setPermission('bluetooth', 'requestable');
  const store = await restartApp();
  expect(selectConnectionStatus(store.getState())).toBe(
    'bluetoothUnauthorized',
  );

  controls.setPermission('bluetooth', 'granted');
  await advanceTimers(RECONNECTION_MS);

  expect(selectConnectionStatus(store.getState())).toBe('connected');
});
