import {
  TEST_PIN,
  createAdapterEmulator,
} from '../../../dev/emulator/adapterEmulator';
import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import {
  selectIsStale,
  selectPhase,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import { selectIsPaired } from '../../../src/store/slices/adapterSlice';
import { selectIsConnected } from '../../../src/store/slices/connectionSlice';
import {
  completePairing,
  unpairAdapter,
} from '../../../src/store/thunks/adapterThunks';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { RECONNECTION_MS } from '../../support/sessionSupport';

/** Verifies `pin` and completes the pairing. Resolves its error, or null. */
async function pairWithPin(
  { store, environment: { adapter, radio } },
  pin = TEST_PIN,
) {
  const target = {
    deviceId: radio.getDeviceId(adapter),
    serial: adapter.serial,
  };
  const pairing = store.dispatch(
    async (dispatch, getState, { adapterLink }) => {
      const { publicKey } = await adapterLink.connect(target);
      const token = await adapterLink.verifyPin(pin);
      await dispatch(completePairing({ ...target, publicKey, token }));
    },
  );
  const result = pairing.then(
    () => null,
    error => error,
  );
  await advanceTimers(2000);
  return result;
}

async function unpairAndWait(store) {
  const result = store.dispatch(unpairAdapter());
  await advanceTimers(30_000);
  return result;
}

describe('completePairing', () => {
  test('adopts the open connection', async () => {
    const launched = await launchStore();

    await pairWithPin(launched);

    expect(selectIsConnected(launched.store.getState())).toBe(true);
    expect(launched.controls.getReceivedRequests('verifyToken')).toEqual([]);
  });

  test('shows a session that is already running', async () => {
    const launched = await launchStore();
    launched.controls.plugIn();
    launched.controls.fastForward(60);

    await pairWithPin(launched);

    const state = launched.store.getState();
    expect(selectPhase(state)).toBe('charging');
    expect(selectIsStale(state)).toBe(false);
    expect(selectSessionSummary(state).isEnergyAtLeast).toBe(false);
  });

  test('lets the next launch connect', async () => {
    const launched = await launchStore();
    await pairWithPin(launched);

    const store = await launched.restartApp();

    expect(selectIsConnected(store.getState())).toBe(true);
  });

  test('rejects and stays unpaired when storage fails', async () => {
    const launched = await launchStore();
    launched.controls.setDiskFull(true);

    expect((await pairWithPin(launched)).message).toContain('ENOSPC');
    expect(selectIsPaired(launched.store.getState())).toBe(false);
  });

  test('reconnects when the connection fails after the token was stored', async () => {
    const launched = await launchStore();
    launched.controls.setFault('rejectRequest', 'getStatus');

    expect(await pairWithPin(launched)).toBeNull();
    await advanceTimers(RECONNECTION_MS);

    expect(selectIsConnected(launched.store.getState())).toBe(true);
  });

  test('replaces a token that a PIN change revoked', async () => {
    const launched = await launchStore({ scenario: paired });
    launched.controls.changePinFromAnotherPhone('654321');
    launched.controls.dropConnection();
    await advanceTimers(RECONNECTION_MS);

    await pairWithPin(launched, '654321');
    launched.controls.dropConnection();
    await advanceTimers(RECONNECTION_MS);

    expect(selectIsConnected(launched.store.getState())).toBe(true);
  });
});

describe('unpairAdapter', () => {
  test('revokes the token on both sides', async () => {
    const { store, controls, environment } = await launchStore({
      scenario: paired,
    });

    expect(await unpairAndWait(store)).toBe(true);

    expect(controls.getAdapterState().tokenCount).toBe(0);
    expect(environment.phone.state.secrets).toEqual({});
  });

  test.each([true, false])(
    'releases Bluetooth and every timer (in range: %s)',
    async isInRange => {
      const { store, controls, environment } = await launchStore({
        scenario: charging,
      });
      controls.setInRange(isInRange);
      await advanceTimers(4000);

      await unpairAndWait(store);

      expect(Math.max(...Object.values(controls.getSubscriptionCounts()))).toBe(
        0,
      );
      expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
    },
  );

  test('stays unpaired after a restart', async () => {
    const { store, restartApp } = await launchStore({ scenario: charging });
    await unpairAndWait(store);

    const state = (await restartApp()).getState();

    expect(selectIsPaired(state)).toBe(false);
  });

  test('keeps the last session after a restart', async () => {
    const { store, restartApp } = await launchStore({ scenario: charging });
    await unpairAndWait(store);

    const state = (await restartApp()).getState();

    expect(selectSessionSummary(state).energyKwh).toBeGreaterThan(20);
  });

  test('unpairs although the adapter does not answer', async () => {
    const { store, controls } = await launchStore({ scenario: paired });
    controls.setFault('ignoreRequest', 'revokeToken');

    await unpairAndWait(store);

    expect(selectIsPaired(store.getState())).toBe(false);
  });

  test('stays paired and connected when the record cannot be deleted', async () => {
    const { store, environment } = await launchStore({ scenario: paired });
    environment.phone.events.on('storageWrite', () => {
      throw new Error('EIO: i/o error');
    });

    expect(await unpairAndWait(store)).toBe(false);
    expect(selectIsConnected(store.getState())).toBe(true);
  });
});

describe('after unpairing during a charge', () => {
  test('presents the energy so far as a lower bound', async () => {
    const { store } = await launchStore({ scenario: charging });

    await unpairAndWait(store);

    expect(selectSessionSummary(store.getState()).isEnergyAtLeast).toBe(true);
  });

  test('reports an ignored Stop although another adapter was paired in between', async () => {
    const launched = await launchStore({ scenario: charging });
    const { store, controls, environment } = launched;
    const adapter = createAdapterEmulator({ serial: 'VS26-0091C7' });
    environment.radio.addAdapter(adapter, { rssi: -60 });
    await unpairAndWait(store);
    await pairWithPin({ store, environment: { ...environment, adapter } });
    expect(selectPhase(store.getState())).toBe('idle');
    await unpairAndWait(store);
    await pairWithPin(launched);
    controls.setFault('ignoreStop');

    const outcome = store.dispatch(stopCharging({ sessionNumber: 1 }));
    await advanceTimers(15_000);

    expect(await outcome).toBe('unconfirmed');
  });
});
