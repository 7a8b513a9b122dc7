import { selectIsSignedIn } from '../../../src/store/slices/accountSlice';
import { retryReport } from '../../../src/store/thunks/reportThunks';
import { RESPONSE_MS } from '../../support/accountSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { shiftSystemTime } from '../../support/sessionSupport';
import {
  ALL_ATTEMPTS_MS,
  buildReportScenario,
  getUpload,
  listRequestBodies,
  reportSession,
} from '../../support/uploadSupport';

const RATE_LIMIT = { status: 429, retryAfterSeconds: 120, count: 1 };

async function launchWithFault(fault) {
  const app = await launchStore({ scenario: buildReportScenario() });
  app.controls.setBackendFault('sendReport', fault);
  const countRequests = () =>
    listRequestBodies(app.controls, 'sendReport').length;
  return { ...app, countRequests };
}

test('an hour offline consumes no attempt', async () => {
  const { store, controls } = await launchWithFault(null);
  controls.setOnline(false);

  const id = await reportSession(store);
  await advanceTimers(3_600_000);

  expect(getUpload(store, id)).toMatchObject({
    status: 'queued',
    attemptCount: 0,
  });
});

test('keeps trying without consuming attempts on a network with no internet', async () => {
  const { store, environment } = await launchWithFault(null);
  // Requests fail, but the phone reports no change of its network.
  environment.phone.state.isOnline = false;
  const id = await reportSession(store);
  await advanceTimers(ALL_ATTEMPTS_MS);

  environment.phone.state.isOnline = true;
  await advanceTimers(3 * 60_000);

  expect(getUpload(store, id)).toMatchObject({
    status: 'sent',
    attemptCount: 0,
  });
});

test('sends at once when a connection that dropped during the request returns', async () => {
  const { store, controls } = await launchWithFault({
    isHanging: true,
    count: 1,
  });
  const id = await reportSession(store);
  controls.setOnline(false);
  await advanceTimers(15_000);

  controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(getUpload(store, id)).toMatchObject({
    status: 'sent',
    attemptCount: 0,
  });
});

test('a locked keychain consumes no attempt', async () => {
  const { store, controls } = await launchWithFault(null);
  controls.setKeychainLocked(true);

  const id = await reportSession(store);
  await advanceTimers(ALL_ATTEMPTS_MS);

  expect(getUpload(store, id)).toMatchObject({
    status: 'queued',
    attemptCount: 0,
  });
});

test.each([
  ['timeouts', { isHanging: true }],
  ['5xx responses', { status: 503 }],
  ['successes without a receipt', { status: 200 }],
])('fails a report after three %s', async (title, fault) => {
  const { store, countRequests } = await launchWithFault(fault);

  const id = await reportSession(store);
  await advanceTimers(5 * ALL_ATTEMPTS_MS);

  expect(getUpload(store, id).status).toBe('failed');
  expect(countRequests()).toBe(3);
});

test.each([400, 403, 413])('status %i fails a report at once', async status => {
  const { store, countRequests } = await launchWithFault({ status });

  const id = await reportSession(store);
  await advanceTimers(ALL_ATTEMPTS_MS);

  expect(getUpload(store, id).status).toBe('failed');
  expect(countRequests()).toBe(1);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('Retry grants three more attempts', async () => {
  const { store } = await launchWithFault({ status: 500, count: 5 });
  const id = await reportSession(store);
  await advanceTimers(ALL_ATTEMPTS_MS);

  store.dispatch(retryReport(id));
  await advanceTimers(ALL_ATTEMPTS_MS);

  expect(getUpload(store, id).status).toBe('sent');
});

test('repeats the id after a lost response, so the server stores one report', async () => {
  const { store, controls } = await launchWithFault({
    isResponseLost: true,
    count: 1,
  });

  const id = await reportSession(store);
  await advanceTimers(ALL_ATTEMPTS_MS);

  expect(listRequestBodies(controls, 'sendReport')).toMatchObject([
    { id },
    { id },
  ]);
  expect(controls.getBackendState().reports).toHaveLength(1);
});

describe('after status 429', () => {
  test('waits for Retry-After and consumes no attempt', async () => {
    const { store, countRequests } = await launchWithFault(RATE_LIMIT);
    const id = await reportSession(store);

    await advanceTimers(119_000);
    expect(countRequests()).toBe(1);
    await advanceTimers(2000);

    expect(getUpload(store, id)).toMatchObject({
      status: 'sent',
      attemptCount: 0,
    });
  });

  test('a new report, a reconnection and a restart all wait too', async () => {
    const { store, controls, countRequests, restartApp } =
      await launchWithFault(RATE_LIMIT);
    await reportSession(store);

    await reportSession(store);
    controls.setOnline(false);
    controls.setOnline(true);
    await restartApp({ startupMs: 60_000 });

    expect(countRequests()).toBe(1);
  });

  test('a clock that was set back does not prolong the wait', async () => {
    const { store, restartApp } = await launchWithFault(RATE_LIMIT);
    const id = await reportSession(store);

    shiftSystemTime(-24 * 3_600_000);

    expect(getUpload(await restartApp(), id).status).toBe('sent');
  });
});
