import dayjs from 'dayjs';
import { formatEnergy } from './formatReadings';
import { formatInteger } from './formatText';
import { UNKNOWN_DATE } from './formatTime';

const MINUTE_MS = 60_000;

function formatDate(unixTimeMs, template) {
  return unixTimeMs === null
    ? UNKNOWN_DATE
    : dayjs(unixTimeMs).format(template);
}

/** "January 2027". */
export function formatMonth(unixTimeMs) {
  return formatDate(unixTimeMs, 'MMMM YYYY');
}

/** "7 Jan, 18:10", for a row below its month. */
export function formatShortDateTime(unixTimeMs) {
  return formatDate(unixTimeMs, 'D MMM, HH:mm');
}

/** "Thu 7 Jan, 18:10", with the year unless it is that of `nowMs`. */
export function formatLongDateTime(unixTimeMs, nowMs) {
  const year = dayjs(unixTimeMs).isSame(nowMs, 'year') ? '' : ' YYYY';
  return formatDate(unixTimeMs, `ddd D MMM${year}, HH:mm`);
}

/** "Thu 7 Jan, 18:10–18:41". */
export function formatTimeRange({ startedAt, durationMs }, nowMs) {
  const start = formatLongDateTime(startedAt, nowMs);
  if (startedAt === null || durationMs < MINUTE_MS) {
    return start;
  }
  // Rounded as the duration is, so that the two agree on screen.
  const endedAt = startedAt + Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
  return `${start}–${formatDate(endedAt, 'HH:mm')}`;
}

/** "46.8 kWh", "1,512 kWh" or "12.3 MWh". */
export function formatTotalEnergy(energyKwh) {
  if (energyKwh >= 10_000) {
    return `${(energyKwh / 1000).toFixed(1)} MWh`;
  }
  return energyKwh < 100
    ? formatEnergy(energyKwh)
    : `${formatInteger(energyKwh)} kWh`;
}
