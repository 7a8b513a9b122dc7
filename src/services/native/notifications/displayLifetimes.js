/**
 * How long the system may present each phase of the charging display without an
 * update. It enforces these while the app is suspended or terminated.
 */
export const DISPLAY_LIFETIMES_MS = {
  live: 30_000,
  stale: 2 * 60 * 60_000,
  ended: 60 * 60_000,
};
