/** Shown in place of a reading that is null or undefined. */
export const MISSING_VALUE = '—';

/** Negative readings are sensor offset around zero, so they read as 0. */
function formatQuantity(value, fractionDigits, unit) {
  if (!Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const digits = Math.max(0, value).toFixed(fractionDigits);
  return `${digits} ${unit}`;
}

export function formatPower(powerKw) {
  return formatQuantity(powerKw, 1, 'kW');
}

/** For limits and ratings, which have no meaningful decimal: "150 kW". */
export function formatWholePower(powerKw) {
  return formatQuantity(powerKw, 0, 'kW');
}

export function formatEnergy(energyKwh) {
  return formatQuantity(energyKwh, 1, 'kWh');
}

export function formatVoltage(volts) {
  return formatQuantity(volts, 0, 'V');
}

export function formatCurrent(amps) {
  return formatQuantity(amps, 0, 'A');
}

export function formatSoc(soc) {
  return Number.isFinite(soc) ? `${soc}%` : MISSING_VALUE;
}

/** "20 → 80%", or the single value when the other is equal or missing. */
export function formatSocRange(startSoc, endSoc) {
  const isRange =
    Number.isFinite(startSoc) && Number.isFinite(endSoc) && startSoc !== endSoc;
  return isRange ? `${startSoc} → ${endSoc}%` : formatSoc(endSoc ?? startSoc);
}

/** "480 V · 320 A". */
export function formatLimits(maxVolts, maxAmps) {
  return maxVolts || maxAmps
    ? `${formatVoltage(maxVolts)} · ${formatCurrent(maxAmps)}`
    : 'Not reported';
}
