import { paired } from '../../dev/scenarios/baseScenarios';
import { createStore } from '../../src/store/createStore';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import {
  advanceTimers,
  launchStore,
  prepareEnvironment,
  STARTUP_MS,
} from './launchStore';

/** Enough fake time for a background connection and the first readings. */
export const CONNECTION_MS = 5000;

export async function pairedInManualMode(environment) {
  await paired(environment);
  environment.controls.setAdapterSettings({ chargingMode: 'manual' });
}

/** Opens the app with the recording Notifier, then locks the phone. */
export async function launchWithFakeNotifier({ isLocked = true, ...options }) {
  const environment = await prepareEnvironment(options);
  const notifier = createFakeNotifier();

  async function startProcess() {
    const store = createStore({ ...environment.launchServices(), notifier });
    await advanceTimers(STARTUP_MS);
    return store;
  }

  const store = await startProcess();
  environment.controls.setForeground(!isLocked);
  await advanceTimers(0);
  return {
    controls: environment.controls,
    notifier,
    store,
    restartApp: startProcess,
  };
}

/** Opens the app with the real Notifier, then locks the phone. */
export async function launchAndLock(options) {
  const app = await launchStore(options);
  app.controls.setForeground(false);
  await advanceTimers(0);
  return app;
}

/**
 * Ends the app's process and leaves its display. Android removes a service's
 * notification with its process, so a background launch first replaces that
 * with an ordinary one.
 */
export async function terminateWithDisplay({ controls, restartApp }) {
  await restartApp({ startupMs: CONNECTION_MS });
  controls.terminateApp();
}

/** Presses Stop on the Live Activity, or else on the notification. */
export function pressLockScreenStop(controls) {
  if (controls.getLockScreen().activity) {
    controls.pressActivityStop();
  } else {
    controls.pressNotificationAction('Stop');
  }
}

/** The text of the charging display, whichever form it has. */
export function getDisplayText(controls) {
  const { activity, notifications } = controls.getLockScreen();
  const notification = notifications.find(({ id }) =>
    id.startsWith('charging'),
  );
  const texts = activity
    ? [
        activity.statusText,
        activity.socText,
        activity.valueText,
        activity.warningText,
      ]
    : [notification?.title, notification?.body];
  return texts.filter(Boolean).join(' · ');
}
