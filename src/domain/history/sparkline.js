const MAX_BUCKET_COUNT = 20;

/**
 * Reduces a chart series to the peak power of equal time intervals, in whole
 * kW. An interval that lies inside a gap is null.
 */
export function buildSparkline(chartSeries) {
  const bucketCount = Math.min(MAX_BUCKET_COUNT, chartSeries.length);
  const endMs = chartSeries[chartSeries.length - 1]?.t;
  const peaksKw = new Array(bucketCount).fill(null);
  let previous = null;
  for (const { t, powerKw, segmentIndex } of chartSeries) {
    const bucketIndex = Math.floor((t / (endMs + 1)) * bucketCount);
    const roundedKw = Math.round(powerKw);
    // Downsampling can leave an interval without a point and without a gap.
    if (previous?.segmentIndex === segmentIndex) {
      peaksKw.fill(roundedKw, previous.bucketIndex + 1, bucketIndex);
    }
    peaksKw[bucketIndex] = Math.max(peaksKw[bucketIndex] ?? 0, roundedKw);
    previous = { bucketIndex, segmentIndex };
  }
  return peaksKw;
}
