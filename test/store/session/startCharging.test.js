import {
  selectPhase,
  selectStartStatus,
} from '../../../src/store/selectors/sessionSelectors';
import { startCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
} from '../../support/sessionSupport';

let store;
let controls;

beforeEach(async () => {
  ({ store, controls } = await launchStore({
    scenario: buildSessionScenario({ holdAt: 'start' }),
  }));
});

test('starts a session that waits for it', async () => {
  const outcome = store.dispatch(startCharging());
  expect(selectStartStatus(store.getState())).toBe('pending');
  await advanceTimers(10_000);

  expect(await outcome).toBe('started');
  expect(selectPhase(store.getState())).toBe('charging');
  expect(selectStartStatus(store.getState())).toBeNull();
});

test('sends one command for a double tap', async () => {
  store.dispatch(startCharging());
  store.dispatch(startCharging());
  await advanceTimers(10_000);

  expect(controls.getReceivedRequests('startCharging')).toHaveLength(1);
});

test('succeeds by the status when the response is lost', async () => {
  controls.setFault('loseResponse', 'startCharging');

  const outcome = store.dispatch(startCharging());
  await advanceTimers(100);

  expect(await outcome).toBe('started');
});

test('fails after 5 s without a start, and can be repeated', async () => {
  controls.setFault('ignoreRequest', 'startCharging');
  store.dispatch(startCharging());
  await advanceTimers(5000);
  expect(selectStartStatus(store.getState())).toBe('failed');

  const outcome = store.dispatch(startCharging());
  await advanceTimers(100);

  expect(await outcome).toBe('started');
});

test('fails when the link drops', async () => {
  const outcome = store.dispatch(startCharging());

  controls.dropConnection();

  expect(await outcome).toBe('failed');
});

test('is not queued while disconnected', async () => {
  controls.dropConnection();
  await advanceTimers(0);

  expect(await store.dispatch(startCharging())).toBe('notConnected');
  await advanceTimers(RECONNECTION_MS);

  expect(selectPhase(store.getState())).toBe('readyToStart');
  expect(selectStartStatus(store.getState())).toBeNull();
});

test('sends nothing for an earlier session', async () => {
  controls.plugIn({ holdAt: 'start' });
  await advanceTimers(100);

  expect(await store.dispatch(startCharging({ sessionNumber: 1 }))).toBe(
    'ignored',
  );
});
