import {
  signedIn,
  signedInNotLinked,
} from '../../../dev/scenarios/accountScenarios';
import { selectAccountLinkStatus } from '../../../src/store/selectors/accountSelectors';
import { selectLinkedAdapters } from '../../../src/store/slices/accountSlice';
import {
  linkAdapter,
  refreshLinkedAdapters,
  unlinkAdapter,
} from '../../../src/store/thunks/accountLinkThunks';
import { signOut } from '../../../src/store/thunks/accountThunks';
import { settleRequest, signInWithCode } from '../../support/accountSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

async function launchAsBuyer() {
  const app = await launchStore({ scenario: signedIn });
  await settleRequest(app.store.dispatch(signOut()));
  await signInWithCode(app, 'buyer@example.com');
  return app;
}

test('the next account does not inherit the link', async () => {
  const { store } = await launchAsBuyer();

  expect(selectAccountLinkStatus(store.getState())).toBe('notLinked');
});

test('a signed challenge moves the link to the new account', async () => {
  const { store, controls } = await launchAsBuyer();

  await settleRequest(store.dispatch(linkAdapter()));

  const { accounts, adapterLinks } = controls.getBackendState();
  expect(adapterLinks).toMatchObject([{ accountId: accounts[1].id }]);
  expect(selectAccountLinkStatus(store.getState())).toBe('linked');
});

test('the link is known offline after an app restart', async () => {
  const app = await launchStore({ scenario: signedInNotLinked });
  await settleRequest(app.store.dispatch(linkAdapter()));
  app.controls.setOnline(false);

  const store = await app.restartApp();

  expect(selectAccountLinkStatus(store.getState())).toBe('linked');
});

test('a slow list does not overwrite a more recent link', async () => {
  const { store, controls } = await launchStore({
    scenario: signedInNotLinked,
  });
  controls.setBackendFault('listLinkedAdapters', { delayMs: 5000 });
  store.dispatch(refreshLinkedAdapters());

  await settleRequest(store.dispatch(linkAdapter()));
  await advanceTimers(5000);

  expect(selectAccountLinkStatus(store.getState())).toBe('linked');
});

test('unlinking succeeds when the link has already moved', async () => {
  const { store, controls } = await launchStore({ scenario: signedIn });
  const [link] = selectLinkedAdapters(store.getState());
  controls.addAdapterLink({ accountId: 'buyer', serial: link.serial });

  await settleRequest(store.dispatch(unlinkAdapter(link)));

  expect(selectAccountLinkStatus(store.getState())).toBe('notLinked');
});
