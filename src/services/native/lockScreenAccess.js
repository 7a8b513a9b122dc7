export function createLockScreenAccess({ LiveActivity, Notifee, Platform }) {
  return {
    /**
     * Resolves whether a system setting limits the charging display: on iOS,
     * Live Activities are off; on Android, battery optimization keeps the
     * foreground service from starting in the background.
     */
    async isDisplayRestricted() {
      return Platform.OS === 'ios'
        ? !(await LiveActivity.areActivitiesEnabled())
        : Notifee.isBatteryOptimizationEnabled();
    },
  };
}
