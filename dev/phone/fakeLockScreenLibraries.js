import { createFakeLiveActivity } from './lockScreen/fakeLiveActivity';
import { createFakeNotifee } from './lockScreen/fakeNotifee';
import { updateLockScreenState } from './lockScreen/lockScreenState';

function createFakeAdapterDetection(phone) {
  return {
    startDetection: detectionDeviceId =>
      updateLockScreenState(phone, { detectionDeviceId }),
    stopDetection: () =>
      updateLockScreenState(phone, { detectionDeviceId: null }),
  };
}

/** `appProcess.headlessTasks` holds the tasks that the app has registered. */
export function createFakeLockScreenLibraries(phone, appProcess) {
  const isIos = phone.platform === 'ios';
  appProcess.headlessTasks = {};

  return {
    AdapterDetection: isIos ? null : createFakeAdapterDetection(phone),
    AppRegistry: {
      registerHeadlessTask(name, getTask) {
        appProcess.headlessTasks[name] = getTask();
      },
    },
    LiveActivity: isIos ? createFakeLiveActivity(phone, appProcess) : null,
    Notifee: createFakeNotifee(phone, appProcess),
  };
}
