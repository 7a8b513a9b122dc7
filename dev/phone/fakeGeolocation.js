const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

/** Geolocation with a foreground permission: no fix in the background. */
export function createFakeGeolocation(phone, appProcess) {
  return {
    setRNConfiguration() {},

    async getCurrentPosition(onSuccess, onError) {
      await appProcess.waitIfTerminated();
      const { appState, location, permissions } = phone.state;
      if (permissions.location !== 'granted') {
        onError({ code: PERMISSION_DENIED, message: 'Permission denied' });
      } else if (location === null || appState !== 'active') {
        onError({ code: TIMEOUT, message: 'Location request timed out' });
      } else {
        const { lat, lon, accuracyMeters = 10, ageMs = 0 } = location;
        onSuccess({
          coords: { latitude: lat, longitude: lon, accuracy: accuracyMeters },
          timestamp: Date.now() - ageMs,
        });
      }
    },
  };
}
