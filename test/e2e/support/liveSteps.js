// Shown once the log has filled in the 18 minutes of the `charging` scenario.
export const BACKFILLED_ENERGY = /^\d\d\.\d kWh$/;

export function waitForBackfill({ waitForText }) {
  return waitForText(BACKFILLED_ENERGY);
}
