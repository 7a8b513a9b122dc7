import { selectExpiredEmail } from '../../../src/store/slices/accountSlice';
import {
  selectIsImageCached,
  updateCancelled,
} from '../../../src/store/slices/firmwareSlice';
import {
  checkFirmware,
  requestUpdate,
} from '../../../src/store/thunks/firmwareThunks';
import { RESPONSE_MS, settleRequest } from '../../support/accountSupport';
import {
  getFirmwareStatus,
  getUpdate,
  launchWithUpdate,
  runUpdate,
} from '../../support/firmwareSupport';
import { advanceTimers } from '../../support/launchStore';

async function launchWithCachedImage() {
  const app = await launchWithUpdate();
  await runUpdate(app.store, { isDownloadOnly: true });
  return app;
}

test('a checksum mismatch sends nothing to the adapter', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setDownloadCorrupt(true);

  await runUpdate(store);

  expect(getUpdate(store).failure).toBe('checksumMismatch');
  expect(controls.getReceivedRequests('beginFirmware')).toEqual([]);
});

test('a retry after a checksum mismatch downloads again', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setDownloadCorrupt(true);
  await runUpdate(store);
  controls.setDownloadCorrupt(false);

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('a 401 for the download expires the sign-in', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.expireTokens();

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('signedOut');
  expect(selectExpiredEmail(store.getState())).not.toBeNull();
});

test('a 500 for the download fails the update', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setBackendFault('downloadFirmware', { status: 500 });

  await runUpdate(store);

  expect(getUpdate(store).failure).toBe('downloadFailed');
});

test('a full disk is not reported as a network failure', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setDiskFull(true);

  await runUpdate(store);

  expect(getUpdate(store).failure).toBe('storageFailed');
});

test('a withdrawn release is no longer offered after its download fails', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.publishFirmware(null);

  await runUpdate(store);
  await advanceTimers(RESPONSE_MS);

  expect(getFirmwareStatus(store)).toBe('upToDate');
});

test('Cancel during the download sends nothing to the adapter', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setBackendFault('downloadFirmware', { delayMs: 5000 });
  store.dispatch(requestUpdate());
  await advanceTimers(1000);

  store.dispatch(updateCancelled());
  await advanceTimers(10_000);

  expect(getFirmwareStatus(store)).toBe('available');
  expect(controls.getReceivedRequests('beginFirmware')).toEqual([]);
});

test('isDownloadOnly caches the image without sending it', async () => {
  const { store, controls } = await launchWithCachedImage();

  expect(selectIsImageCached(store.getState())).toBe(true);
  expect(controls.getReceivedRequests('beginFirmware')).toEqual([]);
});

test('a request to install extends a running download', async () => {
  const { store, controls } = await launchWithUpdate();
  store.dispatch(requestUpdate({ isDownloadOnly: true }));
  await advanceTimers(20);

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
  expect(controls.getBackendRequests('downloadFirmware')).toHaveLength(1);
});

test('a cached image installs offline after an app restart', async () => {
  const { controls, restartApp } = await launchWithCachedImage();
  controls.setOnline(false);
  const store = await restartApp();

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('the cached image of an older release is not installed', async () => {
  const { store, controls } = await launchWithCachedImage();
  controls.publishFirmware({ version: '1.6.0', sizeBytes: 4096 });
  await settleRequest(store.dispatch(checkFirmware()));
  expect(selectIsImageCached(store.getState())).toBe(false);

  await runUpdate(store);

  expect(controls.getAdapterState().firmware.version).toBe('1.6.0');
});
