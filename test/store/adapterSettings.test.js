import { paired } from '../../dev/scenarios/baseScenarios';
import {
  selectAdapterSettings,
  selectHasUnsavedSettings,
  selectSettingsSaveStatus,
  settingsEdited,
} from '../../src/store/slices/adapterSettingsSlice';
import { saveAdapterSettings } from '../../src/store/thunks/adapterSettingsThunks';
import { unpairAdapter } from '../../src/store/thunks/adapterThunks';
import { advanceTimers, launchStore } from '../support/launchStore';

test('reads the settings on connection, with no screen', async () => {
  const { store, controls } = await launchStore({ scenario: paired });

  expect(selectAdapterSettings(store.getState())).toEqual(
    controls.getAdapterState().settings,
  );
});

test('sends one writeSettings for two concurrent saves', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  store.dispatch(settingsEdited({ powerLimitKw: 50 }));

  store.dispatch(saveAdapterSettings());
  store.dispatch(saveAdapterSettings());
  await advanceTimers(500);

  expect(controls.getReceivedRequests('writeSettings')).toHaveLength(1);
});

test('forgets settings and edits on unpairing', async () => {
  const { store } = await launchStore({ scenario: paired });
  store.dispatch(settingsEdited({ powerLimitKw: 50 }));

  store.dispatch(unpairAdapter());
  await advanceTimers(500);

  expect(selectAdapterSettings(store.getState())).toBeNull();
  expect(selectHasUnsavedSettings(store.getState())).toBe(false);
});

test('keeps no result of a save that unpairing interrupted', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.setFault('ignoreRequest', 'writeSettings');
  store.dispatch(settingsEdited({ powerLimitKw: 50 }));
  store.dispatch(saveAdapterSettings());

  store.dispatch(unpairAdapter());
  await advanceTimers(500);

  expect(selectSettingsSaveStatus(store.getState())).toBe('idle');
});
