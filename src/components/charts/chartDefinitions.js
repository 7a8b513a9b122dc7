import {
  formatCurrent,
  formatPower,
  formatSoc,
  formatVoltage,
} from '../../utils/formatReadings';

/**
 * @typedef {object} ChartLine
 * @property {string} field A field of the points in src/domain/session/chartSeries.js.
 * @property {string} name
 * @property {string} [unit] Follows the name in the legend.
 * @property {(value: number) => string} formatValue
 * @property {boolean} [isPercentage] Plots the line on a right axis of 0 to 100.
 *
 * @typedef {object} ChartDefinition
 * @property {ChartLine} primary The solid line with the filled area.
 * @property {ChartLine} secondary The dashed line.
 */

/** @type {ChartDefinition} */
export const POWER_CHART = {
  primary: {
    field: 'powerKw',
    name: 'Power',
    unit: 'kW',
    formatValue: formatPower,
  },
  secondary: {
    field: 'soc',
    name: 'Battery',
    formatValue: formatSoc,
    isPercentage: true,
  },
};

/** @type {ChartDefinition} */
export const CURRENT_CHART = {
  primary: {
    field: 'a',
    name: 'Current',
    unit: 'A',
    formatValue: formatCurrent,
  },
  secondary: { field: 'aReq', name: 'Car asks', formatValue: formatCurrent },
};

/** @type {ChartDefinition} */
export const VOLTAGE_CHART = {
  primary: {
    field: 'v',
    name: 'Voltage',
    unit: 'V',
    formatValue: formatVoltage,
  },
  secondary: { field: 'vReq', name: 'Car asks', formatValue: formatVoltage },
};
