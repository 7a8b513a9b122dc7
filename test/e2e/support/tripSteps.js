import { expect } from '@playwright/test';
import { buildCurveCsv } from '../../../dev/history/buildCurveCsv';

const VOLTAGE_V = 400;

/** A charge of this duration adds 1 kWh for every 20 kW. */
export const CHARGE_SECONDS = 180;

/**
 * Starts a charge from 20% to 30%, and waits until Live shows it. It ends after
 * CHARGE_SECONDS at `powerKw` and `idleSeconds` at 0 A, so its totals do not
 * depend on the speed of the test.
 */
export async function startCharge(
  { callControl, waitForText },
  { powerKw, idleSeconds = 0, location },
) {
  const csvText = buildCurveCsv(CHARGE_SECONDS + idleSeconds, second => ({
    soc: 20 + 10 * Math.min(1, second / CHARGE_SECONDS),
    v: VOLTAGE_V,
    a: second <= CHARGE_SECONDS ? (powerKw * 1000) / VOLTAGE_V : 0,
  }));
  await callControl('replaySession', { csvText, location });
  await waitForText('Stop charging');
  await waitForText(`${powerKw}.0 kW`);
}

export async function finishCharge({ callControl, waitForText }) {
  await callControl('fastForward', CHARGE_SECONDS);
  await waitForText('Ended by the car');
}

/** @param expectedMetrics The values of the visible metrics card, by label. */
export async function expectMetrics(page, expectedMetrics) {
  for (const [label, value] of Object.entries(expectedMetrics)) {
    const metric = page.getByRole('group').filter({ hasText: label }).first();
    await expect(metric).toHaveText(value + label);
  }
}
