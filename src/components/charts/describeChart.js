import { max } from 'd3-array';
import { formatDuration } from '../../utils/formatTime';

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(series, { primary, secondary }) {
  if (series.length === 0) {
    return 'Chart with no readings yet.';
  }
  const lastPoint = series[series.length - 1];
  return [
    `Chart of ${formatDuration(lastPoint.t)}.`,
    describeLine(series, primary),
    describeLine(series, secondary),
    lastPoint.segmentIndex > 0 && 'Some readings are missing.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeLine(series, { field, name, formatValue, isPercentage }) {
  const values = series
    .map(point => point[field])
    .filter(value => value !== null);
  if (values.length === 0) {
    return `${name} not reported.`;
  }
  const lastValue = formatValue(values[values.length - 1]);
  return isPercentage
    ? `${name} from ${formatValue(values[0])} to ${lastValue}.`
    : `${name} peaked at ${formatValue(max(values))}, last reading ${lastValue}.`;
}
