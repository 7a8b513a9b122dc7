import { selectPowerKw } from '../../../src/store/selectors/readingSelectors';
import {
  selectCanStop,
  selectIsStale,
  selectPhase,
  selectSession,
  selectStopStatus,
} from '../../../src/store/selectors/sessionSelectors';
import { adapterDisconnected } from '../../../src/store/slices/connectionSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  recordActions,
  shiftSystemTime,
} from '../../support/sessionSupport';

let store;
let controls;
let environment;

beforeEach(async () => {
  ({ store, controls, environment } = await launchStore({
    scenario: buildSessionScenario(),
  }));
});

function requestStop(sessionNumber = 1) {
  return store.dispatch(stopCharging({ sessionNumber }));
}

function getStopStatus() {
  return selectStopStatus(store.getState());
}

function listStopRequests() {
  return controls.getReceivedRequests('stopCharging');
}

test('ends the session with endReason user', async () => {
  const outcome = requestStop();
  await advanceTimers(3000);

  expect(await outcome).toBe('ended');
  expect(selectSession(store.getState()).endReason).toBe('user');
  expect(getStopStatus()).toBeNull();
  expect(environment.phone.calls.haptics).toEqual([
    'notificationWarning',
    'notificationSuccess',
  ]);
});

test('sends one command for a double tap', async () => {
  requestStop();
  expect(await requestStop()).toBe('ignored');
  await advanceTimers(20_000);

  expect(listStopRequests()).toHaveLength(1);
});

test('sends at 0, 5 and 10 s while no acknowledgment arrives', async () => {
  controls.setFault('ignoreStop');
  const requestedAt = Date.now();

  requestStop();
  await advanceTimers(60_000);

  expect(
    listStopRequests().map(({ receivedAt }) =>
      Math.round((receivedAt - requestedAt) / 1000),
    ),
  ).toEqual([0, 5, 10]);
});

test('is unconfirmed after 15 s without an acknowledgment', async () => {
  controls.setFault('ignoreStop');

  const outcome = requestStop();
  await advanceTimers(14_999);
  expect(getStopStatus()).toBe('pending');
  await advanceTimers(1);

  expect(await outcome).toBe('unconfirmed');
  expect(selectPowerKw(store.getState())).toBeGreaterThan(0);
  expect(environment.phone.calls.haptics.at(-1)).toBe('notificationError');
});

test('can be repeated after an unconfirmed attempt', async () => {
  controls.setFault('ignoreStop', 3);
  requestStop();
  await advanceTimers(15_000);

  const outcome = requestStop();
  await advanceTimers(3000);

  expect(await outcome).toBe('ended');
});

test("counts the first attempt's acknowledgment after 5 s", async () => {
  controls.setFault('keepChargingAfterStop');
  controls.setLinkModel({ intervalMs: 4000 });

  requestStop();
  await advanceTimers(4000);
  controls.setFault('ignoreStop');
  await advanceTimers(17_000);

  expect(getStopStatus()).toBe('pending');
});

test('ends by the status when the acknowledgment is lost', async () => {
  controls.setFault('loseResponse', { method: 'stopCharging' });

  const outcome = requestStop();
  await advanceTimers(3000);

  expect(await outcome).toBe('ended');
});

test('is unconfirmed when current flows 15 s after the acknowledgment', async () => {
  controls.setFault('keepChargingAfterStop');

  requestStop();
  await advanceTimers(15_000);
  expect(getStopStatus()).toBe('pending');
  await advanceTimers(100);

  expect(getStopStatus()).toBe('unconfirmed');
  expect(selectPhase(store.getState())).toBe('charging');
});

test('does not claim an end while the adapter is still stopping', async () => {
  controls.releaseHold('stopping');

  const outcome = requestStop();
  await advanceTimers(16_000);

  expect(await outcome).toBe('stopping');
  expect(selectPhase(store.getState())).toBe('stopping');
});

test('is unconfirmed when only a stale sample shows no current', async () => {
  controls.releaseHold('stopping');
  const outcome = requestStop();
  await advanceTimers(2000);

  controls.setFault('stopSamples');
  await advanceTimers(14_000);

  expect(await outcome).toBe('unconfirmed');
  expect(selectCanStop(store.getState())).toBe(true);
});

test('is unconfirmed at once when the adapter refuses', async () => {
  controls.setFault('rejectRequest', 'stopCharging');

  requestStop();
  await advanceTimers(100);

  expect(getStopStatus()).toBe('unconfirmed');
});

test('stays unconfirmed, and is not resent, after the link drops', async () => {
  controls.setFault('ignoreStop', 1);
  const outcome = requestStop();
  await advanceTimers(100);

  controls.dropConnection();
  expect(await outcome).toBe('unconfirmed');
  await advanceTimers(30_000);

  expect(getStopStatus()).toBe('unconfirmed');
  expect(listStopRequests()).toHaveLength(1);
});

test('is not queued while disconnected', async () => {
  controls.dropConnection();
  await advanceTimers(0);

  expect(await requestStop()).toBe('notConnected');
  expect(getStopStatus()).toBe('notConnected');
  await advanceTimers(RECONNECTION_MS);

  expect(getStopStatus()).toBeNull();
  expect(listStopRequests()).toEqual([]);
});

test('drops the retries that a suspension made overdue', async () => {
  controls.setFault('ignoreStop', 1);
  const outcome = requestStop();
  await advanceTimers(100);

  shiftSystemTime(10 * 60_000);
  await advanceTimers(5000);

  expect(await outcome).toBe('unconfirmed');
  expect(listStopRequests()).toHaveLength(1);
});

test('keeps a stale link open until the Stop is no longer pending', async () => {
  const disconnections = recordActions(store, adapterDisconnected);
  controls.setFault('stopNotifying');

  requestStop();
  await advanceTimers(14_999);
  expect(selectIsStale(store.getState())).toBe(true);
  expect(disconnections).toHaveLength(0);
  await advanceTimers(1);

  expect(disconnections).toHaveLength(1);
});

test('sends nothing for an earlier session', async () => {
  controls.plugIn();
  await advanceTimers(10_000);

  expect(await requestStop(1)).toBe('ignored');
  await advanceTimers(1000);

  expect(listStopRequests()).toEqual([]);
});

test('sends nothing during the handshake', async () => {
  const sessionNumber = controls.plugIn({ holdAt: 'payment' });
  await advanceTimers(1000);

  expect(await requestStop(sessionNumber)).toBe('ignored');
});

test('does not claim an end when the adapter is unpaired meanwhile', async () => {
  controls.setFault('ignoreStop');
  const outcome = requestStop();

  store.dispatch(unpairAdapter());
  await advanceTimers(1000);

  expect(await outcome).toBe('unconfirmed');
});
