import {
  buildSample,
  computeChargingReadings,
  computeIdleReadings,
  computeSocIncrement,
} from './chargeCurve';

export const SAMPLE_INTERVAL_MS = 1000;

export const SIMULATED_EQUIPMENT = {
  chargerId: null,
  carVin: null,
  // With this capacity the session lasts exactly 12 minutes.
  capacityWh: 30_500,
  carMaxV: 480,
  carMaxA: 340,
  chargerMaxV: 920,
  chargerMaxA: 400,
  chargerMaxKw: 120,
};

const START_SOC = 20;
const CONDITIONS = {
  capacityWh: SIMULATED_EQUIPMENT.capacityWh,
  carMaxA: SIMULATED_EQUIPMENT.carMaxA,
  taperStartSoc: 37,
  targetSoc: 80,
  supplyMaxA: SIMULATED_EQUIPMENT.chargerMaxA,
  supplyMaxKw: SIMULATED_EQUIPMENT.chargerMaxKw,
};

const SETUP_STEPS = [
  { state: 'handshake', pendingStep: 'cableCheck', voltageRatio: 0 },
  { state: 'handshake', pendingStep: 'cableCheck', voltageRatio: 0 },
  { state: 'precharge', voltageRatio: 0.5 },
  { state: 'precharge', voltageRatio: 1 },
];

/**
 * @typedef {object} ScriptStep One second of the simulated session.
 * @property {string} state
 * @property {string|null} pendingStep
 * @property {string|null} endReason
 * @property {object|null} sample Null in the last step, which ends the session.
 */

/** @returns {ScriptStep[]} The session up to the car's target SoC. */
export function buildSimulationScript() {
  const script = [];
  let socPercent = START_SOC;
  SETUP_STEPS.forEach(({ voltageRatio, ...step }) => {
    const readings = computeIdleReadings({ socPercent, voltageRatio });
    appendStep(script, { ...step, readings });
  });
  while (script.at(-1).sample.soc < CONDITIONS.targetSoc) {
    const readings = computeChargingReadings(CONDITIONS, {
      socPercent,
      chargingSeconds: script.length - SETUP_STEPS.length,
    });
    appendStep(script, { state: 'charging', readings });
    socPercent += computeSocIncrement(readings, CONDITIONS.capacityWh);
  }
  return addShutdownSteps(script, 'car');
}

/** @returns {ScriptStep[]} A copy of `steps` that stops and ends after them. */
export function addShutdownSteps(steps, endReason) {
  const script = [...steps];
  const readings = computeIdleReadings({
    socPercent: script.at(-1).sample.soc,
    voltageRatio: 1,
  });
  appendStep(script, { state: 'stopping', readings });
  appendStep(script, { state: 'stopping', readings });
  appendStep(script, { state: 'ended', endReason });
  return script;
}

function appendStep(
  script,
  { state, pendingStep = null, endReason = null, readings },
) {
  const t = script.length * SAMPLE_INTERVAL_MS;
  const sample = readings ? buildSample({ t, state, readings }) : null;
  script.push({ state, pendingStep, endReason, sample });
}
