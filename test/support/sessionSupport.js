import { hexToBytes } from '@noble/hashes/utils.js';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { paired } from '../../dev/scenarios/baseScenarios';
import { decodeLogEntry } from './decodeLogEntry';

/** The retry interval, a connection attempt, a backfill and one more sample. */
export const RECONNECTION_MS = 5000;

/** A scenario whose session began `elapsedSeconds` before the app starts. */
export function buildSessionScenario({ elapsedSeconds = 60, ...options } = {}) {
  return async environment => {
    await paired(environment);
    environment.controls.plugIn(options);
    environment.controls.fastForward(elapsedSeconds);
  };
}

/** Returns an array that receives every later action of `actionCreators`. */
export function recordActions(store, ...actionCreators) {
  const actions = [];
  store.dispatch(
    addListener({
      matcher: isAnyOf(...actionCreators),
      effect: action => actions.push(action),
    }),
  );
  return actions;
}

/** Moves the phone's clock without running a timer, as a suspension does too. */
export function shiftSystemTime(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Integrates the adapter's log up to `endMs`, without the app's totals. */
export function computeLoggedEnergyKwh(controls, sessionNumber, endMs) {
  const bytes = hexToBytes(controls.getLogEntryHex(sessionNumber));
  const samples = decodeLogEntry(bytes).samples.filter(({ t }) => t <= endMs);
  let energyJoules = 0;
  samples.slice(1).forEach((sample, index) => {
    const previous = samples[index];
    const meanWatts = (previous.v * previous.a + sample.v * sample.a) / 2;
    energyJoules += (meanWatts * (sample.t - previous.t)) / 1000;
  });
  return energyJoules / 3_600_000;
}
