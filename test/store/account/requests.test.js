import { signedIn } from '../../../dev/scenarios/accountScenarios';
import { DRIVER_EMAIL } from '../../../dev/scenarios/accountSetup';
import {
  selectAccount,
  selectExpiredEmail,
  selectIsSignedIn,
} from '../../../src/store/slices/accountSlice';
import { selectIsConnected } from '../../../src/store/slices/connectionSlice';
import { callAsAccount } from '../../../src/store/thunks/accountRequestThunks';
import { signOut } from '../../../src/store/thunks/accountThunks';
import { settleRequest, signInWithCode } from '../../support/accountSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

const SLOW_RESPONSE_MS = 10_000;

function createChallenge(options) {
  return callAsAccount(accountApi => accountApi.createLinkChallenge(), options);
}

/** Signs out and in as `email` while a request is pending; resolves its outcome. */
async function switchAccountDuringRequest(app, { email, status }) {
  app.controls.setBackendFault('createLinkChallenge', {
    status,
    delayMs: SLOW_RESPONSE_MS,
  });
  const outcome = app.store.dispatch(createChallenge()).catch(error => error);
  await advanceTimers(100);
  await settleRequest(app.store.dispatch(signOut()));
  await signInWithCode(app, email);
  return settleRequest(outcome, SLOW_RESPONSE_MS);
}

test('a 401 ends the sign-in and records that it expired', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });
  controls.expireTokens();

  await settleRequest(store.dispatch(createChallenge()));

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectExpiredEmail(store.getState())).toBe(DRIVER_EMAIL);
});

test('a 401 leaves the adapter connected', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });
  controls.expireTokens();

  await settleRequest(store.dispatch(createChallenge()));

  expect(selectIsConnected(store.getState())).toBe(true);
});

test('an expired sign-in is still reported after a restart', async () => {
  const app = await launchStore({ scenario: signedIn });
  app.controls.expireTokens();
  await settleRequest(app.store.dispatch(createChallenge()));
  app.controls.setOnline(false);

  const store = await app.restartApp();

  expect(selectExpiredEmail(store.getState())).toBe(DRIVER_EMAIL);
});

test.each(['other@example.com', DRIVER_EMAIL])(
  'a late 401 for an old token does not sign out %s',
  async email => {
    const app = await launchStore({ scenario: signedIn });

    await switchAccountDuringRequest(app, { email, status: 401 });

    expect(selectAccount(app.store.getState()).email).toBe(email);
  },
);

test('a late result is withheld from the next account', async () => {
  const app = await launchStore({ scenario: signedIn });

  const outcome = await switchAccountDuringRequest(app, {
    email: 'other@example.com',
  });

  expect(outcome.kind).toBe('unauthorized');
});

test('sends nothing for an accountId that is not signed in', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });

  const error = await settleRequest(
    store.dispatch(createChallenge({ accountId: 'other' })),
  );

  expect(error.kind).toBe('unauthorized');
  expect(controls.getBackendRequests('createLinkChallenge')).toEqual([]);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a keychain read error fails the request and keeps the sign-in', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });
  controls.setKeychainLocked(true);

  const error = await settleRequest(store.dispatch(createChallenge()));

  expect(error.kind).toBe('storage');
  expect(selectIsSignedIn(store.getState())).toBe(true);
});
