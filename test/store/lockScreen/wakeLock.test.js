import { charging } from '../../../dev/scenarios/baseScenarios';
import { advanceTimers } from '../../support/launchStore';
import {
  launchAndLock,
  pressLockScreenStop,
} from '../../support/lockScreenSupport';

function launchCharging() {
  return launchAndLock({ scenario: charging, platform: 'android' });
}

test('the wake lock is held while a Stop awaits its acknowledgment', async () => {
  const { controls, environment } = await launchCharging();
  controls.setFault('ignoreStop', true);

  pressLockScreenStop(controls);
  await advanceTimers(14_000);

  expect(environment.phone.appProcess.hasWakeLock).toBe(true);
});

test.each([
  ['a confirmed', false],
  ['an unconfirmed', true],
])('the wake lock is released after %s Stop', async (_, isStopIgnored) => {
  const { controls, environment } = await launchCharging();
  controls.setFault('ignoreStop', isStopIgnored);

  pressLockScreenStop(controls);
  await advanceTimers(17_000);

  expect(environment.phone.appProcess.hasWakeLock).toBe(false);
});
