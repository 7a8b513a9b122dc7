import { selectIsStarted } from '../../src/store/slices/phoneSlice';
import { selectPreferences } from '../../src/store/slices/preferencesSlice';
import { updatePreferences } from '../../src/store/thunks/preferencesThunks';
import { launchStore } from '../support/launchStore';

test('restores a changed preference after a restart', async () => {
  const { store, restartApp } = await launchStore();
  await store.dispatch(updatePreferences({ autoConnect: false }));

  const restartedStore = await restartApp();

  expect(selectPreferences(restartedStore.getState()).autoConnect).toBe(false);
});

test('reverts a preference that cannot be stored', async () => {
  const { store, controls } = await launchStore();
  controls.setDiskFull(true);

  const isSaved = await store.dispatch(
    updatePreferences({ autoConnect: false }),
  );

  expect(isSaved).toBe(false);
  expect(selectPreferences(store.getState()).autoConnect).toBe(true);
});

test('starts when the preferences record is corrupt', async () => {
  const { store } = await launchStore({
    scenario: ({ phone }) =>
      phone.updateState({ records: { preferences: '{' } }),
  });

  expect(selectIsStarted(store.getState())).toBe(true);
});
