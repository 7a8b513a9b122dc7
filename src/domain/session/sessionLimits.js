export const UNKNOWN_LIMITS = {
  carMaxV: null,
  carMaxA: null,
  chargerMaxV: null,
  chargerMaxA: null,
  chargerMaxKw: null,
};

/**
 * Keeps the latest non-zero value of each limit, because some chargers report 0
 * while they deliver. Returns `limits` itself when `session` changes nothing.
 */
export function mergeLimits(limits, session) {
  const changes = Object.keys(UNKNOWN_LIMITS)
    .filter(key => session[key] > 0 && session[key] !== limits[key])
    .map(key => [key, session[key]]);
  return changes.length > 0
    ? { ...limits, ...Object.fromEntries(changes) }
    : limits;
}
