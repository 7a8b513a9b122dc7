import { TEST_PIN } from '../../dev/emulator/adapterEmulator';
import { paired } from '../../dev/scenarios/baseScenarios';
import { selectPairedAdapter } from '../../src/store/slices/adapterSlice';
import { selectPinChangeStatus } from '../../src/store/slices/pinChangeSlice';
import { changePin } from '../../src/store/thunks/pinChangeThunks';
import { openPinEntry, submitPin } from '../../src/store/thunks/pinEntryThunks';
import { advanceTimers, launchStore } from '../support/launchStore';

const PINS = { oldPin: TEST_PIN, newPin: '004810' };

test('sends one changePin for two concurrent submissions', async () => {
  const { store, controls } = await launchStore({ scenario: paired });

  store.dispatch(changePin(PINS));
  store.dispatch(changePin(PINS));
  await advanceTimers(500);

  expect(controls.getReceivedRequests('changePin')).toHaveLength(1);
});

test('changes the PIN on a full disk', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.setDiskFull(true);

  store.dispatch(changePin(PINS));
  await advanceTimers(500);

  expect(controls.getAdapterState().pin).toBe(PINS.newPin);
});

test('does not take another phone’s change for its own', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.setFault('ignoreRequest', 'changePin');
  store.dispatch(changePin(PINS));
  await advanceTimers(500);
  controls.dropConnection();
  controls.changePinFromAnotherPhone('999999');
  await advanceTimers(4000);

  store.dispatch(openPinEntry(selectPairedAdapter(store.getState())));
  await advanceTimers(500);
  store.dispatch(submitPin('999999'));
  await advanceTimers(500);

  expect(selectPinChangeStatus(store.getState())).toBe('idle');
});
