import { charging } from '../../dev/scenarios/baseScenarios';
import { advanceTimers } from '../support/launchStore';
import {
  CONNECTION_MS,
  getDisplayText,
  launchAndLock,
  pressLockScreenStop,
  terminateWithDisplay,
} from '../support/lockScreenSupport';

const STOP_MS = 4000;
const ENDED_BY_USER = { state: 'ended', session: { endReason: 'user' } };

describe.each(['ios', 'android'])(
  'check 6: lock-screen stop on %s',
  platform => {
    test('Stop ends the session', async () => {
      const { controls } = await launchAndLock({
        scenario: charging,
        platform,
      });

      pressLockScreenStop(controls);
      await advanceTimers(STOP_MS);

      expect(controls.getAdapterState()).toMatchObject(ENDED_BY_USER);
      expect(getDisplayText(controls)).toMatch(/^Ended · \d+% · [\d.]+ kWh/);
      expect(controls.getLockScreen().sounds).toEqual([]);
    });

    test('Stop ends the session when it has to launch the app', async () => {
      const { controls, restartApp } = await launchAndLock({
        scenario: charging,
        platform,
      });
      await terminateWithDisplay({ controls, restartApp });

      pressLockScreenStop(controls);
      await restartApp({ startupMs: CONNECTION_MS + STOP_MS });

      expect(controls.getAdapterState()).toMatchObject(ENDED_BY_USER);
      expect(controls.getReceivedRequests('stopCharging')).toHaveLength(1);
      expect(getDisplayText(controls)).toMatch(/^Ended/);
    });

    test('Stop on the display of an earlier session sends nothing', async () => {
      const { controls, restartApp } = await launchAndLock({
        scenario: charging,
        platform,
      });
      await terminateWithDisplay({ controls, restartApp });
      controls.plugIn();
      controls.fastForward(60);

      pressLockScreenStop(controls);
      await restartApp({ startupMs: CONNECTION_MS + STOP_MS });

      expect(controls.getReceivedRequests('stopCharging')).toEqual([]);
      expect(getDisplayText(controls)).toMatch(/^Charging/);
    });

    test('an unacknowledged Stop is reported as unconfirmed', async () => {
      const { controls } = await launchAndLock({
        scenario: charging,
        platform,
      });
      controls.setFault('ignoreStop', true);

      pressLockScreenStop(controls);
      await advanceTimers(16_000);

      expect(getDisplayText(controls)).toMatch(
        /^Charging.*Couldn’t confirm the stop. Use the charger’s stop button./,
      );
      expect(controls.getLockScreen().sounds).toEqual(['stopWarning']);
    });

    test('a Stop that launches the app out of range says that it was not sent', async () => {
      const { controls, restartApp } = await launchAndLock({
        scenario: charging,
        platform,
      });
      await terminateWithDisplay({ controls, restartApp });
      controls.setInRange(false);

      pressLockScreenStop(controls);
      await restartApp({ startupMs: 20_000 });

      expect(getDisplayText(controls)).toContain(
        'Not connected, so Stop wasn’t sent.',
      );
      expect(controls.getLockScreen().sounds).toEqual(['stopWarning']);
    });
  },
);

describe('check 6: without the notification permission', () => {
  async function chargingWithoutPermission(environment) {
    await charging(environment);
    environment.controls.setPermission('notifications', 'blocked');
  }

  test('Stop on the Live Activity ends the session', async () => {
    const { controls } = await launchAndLock({
      scenario: chargingWithoutPermission,
      platform: 'ios',
    });

    controls.pressActivityStop();
    await advanceTimers(STOP_MS);

    expect(controls.getAdapterState()).toMatchObject(ENDED_BY_USER);
  });

  test('Android shows nothing, and keeps the service and the connection', async () => {
    const { controls } = await launchAndLock({
      scenario: chargingWithoutPermission,
      platform: 'android',
    });

    await advanceTimers(10_000);

    expect(controls.getLockScreen()).toMatchObject({
      notifications: [],
      hasForegroundService: true,
    });
    expect(controls.getAdapterState().isAuthenticated).toBe(true);
  });
});
