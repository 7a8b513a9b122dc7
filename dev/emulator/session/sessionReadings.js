import {
  computeChargingReadings,
  computeIdleReadings,
  computeSocIncrement,
} from '../../../src/services/simulation/chargeCurve';
import { DEFAULT_SESSION_OPTIONS } from './sessionState';

/** A car or charger that reports null or 0 still has a physical value. */
function getPhysicalValue(session, key) {
  return session[key] || DEFAULT_SESSION_OPTIONS[key];
}

/** The battery model's readings for the current second of `session`. */
export function computeReadings(session, powerLimitKw) {
  const { phase, phaseSeconds, socPercent } = session;
  if (phase !== 'charging') {
    const voltageRatios = {
      precharge: Math.min(1, (phaseSeconds + 1) / 2),
      stopping: 1,
    };
    return computeIdleReadings({
      socPercent,
      voltageRatio: voltageRatios[phase] ?? 0,
    });
  }
  const conditions = {
    capacityWh: getPhysicalValue(session, 'capacityWh'),
    carMaxA: getPhysicalValue(session, 'carMaxA'),
    taperStartSoc: session.taperStartSoc,
    targetSoc: session.targetSoc,
    supplyMaxA: getPhysicalValue(session, 'chargerMaxA'),
    supplyMaxKw: Math.min(
      getPhysicalValue(session, 'chargerMaxKw'),
      powerLimitKw,
    ),
  };
  return computeChargingReadings(conditions, {
    socPercent,
    chargingSeconds: phaseSeconds,
  });
}

/** The SoC after one more second at the latest sample's power. */
export function computeNextSoc(session) {
  const increment = computeSocIncrement(
    session.recentSamples.at(-1),
    getPhysicalValue(session, 'capacityWh'),
  );
  return Math.min(100, session.socPercent + Math.max(0, increment));
}

/** Overrides `readings`. Current and power stay zero outside `charging`. */
export function applySampleOverride({ readings, phase, sampleOverride }) {
  const overriddenReadings = { ...readings, ...sampleOverride };
  return phase === 'charging'
    ? overriddenReadings
    : { ...overriddenReadings, a: 0, pkw: 0 };
}
