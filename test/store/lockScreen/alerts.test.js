import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import { selectSessionNumber } from '../../../src/store/selectors/sessionSelectors';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers } from '../../support/launchStore';
import {
  CONNECTION_MS,
  launchWithFakeNotifier,
} from '../../support/lockScreenSupport';

describe('the end alert', () => {
  test.each([
    { endReason: 'charger', isLocked: true, expectedCount: 1 },
    { endReason: 'charger', isLocked: false, expectedCount: 1 },
    { endReason: 'fault', isLocked: true, expectedCount: 1 },
    { endReason: 'car', isLocked: true, expectedCount: 1 },
    { endReason: 'car', isLocked: false, expectedCount: 0 },
    { endReason: 'adapterButton', isLocked: true, expectedCount: 0 },
  ])(
    'is shown $expectedCount times for $endReason with isLocked $isLocked',
    async ({ endReason, isLocked, expectedCount }) => {
      const { controls, notifier } = await launchWithFakeNotifier({
        scenario: charging,
        isLocked,
      });

      controls.endSession({ endReason });
      await advanceTimers(CONNECTION_MS);

      expect(notifier.listShown('endAlert')).toHaveLength(expectedCount);
    },
  );

  test('reports a fault whose status no longer names the session', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });

    controls.sendMessage({
      event: 'status',
      data: { state: 'fault', pendingStep: null, session: null },
    });
    await advanceTimers(100);

    expect(notifier.getVisible('endAlert').body).toMatch(/^Stopped by a fault/);
  });

  test('is not repeated after a reconnection or a restart', async () => {
    const { controls, notifier, restartApp } = await launchWithFakeNotifier({
      scenario: charging,
    });
    controls.endSession({ endReason: 'charger' });
    await advanceTimers(1000);

    controls.dropConnection();
    await advanceTimers(CONNECTION_MS);
    await restartApp();

    expect(notifier.listShown('endAlert')).toHaveLength(1);
  });

  test('explains an attempt that delivered no energy', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: paired,
    });
    controls.plugIn({ holdAt: 'payment' });
    await advanceTimers(CONNECTION_MS);

    controls.endSession({ endReason: 'fault', faultCode: 'paymentTimeout' });
    await advanceTimers(1000);

    expect(notifier.getVisible('endAlert')).toMatchObject({
      title: 'Charging didn’t start',
      body: expect.stringMatching(/^Payment wasn’t confirmed/),
    });
  });

  test('is not shown for a pause at 0 A', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });

    controls.overrideSample({ a: 0 });
    await advanceTimers(3000);

    expect(notifier.listShown('endAlert')).toEqual([]);
  });

  test('is removed when the next session starts', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });
    controls.endSession({ endReason: 'charger' });
    await advanceTimers(1000);

    controls.plugIn();
    await advanceTimers(1000);

    expect(notifier.getVisible('endAlert')).toBeNull();
  });
});

describe('the Stop warning', () => {
  function pressStop(notifier) {
    notifier.emitAction('stop', notifier.getVisible('charging').sessionKey);
  }

  test('reports a Stop without a connection, which is never sent later', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });
    controls.setInRange(false);
    await advanceTimers(1000);

    pressStop(notifier);
    await advanceTimers(11_000);
    controls.setInRange(true);
    await advanceTimers(CONNECTION_MS);

    expect(controls.getReceivedRequests('stopCharging')).toEqual([]);
    expect(notifier.getVisible('stopWarning').title).toBe(
      'Not connected, so Stop wasn’t sent.',
    );
  });

  test('reports a Stop that a suspension made overdue', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });
    controls.setInRange(false);
    await advanceTimers(1000);

    pressStop(notifier);
    jest.setSystemTime(Date.now() + 10 * 60_000);
    controls.setInRange(true);
    await advanceTimers(CONNECTION_MS);

    expect(controls.getReceivedRequests('stopCharging')).toEqual([]);
    expect(notifier.listShown('stopWarning')).toHaveLength(1);
  });

  test('reaches a driver who tapped Stop in the app and locked the phone', async () => {
    const { controls, notifier, store } = await launchWithFakeNotifier({
      scenario: charging,
      isLocked: false,
    });
    controls.setFault('ignoreStop', true);

    store.dispatch(
      stopCharging({ sessionNumber: selectSessionNumber(store.getState()) }),
    );
    controls.setForeground(false);
    await advanceTimers(16_000);

    expect(notifier.getVisible('stopWarning').title).toBe(
      'Couldn’t confirm the stop.',
    );
  });

  test('is removed when the session ends', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });
    controls.setFault('ignoreStop', true);
    pressStop(notifier);
    await advanceTimers(16_000);

    controls.endSession({ endReason: 'charger' });
    await advanceTimers(1000);

    expect(notifier.getVisible('stopWarning')).toBeNull();
  });

  test('is not shown for a double tap, which sends one Stop', async () => {
    const { controls, notifier } = await launchWithFakeNotifier({
      scenario: charging,
    });

    pressStop(notifier);
    pressStop(notifier);
    await advanceTimers(CONNECTION_MS);

    expect(controls.getReceivedRequests('stopCharging')).toHaveLength(1);
    expect(notifier.listShown('stopWarning')).toEqual([]);
  });
});
