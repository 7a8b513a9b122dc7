const FIX_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 30_000,
  timeout: 20_000,
};

/** Single position fixes. The caller holds the location permission. */
export function createLocation(Geolocation) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getCurrentFix() {
      const { coords, timestamp } = await new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(resolve, reject, FIX_OPTIONS);
      });
      return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyMeters: coords.accuracy,
        takenAt: timestamp,
      };
    },
  };
}
