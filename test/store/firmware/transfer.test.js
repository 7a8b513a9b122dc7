import { addListener } from '@reduxjs/toolkit';
import {
  updateCancelled,
  updateProgressed,
} from '../../../src/store/slices/firmwareSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { settleRequest } from '../../support/accountSupport';
import {
  finishUpdate,
  getFirmwareStatus,
  getUpdate,
  launchWithUpdate,
  runUpdate,
  startTransfer,
} from '../../support/firmwareSupport';
import { advanceTimers } from '../../support/launchStore';

async function launchDuringTransfer() {
  const app = await launchWithUpdate();
  await startTransfer(app);
  return app;
}

function expectNoInstall(controls) {
  expect(controls.getReceivedRequests('installFirmware')).toEqual([]);
}

function expectNoChunkRepeated(controls) {
  const offsets = controls
    .getReceivedRequests('writeFirmware')
    .map(({ params }) => params.offset);
  expect(new Set(offsets).size).toBe(offsets.length);
}

test('resumes after a dropped connection without resending a chunk', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.dropConnection();
  await finishUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
  expectNoChunkRepeated(controls);
});

test('resumes after a lost response', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.setFault('loseResponse', 'writeFirmware');
  await finishUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('fails after three attempts without progress', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setFault('failTransfer');

  await runUpdate(store);

  expect(getUpdate(store).failure).toBe('transferFailed');
  expectNoInstall(controls);
});

test('fails when the adapter stays out of range', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.setInRange(false);
  await finishUpdate(store);

  expect(getUpdate(store).failure).toBe('notConnected');
});

test('resumes on request after an app restart', async () => {
  const { controls, restartApp } = await launchDuringTransfer();
  const store = await restartApp();

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
  expectNoChunkRepeated(controls);
});

test('stops when a charge starts during the transfer', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.plugIn();
  await finishUpdate(store);

  expect(getUpdate(store).failure).toBe('sessionActive');
  expectNoInstall(controls);
});

test('checks the battery again before installing', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.setBatteryPercent(19);
  await finishUpdate(store);

  expect(getUpdate(store).failure).toBe('lowBattery');
  expectNoInstall(controls);
});

test('installs with an unknown battery level', async () => {
  const { store, controls } = await launchWithUpdate();
  controls.setBatteryPercent(null);

  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('Cancel stops the transfer', async () => {
  const { store, controls } = await launchDuringTransfer();

  store.dispatch(updateCancelled());
  await advanceTimers(10_000);

  const { stagedBytes, sizeBytes } = controls.getAdapterState().firmware;
  expect(stagedBytes).toBeLessThan(sizeBytes);
  expect(getFirmwareStatus(store)).toBe('available');
});

test('Cancel while reconnecting prevents the resumption', async () => {
  const { store, controls } = await launchDuringTransfer();
  controls.dropConnection();
  await advanceTimers(1000);

  store.dispatch(updateCancelled());
  await advanceTimers(10_000);

  expect(controls.getReceivedRequests('beginFirmware')).toHaveLength(1);
});

test('an update that is requested right after Cancel completes', async () => {
  const { store } = await launchDuringTransfer();

  store.dispatch(updateCancelled());
  await runUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('unpairing ends the update', async () => {
  const { store, controls } = await launchDuringTransfer();

  await settleRequest(store.dispatch(unpairAdapter()), 10_000);

  expect(getUpdate(store)).toBeNull();
  expectNoInstall(controls);
});

test('completes in the background', async () => {
  const { store, controls } = await launchDuringTransfer();

  controls.setForeground(false);
  await finishUpdate(store);

  expect(getFirmwareStatus(store)).toBe('installed');
});

test('dispatches progress at most every 250 ms', async () => {
  const { store } = await launchDuringTransfer();
  const dispatchTimes = [];
  store.dispatch(
    addListener({
      actionCreator: updateProgressed,
      effect: () => dispatchTimes.push(Date.now()),
    }),
  );

  await finishUpdate(store);

  const intervals = dispatchTimes
    .slice(1)
    .map((time, index) => time - dispatchTimes[index]);
  expect(intervals).not.toEqual([]);
  expect(Math.min(...intervals)).toBeGreaterThanOrEqual(250);
});
