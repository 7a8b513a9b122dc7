import { appendToChartSeries, createChartSeries } from './chartSeries';
import { addSampleToPowerWindow } from './remainingTime';
import {
  addSampleToTotals,
  createTotals,
  isSampleAfterTotals,
} from './sessionTotals';

/** Everything accumulated from a session's samples. Its size is bounded. */
export function createReadings() {
  return {
    totals: createTotals(),
    chartSeries: createChartSeries(),
    powerWindow: [],
  };
}

/** Adds a live or a logged sample, unless `readings` already cover its time. */
export function addSampleToReadings(readings, sample) {
  if (!isSampleAfterTotals(readings.totals, sample)) {
    return readings;
  }
  return {
    totals: addSampleToTotals(readings.totals, sample),
    chartSeries: appendToChartSeries(readings.chartSeries, sample),
    powerWindow: addSampleToPowerWindow(readings.powerWindow, sample),
  };
}
