import { greatest, group, least } from 'd3-array';
import { computePowerKw, MAX_SAMPLE_INTERVAL_MS } from './sessionTotals';

const BUCKET_COUNT = 40;

/** Downsampling leaves at most 4 extremes and 2 segment edges per bucket. */
export const MAX_POINT_COUNT = 6 * BUCKET_COUNT;

/**
 * A chart series is an array of at most MAX_POINT_COUNT points in time order,
 * each of them a real sample: `{t, powerKw, soc, v, a, vReq, aReq,
 * segmentIndex}`. `segmentIndex` increases at every gap, so a line connects
 * only points that share it.
 */
export function createChartSeries(samples = []) {
  return extendChartSeries([], samples);
}

/** `sample.t` must be greater than that of every point in `series`. */
export function appendToChartSeries(series, sample) {
  return extendChartSeries(series, [sample]);
}

/** Much faster than appending each of `samples`. */
export function extendChartSeries(series, samples) {
  const points = series.slice();
  for (const sample of samples) {
    points.push(createPoint(sample, points[points.length - 1]));
  }
  return limitPointCount(points);
}

function createPoint({ t, soc, v, a, vReq, aReq }, previousPoint) {
  const followsGap =
    previousPoint && t - previousPoint.t > MAX_SAMPLE_INTERVAL_MS;
  const segmentIndex =
    (previousPoint?.segmentIndex ?? 0) + (followsGap ? 1 : 0);
  const powerKw = computePowerKw({ v, a });
  return { t, powerKw, soc, v, a, vReq, aReq, segmentIndex };
}

function limitPointCount(points) {
  if (points.length <= MAX_POINT_COUNT) {
    return points;
  }
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  const bucketMs = (lastPoint.t - firstPoint.t + 1) / BUCKET_COUNT;
  const getBucketIndex = point =>
    Math.floor((point.t - firstPoint.t) / bucketMs);

  const segmentEdges = points.filter(isSegmentEdge);
  const retainedPoints = new Set([
    ...Array.from(group(points, getBucketIndex).values()).flatMap(findExtremes),
    ...Array.from(group(segmentEdges, getBucketIndex).values()).flatMap(
      edges => [edges[0], edges[edges.length - 1]],
    ),
  ]);
  return points.filter(point => retainedPoints.has(point));
}

function isSegmentEdge({ segmentIndex }, index, points) {
  return (
    points[index - 1]?.segmentIndex !== segmentIndex ||
    points[index + 1]?.segmentIndex !== segmentIndex
  );
}

function findExtremes(points) {
  return [
    least(points, point => point.powerKw),
    greatest(points, point => point.powerKw),
    greatest(points, point => point.a),
    greatest(points, point => point.v),
  ];
}
