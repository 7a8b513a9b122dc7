import { createChartSeries, extendChartSeries } from '../session/chartSeries';
import {
  addSampleToTotals,
  createTotals,
  isSampleAfterTotals,
} from '../session/sessionTotals';

/**
 * A decoded log entry whose samples are folded into `totals` and `chartSeries`.
 *
 * @typedef {object} SessionLog
 * @property {{t: number, status: object}[]} statuses
 * @property {object[]} canFrames
 * @property {object[]} ccsMessages
 * @property {import('../session/sessionTotals').SessionTotals} totals
 * @property {object[]} chartSeries
 * @property {boolean} isCorrupt
 */

/**
 * Folds a log entry chunk by chunk, so the cost of one call depends only on the
 * size of its chunk.
 *
 * @param decoder From `services.createLogEntryDecoder()`.
 * @returns {{addChunk: (chunk: Uint8Array) => void, getLog: () => SessionLog}}
 */
export function createSessionLogReader(decoder) {
  let totals = createTotals();
  let chartSeries = createChartSeries();

  function addChunk(chunk) {
    decoder.addChunk(chunk);
    const orderedSamples = [];
    decoder.takeSamples().forEach(sample => {
      if (isSampleAfterTotals(totals, sample)) {
        totals = addSampleToTotals(totals, sample);
        orderedSamples.push(sample);
      }
    });
    chartSeries = extendChartSeries(chartSeries, orderedSamples);
  }

  return {
    addChunk,
    getLog: () => ({ ...decoder.getEntry(), totals, chartSeries }),
  };
}
