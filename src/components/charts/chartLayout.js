import { max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

const MINUTE_MS = 60_000;
const PLOT_MARGINS = { top: 8, right: 38, bottom: 22, left: 32 };

const MIN_AXIS_MAXIMUM = 20;
const AXIS_HEADROOM_RATIO = 1.05;
// Half of each is round too, for the middle tick.
const AXIS_MANTISSAS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

const MAX_TIME_INTERVAL_COUNT = 4;
const TIME_STEPS_MINUTES = [1, 2, 5, 10, 15, 30];

/**
 * Computes the geometry of a chart in points, with no React.
 *
 * @param {object[]} series From src/domain/session/chartSeries.js.
 * @param {import('./chartDefinitions').ChartDefinition} definition
 */
export function buildChartLayout(
  series,
  { primary, secondary },
  { width, height },
) {
  const plot = {
    left: PLOT_MARGINS.left,
    right: width - PLOT_MARGINS.right,
    top: PLOT_MARGINS.top,
    bottom: height - PLOT_MARGINS.bottom,
  };
  const durationMs = Math.max(MINUTE_MS, series[series.length - 1]?.t ?? 0);
  const leftAxisLines = secondary.isPercentage
    ? [primary]
    : [primary, secondary];
  const axisMaximum = roundAxisMaximum(
    max(leftAxisLines, ({ field }) => max(series, point => point[field])) ?? 0,
  );

  const timeScale = scaleLinear([0, durationMs], [plot.left, plot.right]);
  const primaryScale = createValueScale(axisMaximum, plot);
  const secondaryScale = secondary.isPercentage
    ? createValueScale(100, plot)
    : primaryScale;

  const primaryPoints = projectPoints(
    series,
    primary.field,
    timeScale,
    primaryScale,
  );
  const secondaryPoints = projectPoints(
    series,
    secondary.field,
    timeScale,
    secondaryScale,
  );
  const buildLinePath = line().defined(Boolean).digits(1);
  const buildAreaPath = area().defined(Boolean).digits(1).y0(plot.bottom);

  return {
    plot,
    timeScale,
    primaryScale,
    primaryPath: buildLinePath(primaryPoints),
    areaPath: buildAreaPath(primaryPoints),
    secondaryPath: buildLinePath(secondaryPoints),
    valueTicks: [0, 0.5, 1].map(ratio => ({
      y: primaryScale(axisMaximum * ratio),
      leftLabel: String(axisMaximum * ratio),
      rightLabel: secondary.isPercentage ? `${100 * ratio}%` : null,
    })),
    timeTicks: listTimeTicks(durationMs, timeScale),
  };
}

function createValueScale(axisMaximum, plot) {
  return scaleLinear([0, axisMaximum], [plot.bottom, plot.top]).clamp(true);
}

/** Returns `[x, y]` pairs, with null at every gap and missing reading. */
function projectPoints(series, field, timeScale, valueScale) {
  const coordinates = [];
  series.forEach((point, index) => {
    if (index > 0 && point.segmentIndex !== series[index - 1].segmentIndex) {
      coordinates.push(null);
    }
    const value = point[field];
    coordinates.push(
      value === null ? null : [timeScale(point.t), valueScale(value)],
    );
  });
  return coordinates;
}

function roundAxisMaximum(peakValue) {
  const target = Math.max(MIN_AXIS_MAXIMUM, peakValue * AXIS_HEADROOM_RATIO);
  const magnitude = 10 ** Math.floor(Math.log10(target));
  return (
    magnitude * AXIS_MANTISSAS.find(mantissa => mantissa * magnitude >= target)
  );
}

function listTimeTicks(durationMs, timeScale) {
  const durationMinutes = durationMs / MINUTE_MS;
  const minStepMinutes = durationMinutes / MAX_TIME_INTERVAL_COUNT;
  const stepMinutes =
    TIME_STEPS_MINUTES.find(step => step >= minStepMinutes) ??
    Math.ceil(minStepMinutes / 60) * 60;
  const tickMinutes = range(0, Math.floor(durationMinutes) + 1, stepMinutes);
  return tickMinutes.map((minutes, index) => ({
    x: timeScale(minutes * MINUTE_MS),
    label:
      index === tickMinutes.length - 1 ? `${minutes} min` : String(minutes),
  }));
}
