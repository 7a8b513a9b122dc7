import { formatEnergy, formatSocRange } from '../../utils/formatReadings';
import { preventWrapping } from '../../utils/formatText';

/** "20 → 80%", or null when the session did not charge or has no SoC. */
export function describeSocChange({ hasCharged, startSoc, endSoc }) {
  return hasCharged && endSoc !== null
    ? preventWrapping(formatSocRange(startSoc, endSoc))
    : null;
}

/** "46.8 kWh", or "≥ 14.5 kWh" where "at least" does not fit. */
export function describeEnergy(
  { energyKwh, isEnergyAtLeast },
  format = formatEnergy,
) {
  return `${isEnergyAtLeast ? '≥ ' : ''}${format(energyKwh)}`;
}
