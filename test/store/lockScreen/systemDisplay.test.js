import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  CONNECTION_MS,
  getDisplayText,
  launchAndLock,
  pairedInManualMode,
  terminateWithDisplay,
} from '../../support/lockScreenSupport';

function hasSystemDisplay(controls) {
  const { activity, hasForegroundService } = controls.getLockScreen();
  return activity !== null || hasForegroundService;
}

describe.each(['ios', 'android'])('the lock screen on %s', platform => {
  async function plugInWhileLocked(options) {
    const app = await launchAndLock({ scenario: paired, platform });
    app.controls.plugIn(options);
    await advanceTimers(12_000);
    return app;
  }

  test('an end by the charger at 43% sounds one alert', async () => {
    const { controls } = await launchStore({ scenario: paired, platform });
    controls.plugIn({ startSoc: 43 });
    await advanceTimers(12_000);
    controls.setForeground(false);

    controls.endSession({ endReason: 'charger' });
    await advanceTimers(10_000);

    expect(controls.getLockScreen()).toMatchObject({
      sounds: ['endAlert'],
      notifications: [
        {
          title: 'Charging ended at 43%',
          body: expect.stringMatching(/^Ended by the charger/),
        },
      ],
      hasForegroundService: false,
    });
  });

  test('a refused display falls back to a notification that dates its values', async () => {
    const { controls } = await plugInWhileLocked();

    expect(hasSystemDisplay(controls)).toBe(false);
    expect(getDisplayText(controls)).toMatch(
      /^Charging · \d+% · .* kW.* · as of 14:32$/,
    );
  });

  test('Stop works on the fallback notification', async () => {
    const { controls } = await plugInWhileLocked();

    controls.pressNotificationAction('Stop');
    await advanceTimers(4000);

    expect(controls.getAdapterState().session.endReason).toBe('user');
  });

  test('opening the app replaces the fallback notification', async () => {
    const { controls } = await plugInWhileLocked();

    controls.setForeground(true);
    await advanceTimers(0);

    expect(hasSystemDisplay(controls)).toBe(true);
    expect(
      JSON.stringify(controls.getLockScreen().notifications),
    ).not.toContain('as of');
  });

  test('values turn stale when samples cease', async () => {
    const { controls } = await launchAndLock({ scenario: charging, platform });

    controls.setFault('stopSamples', true);
    await advanceTimers(6000);

    expect(getDisplayText(controls)).toMatch(/^Not updating/);
  });

  test('a launch removes the display of a session that is over', async () => {
    const { controls, restartApp } = await launchAndLock({
      scenario: charging,
      platform,
    });
    await terminateWithDisplay({ controls, restartApp });
    controls.unplug();
    expect(getDisplayText(controls)).toMatch(/^Charging/);

    await restartApp({ startupMs: CONNECTION_MS });

    expect(hasSystemDisplay(controls)).toBe(false);
    expect(getDisplayText(controls)).not.toMatch(/^Charging/);
  });

  test('a launch removes the display when the adapter does not answer', async () => {
    const { controls, restartApp } = await launchAndLock({
      scenario: charging,
      platform,
    });
    await terminateWithDisplay({ controls, restartApp });
    controls.setInRange(false);

    await restartApp({ startupMs: 16_000 });

    expect(getDisplayText(controls)).toBe('');
  });

  test('Start works when it has to launch the app', async () => {
    const { controls, restartApp } = await launchAndLock({
      scenario: pairedInManualMode,
      platform,
    });
    controls.plugIn();
    await advanceTimers(CONNECTION_MS);
    controls.terminateApp();

    controls.pressNotificationAction('Start');
    await restartApp({ startupMs: 10_000 });

    expect(controls.getAdapterState().state).toBe('charging');
    expect(hasSystemDisplay(controls)).toBe(true);
  });
});

describe('after the process is terminated', () => {
  test('the Live Activity expires within 30 s', async () => {
    const { controls } = await launchAndLock({
      scenario: charging,
      platform: 'ios',
    });
    await advanceTimers(60_000);
    expect(controls.getLockScreen().activity.isExpired).toBe(false);

    controls.terminateApp();
    await advanceTimers(30_000);

    expect(controls.getLockScreen().activity.isExpired).toBe(true);
  });

  test('a background launch continues the Live Activity', async () => {
    const { controls, restartApp } = await launchAndLock({
      scenario: charging,
      platform: 'ios',
    });

    await restartApp({ startupMs: 60_000 });

    expect(controls.getLockScreen()).toMatchObject({
      activity: { phase: 'live', isExpired: false },
      notifications: [],
    });
  });

  test("Android's fallback notification times out within 30 s", async () => {
    const { controls, restartApp } = await launchAndLock({
      scenario: charging,
      platform: 'android',
    });
    await restartApp({ startupMs: 60_000 });
    expect(getDisplayText(controls)).toMatch(/^Charging/);

    controls.terminateApp();
    await advanceTimers(30_000);

    expect(getDisplayText(controls)).toBe('');
  });
});

test('the foreground service ends after the adapter has been away for hours', async () => {
  const { controls } = await launchAndLock({
    scenario: charging,
    platform: 'android',
  });

  controls.setInRange(false);
  await advanceTimers(125 * 60_000);

  expect(controls.getLockScreen()).toMatchObject({
    hasForegroundService: false,
    notifications: [],
  });
});
