import { signedIn } from '../../../dev/scenarios/accountScenarios';
import { DRIVER_EMAIL } from '../../../dev/scenarios/accountSetup';
import {
  selectAccount,
  selectExpiredEmail,
  selectIsSignedIn,
} from '../../../src/store/slices/accountSlice';
import {
  deleteAccount,
  signOut,
} from '../../../src/store/thunks/accountThunks';
import { settleRequest, signInWithCode } from '../../support/accountSupport';
import { launchStore } from '../../support/launchStore';

function listTokens(controls) {
  return Object.keys(controls.getBackendState().tokens);
}

test('a sign-in survives an app restart', async () => {
  const app = await launchStore();
  await signInWithCode(app);

  const store = await app.restartApp();

  expect(selectAccount(store.getState()).email).toBe(DRIVER_EMAIL);
});

test('the token is stored only in the keychain', async () => {
  const app = await launchStore();

  await signInWithCode(app);

  const [token] = listTokens(app.controls);
  const { secrets, ...otherPhoneState } = app.environment.phone.state;
  expect(JSON.stringify(secrets)).toContain(token);
  expect(JSON.stringify([otherPhoneState, app.store.getState()])).not.toContain(
    token,
  );
});

test('stays signed out when the token cannot be stored', async () => {
  const app = await launchStore();
  app.controls.setDiskFull(true);

  const error = await signInWithCode(app);

  expect(error.kind).toBe('storage');
  expect(selectIsSignedIn(app.store.getState())).toBe(false);
});

test('a keychain read error at launch does not sign out', async () => {
  const { controls, restartApp } = await launchStore({ scenario: signedIn });
  controls.setKeychainLocked(true);

  const store = await restartApp();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('the keychain item of an earlier installation does not sign in', async () => {
  const { environment, restartApp } = await launchStore({ scenario: signedIn });
  environment.phone.updateState({ records: {}, files: {} });

  const store = await restartApp();

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectExpiredEmail(store.getState())).toBeNull();
});

test('a backup restored without its keychain is an expired sign-in', async () => {
  const { environment, restartApp } = await launchStore({ scenario: signedIn });
  environment.phone.updateState({ secrets: {} });

  const store = await restartApp();

  expect(selectExpiredEmail(store.getState())).toBe(DRIVER_EMAIL);
});

test('signing out revokes the token', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });

  await settleRequest(store.dispatch(signOut()));

  expect(listTokens(controls)).toEqual([]);
});

test('signing out does not wait for the server', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });
  controls.setBackendFault('signOut', { isHanging: true });

  await settleRequest(store.dispatch(signOut()), 0);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test.each([
  ['signing out offline', signOut, false],
  ['deleting the account', deleteAccount, true],
])(
  '%s leaves no token or email on the phone',
  async (_, createThunk, isOnline) => {
    const { store, controls, environment } = await launchStore({
      scenario: signedIn,
    });
    const [token] = listTokens(controls);
    controls.setOnline(isOnline);

    await settleRequest(store.dispatch(createThunk()));

    const storedText = JSON.stringify(environment.phone.state);
    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(DRIVER_EMAIL);
  },
);
