import { computePowerKw } from './sessionTotals';

const POWER_WINDOW_MS = 60_000;
const MIN_MEAN_POWER_KW = 1;
const MIN_SOC_GAIN = 5;
/** The upper bound of the car's estimate in GB/T 27930. */
export const MAX_REMAINING_MINUTES = 600;
// A car without an estimate sends 0 or the upper bound.
const ABSENT_ESTIMATES = [null, 0, MAX_REMAINING_MINUTES];

/** Keeps the `{t, powerKw}` of the last 60 s. Returns a new array. */
export function addSampleToPowerWindow(powerWindow, sample) {
  const next = powerWindow.filter(({ t }) => sample.t - t < POWER_WINDOW_MS);
  next.push({ t: sample.t, powerKw: computePowerKw(sample) });
  return next;
}

/**
 * The car's estimate, or else an approximation of the time to 100%.
 *
 * @returns {?{minutes: number, isApproximate: boolean}}
 */
export function estimateRemainingTime({
  sample,
  totals,
  powerWindow,
  capacityWh,
}) {
  if (!ABSENT_ESTIMATES.includes(sample.remMin)) {
    return { minutes: sample.remMin, isApproximate: false };
  }
  const capacityKwh = estimateCapacityKwh(capacityWh, totals);
  const meanPowerKw =
    powerWindow.reduce((sum, { powerKw }) => sum + powerKw, 0) /
    powerWindow.length;
  if (sample.soc === null || !capacityKwh || meanPowerKw < MIN_MEAN_POWER_KW) {
    return null;
  }
  const remainingKwh = ((100 - sample.soc) / 100) * capacityKwh;
  return {
    minutes: Math.max(1, Math.round((remainingKwh / meanPowerKw) * 60)),
    isApproximate: true,
  };
}

function estimateCapacityKwh(capacityWh, { energyKwh, measuredSocGain }) {
  if (capacityWh) {
    return capacityWh / 1000;
  }
  return measuredSocGain >= MIN_SOC_GAIN
    ? (energyKwh / measuredSocGain) * 100
    : null;
}
