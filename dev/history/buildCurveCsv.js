import { range } from 'd3-array';

/**
 * Builds the `csvText` of `addLogEntry` and `replaySession`, with one row a
 * second. `getReadings(second)` returns `{soc, v, a}`, or null inside a gap.
 */
export function buildCurveCsv(durationSeconds, getReadings) {
  const rows = range(durationSeconds + 1).flatMap(second => {
    const readings = getReadings(second);
    return readings
      ? [second, readings.soc, readings.v, readings.a].join()
      : [];
  });
  return ['time_s,soc_percent,voltage_v,current_a', ...rows].join('\n');
}
