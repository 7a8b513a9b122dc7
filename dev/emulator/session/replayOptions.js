import { csvParseRows } from 'd3-dsv';

// Limits above every recorded current, so that no reading contradicts them.
const REPLAY_EQUIPMENT = {
  capacityWh: null,
  carMaxA: 625,
  chargerMaxV: 1000,
  chargerMaxA: 650,
  chargerMaxKw: 400,
};

/**
 * Session options that replay `csvText`, whose columns are `time_s`,
 * `soc_percent` (may be empty), `voltage_v` and `current_a`.
 */
export function buildReplayOptions(csvText) {
  const [columns, ...cellRows] = csvParseRows(csvText.trim());
  const rows = cellRows.map((cells, rowIndex) => {
    const entries = columns.map((column, index) => [column, cells[index]]);
    return parseRow(Object.fromEntries(entries), rowIndex);
  });
  if (rows.length === 0) {
    throw new Error('csvText has no data row');
  }
  const [firstTimeMs] = rows[0];
  const replayRows = rows.map(([timeMs, ...readings]) => [
    timeMs - firstTimeMs,
    ...readings,
  ]);
  return { ...REPLAY_EQUIPMENT, startSoc: rows[0][1] ?? 0, replayRows };
}

function parseRow(row, rowIndex) {
  function parseNumber(column) {
    const value = Number.parseFloat(row[column]);
    if (!Number.isFinite(value)) {
      throw new Error(
        `csvText row ${rowIndex + 1}: ${column} "${row[column]}" is not a number`,
      );
    }
    return value;
  }

  return [
    Math.round(parseNumber('time_s') * 1000),
    row.soc_percent ? Math.round(parseNumber('soc_percent')) : null,
    parseNumber('voltage_v'),
    parseNumber('current_a'),
  ];
}
