import { scaleLinear } from 'd3-scale';
import { MAX_REMAINING_MINUTES } from '../../domain/session/remainingTime';

const ESTIMATE_SOC_STEP = 5;
const RAMP_AMPS_PER_SECOND = 16;
const REQUESTED_VOLTS = 438;
const SECONDS_PER_HOUR = 3600;

/**
 * @typedef {object} ChargeConditions
 * @property {number} capacityWh
 * @property {number} carMaxA Current that the car requests before its taper.
 * @property {number} taperStartSoc
 * @property {number} targetSoc
 * @property {number} supplyMaxA
 * @property {number} supplyMaxKw
 */

const getPackVolts = scaleLinear(
  [0, 20, 62, 80, 100],
  [340, 376, 400, 413, 432],
).clamp(true);

// Maps progress from taperStartSoc (0) to a full pack (1) to a share of carMaxA.
const getTaperFactor = scaleLinear([0, 0.6, 1], [1, 0.45, 0.06]).clamp(true);

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** Readings while no current flows, with the output at `voltageRatio` of the pack's. */
export function computeIdleReadings({ socPercent, voltageRatio }) {
  return {
    soc: Math.floor(socPercent),
    v: roundToTenth(getPackVolts(socPercent) * voltageRatio),
    a: 0,
    vReq: null,
    aReq: null,
    remMin: null,
  };
}

/**
 * Readings `chargingSeconds` after the current began to rise.
 *
 * @param {ChargeConditions} conditions
 */
export function computeChargingReadings(
  conditions,
  { socPercent, chargingSeconds },
) {
  const { volts, amps, requestedAmps } = computeSteadyState(
    conditions,
    socPercent,
  );
  const rampAmps = (chargingSeconds + 1) * RAMP_AMPS_PER_SECOND;
  return {
    soc: Math.floor(socPercent),
    v: volts,
    a: roundToTenth(Math.min(amps, rampAmps)),
    vReq: REQUESTED_VOLTS,
    aReq: roundToTenth(requestedAmps),
    remMin: computeRemainingMinutes(conditions, socPercent),
  };
}

/** Completes `readings` to a sample. */
export function buildSample({ t, state, readings }) {
  const pkw = roundToTenth((readings.v * readings.a) / 1000);
  return { t, state, pkw, ...readings };
}

/** The SoC, in percentage points, that one second at `v` and `a` adds. */
export function computeSocIncrement({ v, a }, capacityWh) {
  return (100 * v * a) / SECONDS_PER_HOUR / capacityWh;
}

function computeSteadyState(conditions, socPercent) {
  const { carMaxA, taperStartSoc, supplyMaxA, supplyMaxKw } = conditions;
  const volts = roundToTenth(getPackVolts(socPercent));
  const taperProgress = (socPercent - taperStartSoc) / (100 - taperStartSoc);
  const requestedAmps = carMaxA * getTaperFactor(taperProgress);
  const amps = Math.min(
    requestedAmps,
    supplyMaxA,
    (supplyMaxKw * 1000) / volts,
  );
  return { volts, amps, requestedAmps };
}

function computeRemainingMinutes(conditions, socPercent) {
  const { capacityWh, targetSoc } = conditions;
  let remainingSeconds = 0;
  for (let soc = socPercent; soc < targetSoc; soc += ESTIMATE_SOC_STEP) {
    const socStep = Math.min(ESTIMATE_SOC_STEP, targetSoc - soc);
    const { volts, amps } = computeSteadyState(conditions, soc + socStep / 2);
    remainingSeconds +=
      socStep / computeSocIncrement({ v: volts, a: amps }, capacityWh);
  }
  // 0 would mean that the car has no estimate.
  return Math.min(
    MAX_REMAINING_MINUTES,
    Math.max(1, Math.ceil(remainingSeconds / 60)),
  );
}
