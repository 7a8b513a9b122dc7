export function createDevice(DeviceInfo, Platform) {
  return {
    platform: Platform.OS,

    getAppVersion: () => DeviceInfo.getVersion(),

    /** Resolves null for an unknown level: -1 on iOS, 0 on Android. */
    async getBatteryPercent() {
      const level = await DeviceInfo.getBatteryLevel();
      return level > 0 ? Math.round(level * 100) : null;
    },
  };
}
