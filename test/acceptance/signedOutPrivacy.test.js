import { fireEvent, screen } from '@testing-library/react-native';
import { signedIn } from '../../dev/scenarios/accountScenarios';
import { signOut } from '../../src/store/thunks/accountThunks';
import { settleRequest } from '../support/accountSupport';
import { confirmStop } from '../support/liveSteps';
import { openFirmware } from '../support/firmwareSteps';
import { DOWNLOAD_MS, SHORT_ENTRY } from '../support/historySupport';
import { launchStore } from '../support/launchStore';
import { enterPin, selectAdapter } from '../support/pairingSteps';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

async function playSimulation() {
  await pressControl('Try without an adapter');
  await advanceTimers(5000);
  await pressControl(/^Exit/);
}

async function pairAdapter(controls) {
  await pressControl('Connect adapter');
  await advanceTimers(1000);
  await selectAdapter();
  await enterPin(controls.getAdapterState().pin);
}

async function browseHistory() {
  await pressControl('History', 'tab');
  await advanceTimers(DOWNLOAD_MS);
  await pressControl(/No place recorded/);
  await pressControl('Back');
  await pressControl('Map', 'tab');
}

async function openEverySettingsRow() {
  await pressControl('Settings', 'tab');
  for (const row of screen.getAllByRole('button')) {
    fireEvent.press(row);
    await advanceTimers(1000);
    await pressControl(/^(Back|Cancel)$/);
  }
}

async function chargeAndStop(controls) {
  await pressControl('Live', 'tab');
  controls.plugIn();
  await advanceTimers(10_000);
  await confirmStop();
  await advanceTimers(5000);
}

test('a signed-out driver who uses the whole app causes no HTTP request', async () => {
  const networkGlobal = jest.fn();
  NETWORK_GLOBALS.forEach(name => (global[name] = networkGlobal));
  const { controls, restartApp } = await renderApp();
  controls.setPermission('bluetooth', 'granted');
  controls.addLogEntry(SHORT_ENTRY);

  await playSimulation();
  await pairAdapter(controls);
  await browseHistory();
  await openFirmware();
  await pressControl('Back');
  await openEverySettingsRow();
  await chargeAndStop(controls);
  for (const isAvailable of [false, true]) {
    controls.setOnline(isAvailable);
    controls.setForeground(isAvailable);
    await advanceTimers(60_000);
  }
  await restartApp();

  expect(controls.getAdapterState().session.endReason).toBe('user');
  expect(controls.getBackendRequests()).toEqual([]);
  expect(networkGlobal).not.toHaveBeenCalled();
});

test('the revocation is the last request of a driver who signs out', async () => {
  const { store, controls, restartApp } = await launchStore({
    scenario: signedIn,
  });

  await settleRequest(store.dispatch(signOut()));
  await restartApp({ startupMs: 60_000 });

  expect(controls.getBackendRequests().at(-1).operationId).toBe('signOut');
});
