import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { estimateRemainingTime } from '../../domain/session/remainingTime';
import { UNKNOWN_LIMITS } from '../../domain/session/sessionLimits';
import {
  isEnergyAtLeast,
  isEnergyPending,
} from '../../domain/session/sessionRecord';
import { computePowerKw } from '../../domain/session/sessionTotals';
import {
  selectCurrentRecord,
  selectIsSessionActive,
  selectIsStale,
} from './sessionSelectors';

// Each selector returns a primitive or a stable reference, so that a sample
// re-renders only the components whose value changed. Null means unknown.

const EMPTY_CHART_SERIES = [];

/** Returns the previous object while the fields of the result are unchanged. */
function memoizeShallowly(selector) {
  return lruMemoize(selector, { resultEqualityCheck: shallowEqual });
}

/** Null once the session is over: its last sample is no longer a reading. */
function selectLatestSample(state) {
  return selectIsSessionActive(state)
    ? selectCurrentRecord(state).latestSample
    : null;
}

function selectTotals(state) {
  return selectCurrentRecord(state)?.readings.totals;
}

export function selectSoc(state) {
  const soc = selectIsSessionActive(state)
    ? selectLatestSample(state)?.soc
    : selectTotals(state)?.endSoc;
  return soc ?? null;
}

/** Rounded to 0.1 kW. */
export function selectPowerKw(state) {
  const sample = selectLatestSample(state);
  return sample && Math.round(computePowerKw(sample) * 10) / 10;
}

export function selectVoltage(state) {
  return selectLatestSample(state)?.v ?? null;
}

export function selectCurrent(state) {
  const sample = selectLatestSample(state);
  return sample && Math.max(0, sample.a);
}

export function selectRequestedVoltage(state) {
  return selectLatestSample(state)?.vReq ?? null;
}

export function selectRequestedCurrent(state) {
  return selectLatestSample(state)?.aReq ?? null;
}

export function selectElapsedMs(state) {
  return selectTotals(state)?.durationMs ?? null;
}

/** Null after joining late, until the log has supplied the session's start. */
export function selectEnergyKwh(state) {
  const record = selectCurrentRecord(state);
  return record && !isEnergyPending(record)
    ? record.readings.totals.energyKwh
    : null;
}

export function selectIsEnergyAtLeast(state) {
  const record = selectCurrentRecord(state);
  return record !== null && isEnergyAtLeast(record);
}

export function selectLimits(state) {
  return selectCurrentRecord(state)?.limits ?? UNKNOWN_LIMITS;
}

export function selectChartSeries(state) {
  return selectCurrentRecord(state)?.readings.chartSeries ?? EMPTY_CHART_SERIES;
}

/** Null or `{minutes, isApproximate}`. */
export const selectRemainingTime = memoizeShallowly(state => {
  const record = selectCurrentRecord(state);
  if (record?.state !== 'charging' || !record.latestSample) {
    return null;
  }
  return estimateRemainingTime({
    sample: record.latestSample,
    totals: record.readings.totals,
    powerWindow: record.readings.powerWindow,
    capacityWh: record.session.capacityWh,
  });
});

/** Null or a LimitingFactor. Stale readings say nothing about the present. */
export const selectLimitingFactor = memoizeShallowly(state => {
  const record = selectCurrentRecord(state);
  return record?.state === 'charging' && !selectIsStale(state)
    ? record.factorTracker.factor
    : null;
});
