const HEADLESS_TASK_NAME = 'AdapterDetected';

/**
 * Launches the app on Android when the paired adapter powers up. iOS does that
 * by itself for a pending connection, so `AdapterDetection` is null there.
 */
export function createBackgroundDetection({ AdapterDetection, AppRegistry }) {
  return {
    /** Lasts over process termination and reboots, until `stopDetection`. */
    startDetection: deviceId => AdapterDetection?.startDetection(deviceId),

    stopDetection: () => AdapterDetection?.stopDetection(),

    /** After a detection, the process is kept running until `task` resolves. */
    registerTask(task) {
      AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => task);
    },
  };
}
