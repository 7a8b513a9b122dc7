import { selectFirmwareVersion } from '../../../src/store/selectors/firmwareSelectors';
import {
  updateCancelled,
  updateResultDismissed,
} from '../../../src/store/slices/firmwareSlice';
import { confirmInstall } from '../../../src/store/thunks/firmwareThunks';
import { settleRequest } from '../../support/accountSupport';
import {
  finishUpdate,
  getFirmwareStatus,
  getUpdate,
  launchWithUpdate,
  runUpdate,
  startInstall,
  startTransfer,
} from '../../support/firmwareSupport';
import { advanceTimers } from '../../support/launchStore';

const RECONNECT_MS = 20_000;

async function runUpdateWithFault(...fault) {
  const app = await launchWithUpdate();
  app.controls.setFault(...fault);
  await runUpdate(app.store);
  return app;
}

function runUnconfirmedUpdate() {
  return runUpdateWithFault('rejectRequest', { method: 'confirmFirmware' });
}

test('ends with the new version confirmed on both sides', async () => {
  const { store, controls } = await launchWithUpdate();

  await runUpdate(store);

  expect(controls.getAdapterState().firmware).toMatchObject({
    version: '1.5.0',
    isConfirmed: true,
  });
  expect(selectFirmwareVersion(store.getState())).toBe('1.5.0');
  expect(getFirmwareStatus(store)).toBe('installed');
});

test('a dismissed success is not shown after an app restart', async () => {
  const app = await launchWithUpdate();
  await runUpdate(app.store);
  app.store.dispatch(updateResultDismissed());
  await advanceTimers(0);

  const store = await app.restartApp();

  expect(getFirmwareStatus(store)).toBe('upToDate');
});

test('succeeds when the installFirmware response is lost', async () => {
  const { store } = await runUpdateWithFault('loseResponse', 'installFirmware');

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('does not succeed when installFirmware is ignored', async () => {
  const { store } = await runUpdateWithFault(
    'ignoreRequest',
    'installFirmware',
  );

  expect(getFirmwareStatus(store)).toBe('reverted');
});

test('fails when the adapter reports a checksum mismatch', async () => {
  const { store } = await runUpdateWithFault('corruptFirmware');

  expect(getFirmwareStatus(store)).toBe('failed');
  expect(getUpdate(store).failure).toBe('transferCorrupted');
});

test('does not install when the attempt cannot be stored', async () => {
  const app = await launchWithUpdate();
  await startTransfer(app);

  app.controls.setDiskFull(true);
  await finishUpdate(app.store);

  expect(getUpdate(app.store).failure).toBe('storageFailed');
  expect(app.controls.getReceivedRequests('installFirmware')).toEqual([]);
});

test('ignores Cancel once installFirmware was sent', async () => {
  const app = await launchWithUpdate();
  await startInstall(app);

  app.store.dispatch(updateCancelled());

  expect(getFirmwareStatus(app.store)).toBe('updating');
});

test('stays unconfirmed until the adapter reconnects', async () => {
  const { store, controls } = await launchWithUpdate();
  await startInstall({ store, controls });
  controls.setInRange(false);
  await finishUpdate(store);
  expect(getFirmwareStatus(store)).toBe('unconfirmed');

  controls.setInRange(true);
  await advanceTimers(RECONNECT_MS);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('stays unconfirmed until confirmFirmware succeeds', async () => {
  const { store, controls } = await runUnconfirmedUpdate();
  expect(getFirmwareStatus(store)).toBe('unconfirmed');

  controls.setFault('rejectRequest', false);
  await settleRequest(store.dispatch(confirmInstall()));

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('reports the rollback of an unconfirmed image at the next boot', async () => {
  const { store, controls } = await runUnconfirmedUpdate();

  controls.rebootAdapter();
  await advanceTimers(RECONNECT_MS);

  expect(getFirmwareStatus(store)).toBe('reverted');
});

test('reports a rollback that follows a dismissed success', async () => {
  const { store, controls } = await launchWithUpdate();
  await runUpdate(store);
  store.dispatch(updateResultDismissed());

  controls.setFirmwareVersion('1.4.2');
  controls.rebootAdapter();
  await advanceTimers(RECONNECT_MS);

  expect(getFirmwareStatus(store)).toBe('reverted');
});

test.each([
  [false, 'installed'],
  [true, 'reverted'],
])(
  'with revertFirmware %s, an app restart during the reboot ends as %s',
  async (isReverting, expectedStatus) => {
    const app = await launchWithUpdate();
    app.controls.setFault('revertFirmware', isReverting);
    await startInstall(app);

    const store = await app.restartApp({ startupMs: RECONNECT_MS });

    expect(getFirmwareStatus(store)).toBe(expectedStatus);
  },
);

test('remembers a rollback with neither adapter nor network', async () => {
  const { controls, restartApp } = await runUpdateWithFault('revertFirmware');
  controls.setInRange(false);
  controls.setOnline(false);

  const store = await restartApp();

  expect(getFirmwareStatus(store)).toBe('reverted');
});
