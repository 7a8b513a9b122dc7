import { signedInNotLinked } from '../../../dev/scenarios/accountScenarios';
import { selectRelease } from '../../../src/store/slices/firmwareSlice';
import { linkAdapter } from '../../../src/store/thunks/accountLinkThunks';
import { checkFirmware } from '../../../src/store/thunks/firmwareThunks';
import { RESPONSE_MS, settleRequest } from '../../support/accountSupport';
import {
  getFirmwareStatus,
  launchWithUpdate,
} from '../../support/firmwareSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

async function launchWithRelease(release) {
  const app = await launchWithUpdate();
  app.controls.publishFirmware(release && { ...release, sizeBytes: 1024 });
  await settleRequest(app.store.dispatch(checkFirmware()));
  return app;
}

test('finds the update of a linked adapter at launch', async () => {
  const { store } = await launchWithUpdate();

  expect(getFirmwareStatus(store)).toBe('available');
  expect(selectRelease(store.getState()).version).toBe('1.5.0');
});

test('finds the update as soon as the adapter is linked', async () => {
  const { store } = await launchStore({ scenario: signedInNotLinked });
  expect(getFirmwareStatus(store)).toBe('notLinked');

  await settleRequest(store.dispatch(linkAdapter()));

  expect(getFirmwareStatus(store)).toBe('available');
});

test.each([
  ['the running version', { version: '1.4.2' }],
  ['an older version', { version: '1.4.0' }],
  ['absent', null],
])('is up to date when the latest release is %s', async (_, release) => {
  const { store } = await launchWithRelease(release);

  expect(getFirmwareStatus(store)).toBe('upToDate');
});

test('is not up to date when the check fails', async () => {
  const { store, controls } = await launchWithRelease(null);
  controls.setBackendFault('getLatestFirmware', { status: 500 });

  await settleRequest(store.dispatch(checkFirmware()));

  expect(getFirmwareStatus(store)).toBe('checkFailed');
});

test('checks again when the phone comes back online', async () => {
  const { store, controls } = await launchWithRelease(null);
  controls.setOnline(false);
  controls.publishFirmware({ sizeBytes: 1024 });
  expect(getFirmwareStatus(store)).toBe('offline');

  controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(getFirmwareStatus(store)).toBe('available');
});

test('is not linked after another account links the adapter', async () => {
  const { store, controls } = await launchWithUpdate();
  const { serial } = controls.getAdapterState().info;
  controls.addAdapterLink({ accountId: 'buyer', serial });

  await settleRequest(store.dispatch(checkFirmware()));

  expect(getFirmwareStatus(store)).toBe('notLinked');
});
