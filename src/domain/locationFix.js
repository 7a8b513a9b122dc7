const MAX_FIX_AGE_MS = 60_000;
const EARTH_RADIUS_METERS = 6_371_000;

/** An older fix may be from the road to the charger, or from the last charger. */
export function isFreshFix({ takenAt }, nowMs) {
  return Math.abs(nowMs - takenAt) < MAX_FIX_AGE_MS;
}

/** The great-circle distance between two `{lat, lon}`, by the haversine formula. */
export function computeDistanceMeters(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}
