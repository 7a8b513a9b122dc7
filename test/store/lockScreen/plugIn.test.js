import {
  charging,
  firstLaunch,
  paired,
} from '../../../dev/scenarios/baseScenarios';
import {
  adapterPaired,
  selectPairedAdapter,
} from '../../../src/store/slices/adapterSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { updatePreferences } from '../../../src/store/thunks/preferencesThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  CONNECTION_MS,
  launchAndLock,
  launchWithFakeNotifier,
  pairedInManualMode,
} from '../../support/lockScreenSupport';

describe('the plug-in prompt', () => {
  async function plugIn(options) {
    const app = await launchWithFakeNotifier({
      scenario: pairedInManualMode,
      ...options,
    });
    app.controls.plugIn();
    await advanceTimers(CONNECTION_MS);
    return { ...app, prompt: app.notifier.getVisible('prompt') };
  }

  test('offers Start in manual mode', async () => {
    const { prompt } = await plugIn();

    expect(prompt).toMatchObject({
      body: 'Adapter connected – start charging?',
      canStart: true,
    });
  });

  test('only informs in automatic mode', async () => {
    const { prompt } = await plugIn({ scenario: paired });

    expect(prompt.canStart).toBe(false);
  });

  test('is not shown while the app is open', async () => {
    const { notifier } = await plugIn({ isLocked: false });

    expect(notifier.listShown('prompt')).toEqual([]);
  });

  test('Start starts the session and removes the prompt', async () => {
    const { controls, notifier, prompt } = await plugIn();

    notifier.emitAction('start', prompt.sessionKey);
    await advanceTimers(10_000);

    expect(controls.getAdapterState().state).toBe('charging');
    expect(notifier.getVisible('prompt')).toBeNull();
  });

  test('Start for an earlier session sends nothing', async () => {
    const { controls, notifier, prompt } = await plugIn();
    controls.plugIn();
    await advanceTimers(CONNECTION_MS);

    await notifier.emitAction('start', prompt.sessionKey);
    await advanceTimers(1000);

    expect(controls.getReceivedRequests('startCharging')).toEqual([]);
  });

  test('Dismiss sends nothing', async () => {
    const { controls, notifier, prompt } = await plugIn();

    await notifier.emitAction('dismiss', prompt.sessionKey);
    await advanceTimers(1000);

    expect(controls.getAdapterState().pendingStep).toBe('start');
    expect(notifier.getVisible('prompt')).toBeNull();
  });

  test('stays, and is not repeated, over a reconnection and a restart', async () => {
    const { controls, notifier, prompt, restartApp } = await plugIn();

    controls.dropConnection();
    await advanceTimers(CONNECTION_MS);
    await restartApp();

    expect(notifier.listShown('prompt')).toHaveLength(1);
    expect(notifier.getVisible('prompt')).toBe(prompt);
  });

  test('is shown again for the next session', async () => {
    const { controls, notifier, prompt } = await plugIn();

    controls.plugIn();
    await advanceTimers(CONNECTION_MS);

    expect(notifier.getVisible('prompt').sessionKey).not.toBe(
      prompt.sessionKey,
    );
  });

  test('is removed when the adapter is unplugged', async () => {
    const { controls, notifier } = await plugIn();

    controls.unplug();
    await advanceTimers(1000);

    expect(notifier.getVisible('prompt')).toBeNull();
  });
});

test('the notification permission is requested after pairing, not at launch', async () => {
  const { controls, environment, store } = await launchStore({
    scenario: firstLaunch,
  });
  expect(environment.phone.calls.permissionRequests).toEqual([]);

  store.dispatch(adapterPaired(controls.issuePairing()));
  await advanceTimers(0);

  expect(environment.phone.calls.permissionRequests).toEqual(['notifications']);
});

describe('detection on Android', () => {
  const options = { scenario: paired, platform: 'android' };

  test('scans for the paired adapter', async () => {
    const { controls, store } = await launchStore(options);

    expect(controls.getLockScreen().detectionDeviceId).toBe(
      selectPairedAdapter(store.getState()).deviceId,
    );
  });

  test.each([
    ['auto-connect is turned off', updatePreferences({ autoConnect: false })],
    ['the adapter is unpaired', unpairAdapter()],
  ])('stops when %s', async (description, thunk) => {
    const { controls, store } = await launchStore(options);

    store.dispatch(thunk);
    await advanceTimers(1000);

    expect(controls.getLockScreen().detectionDeviceId).toBeNull();
  });

  test('the headless task lasts until the session ends', async () => {
    const { controls, environment } = await launchAndLock({
      ...options,
      scenario: charging,
    });
    const onFinish = jest.fn();

    environment.phone.appProcess.headlessTasks.AdapterDetected().then(onFinish);
    await advanceTimers(60_000);
    expect(onFinish).not.toHaveBeenCalled();

    controls.endSession();
    await advanceTimers(1000);
    expect(onFinish).toHaveBeenCalled();
  });
});
