import {
  formatEnergy,
  formatPower,
  formatSocRange,
} from '../../utils/formatReadings';

/** @param isEnergyAtLeast True when a gap in the samples is not counted. */
export function buildEnergyMetric({ energyKwh, isEnergyAtLeast }) {
  return {
    label: isEnergyAtLeast && energyKwh !== null ? 'Added, at least' : 'Added',
    value: formatEnergy(energyKwh),
  };
}

export function listSummaryMetrics(summary) {
  return [
    {
      label: 'Battery',
      value: formatSocRange(summary.startSoc, summary.endSoc),
    },
    buildEnergyMetric(summary),
    { label: 'Peak', value: formatPower(summary.peakPowerKw) },
  ];
}
