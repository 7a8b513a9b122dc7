import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import { selectIsConnected } from '../../../src/store/slices/connectionSlice';
import { waitForConnection } from '../../../src/store/thunks/connectionThunks';
import { updatePreferences } from '../../../src/store/thunks/preferencesThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';

/** In the background, a minute after the adapter went out of range. */
async function launchOutOfRange({ scenario = paired, autoConnect }) {
  const launched = await launchStore({ scenario });
  await launched.store.dispatch(updatePreferences({ autoConnect }));
  launched.controls.setForeground(false);
  launched.controls.setInRange(false);
  await advanceTimers(60_000);
  return launched;
}

async function returnToRange({ controls }) {
  controls.setInRange(true);
  await advanceTimers(1000);
}

test('holds one pending connection and no timer', async () => {
  const { controls, environment } = await launchOutOfRange({
    autoConnect: true,
  });

  expect(controls.getSubscriptionCounts().pendingConnections).toBe(1);
  expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
});

test('issues the pending connection without waiting for a timer', async () => {
  const { controls } = await launchStore({ scenario: paired });
  controls.setForeground(false);

  controls.setInRange(false);
  await advanceTimers(0);

  expect(controls.getSubscriptionCounts().pendingConnections).toBe(1);
});

test.each([
  ['connects with autoConnect', { autoConnect: true }, true],
  ['does not connect without autoConnect', { autoConnect: false }, false],
  [
    'connects without autoConnect during a session',
    { autoConnect: false, scenario: charging },
    true,
  ],
])('%s', async (_, options, expectedIsConnected) => {
  const launched = await launchOutOfRange(options);

  await returnToRange(launched);

  expect(selectIsConnected(launched.store.getState())).toBe(
    expectedIsConnected,
  );
});

test('connects without autoConnect on returning to the foreground', async () => {
  const launched = await launchOutOfRange({ autoConnect: false });

  launched.controls.setForeground(true);
  await returnToRange(launched);

  expect(selectIsConnected(launched.store.getState())).toBe(true);
});

describe('waitForConnection', () => {
  test('connects without autoConnect', async () => {
    const launched = await launchOutOfRange({ autoConnect: false });

    const result = launched.store.dispatch(
      waitForConnection({ timeoutMs: 10_000 }),
    );
    await returnToRange(launched);

    expect(await result).toBe(true);
  });

  test('resolves false at the timeout and cancels its attempt', async () => {
    const { store, controls } = await launchOutOfRange({ autoConnect: false });

    const result = store.dispatch(waitForConnection({ timeoutMs: 10_000 }));
    await advanceTimers(10_000);

    expect(await result).toBe(false);
    expect(controls.getSubscriptionCounts().pendingConnections).toBe(0);
  });

  test('resolves false at once while no adapter is paired', async () => {
    const { store } = await launchStore();

    expect(await store.dispatch(waitForConnection({ timeoutMs: 10_000 }))).toBe(
      false,
    );
  });
});
