import { selectReports } from '../../../src/store/selectors/uploadSelectors';
import { selectIsSignedIn } from '../../../src/store/slices/accountSlice';
import {
  deleteAccount,
  signOut,
} from '../../../src/store/thunks/accountThunks';
import {
  RESPONSE_MS,
  settleRequest,
  signInWithCode,
} from '../../support/accountSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  ALL_ATTEMPTS_MS,
  buildReportScenario,
  getUpload,
  listUploadRecordKeys,
  OTHER_EMAIL,
  reportSession,
  terminateAtUploadWrite,
} from '../../support/uploadSupport';

const scenario = buildReportScenario();

/** The first account queues a report, gets a 401 and is signed out. */
async function launchWithExpiredReport() {
  const app = await launchStore({ scenario });
  app.controls.expireTokens();
  return { ...app, id: await reportSession(app.store) };
}

test('status 401 signs out and keeps the report queued', async () => {
  const { store, id } = await launchWithExpiredReport();

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(getUpload(store, id)).toMatchObject({
    status: 'queued',
    attemptCount: 0,
  });
});

test('sends the report when its account signs in again', async () => {
  const app = await launchWithExpiredReport();

  await signInWithCode(app);

  expect(getUpload(app.store, app.id).status).toBe('sent');
});

test('another account neither sends nor lists the report', async () => {
  const app = await launchWithExpiredReport();

  await signInWithCode(app, OTHER_EMAIL);
  const store = await app.restartApp({ startupMs: ALL_ATTEMPTS_MS });

  expect(selectIsSignedIn(store.getState())).toBe(true);
  expect(app.controls.getBackendState().reports).toEqual([]);
  expect(selectReports(store.getState())).toEqual([]);
});

test('signing out stops the retries', async () => {
  const { store, controls } = await launchStore({ scenario });
  controls.setBackendFault('sendReport', { status: 500 });
  await reportSession(store);

  await settleRequest(store.dispatch(signOut()), ALL_ATTEMPTS_MS);

  expect(controls.getBackendRequests('sendReport')).toHaveLength(1);
});

test('account deletion removes only the reports of that account', async () => {
  const app = await launchWithExpiredReport();
  await signInWithCode(app, OTHER_EMAIL);
  await reportSession(app.store);

  await settleRequest(app.store.dispatch(deleteAccount()));

  expect(listUploadRecordKeys(app.environment)).toEqual([`upload/${app.id}`]);
});

test('the next launch completes an interrupted deletion', async () => {
  const { store, environment, restartApp } = await launchStore({ scenario });
  await reportSession(store);
  terminateAtUploadWrite(environment);
  store.dispatch(deleteAccount());
  await advanceTimers(RESPONSE_MS);
  expect(listUploadRecordKeys(environment)).toHaveLength(1);

  await restartApp();

  expect(listUploadRecordKeys(environment)).toEqual([]);
});

test('a response that arrives after account deletion restores nothing', async () => {
  const { store, controls, environment } = await launchStore({ scenario });
  controls.setBackendFault('sendReport', { delayMs: 5000 });
  await reportSession(store);

  await settleRequest(store.dispatch(deleteAccount()), 10_000);

  expect(listUploadRecordKeys(environment)).toEqual([]);
});
