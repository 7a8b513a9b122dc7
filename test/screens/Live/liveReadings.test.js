import { screen } from '@testing-library/react-native';
import { charging } from '../../../dev/scenarios/baseScenarios';
import { advanceTimers, renderApp } from '../../support/renderApp';

const NEXT_SAMPLE_MS = 1500;

async function renderWithSample(sampleFields) {
  const app = await renderApp({ scenario: charging });
  app.controls.overrideSample(sampleFields);
  await advanceTimers(NEXT_SAMPLE_MS);
  return app;
}

function readEnergyKwh() {
  return Number.parseFloat(screen.getByText(/ kWh$/).props.children);
}

test('shows actual and requested voltage and current', async () => {
  await renderWithSample({ v: 400, a: 250, vReq: 438, aReq: 280 });

  expect(screen.getByLabelText('Voltage 400 V. Car asks 438 V')).toBeVisible();
  expect(screen.getByLabelText('Current 250 A. Car asks 280 A')).toBeVisible();
});

test('shows the remaining time that the car reports', async () => {
  await renderWithSample({ remMin: 75 });

  expect(screen.getByText('1 h 15 min')).toBeVisible();
});

test('shows a dash, not 0%, while the car reports no SoC', async () => {
  await renderWithSample({ soc: null, remMin: 10 });

  expect(screen.getByText('—')).toBeVisible();
  expect(screen.queryByText('0%')).toBeNull();
});

test('shows the limits of the car and the charger', async () => {
  const { controls } = await renderApp({ scenario: charging });

  controls.updateSession({
    carMaxV: 426.1,
    carMaxA: 250.2,
    chargerMaxV: 950,
    chargerMaxA: 200,
  });
  await advanceTimers(NEXT_SAMPLE_MS);

  expect(screen.getByText('426 V · 250 A')).toBeVisible();
  expect(screen.getByText('950 V · 200 A')).toBeVisible();
});

test('names the limiting factor', async () => {
  await renderApp({ scenario: charging });

  await advanceTimers(11_000);

  expect(
    screen.getByText('The charger sets the speed. It is at its 250 A limit.'),
  ).toBeVisible();
});

test('charts the whole session after joining it late', async () => {
  await renderApp({ scenario: charging });

  expect(
    screen.getByRole('img', { name: /^Chart of 18 min.* from 20% to \d+%\.$/ }),
  ).toBeVisible();
});

test('stays in the same charging session through 3 s at 0 A', async () => {
  await renderWithSample({ a: 0 });

  await advanceTimers(3000);

  expect(screen.getByText('Charging')).toBeVisible();
  expect(screen.getByText(/^18:0\d$/)).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a car that sends placeholder values', () => {
  test('gets an approximate remaining time for 600 minutes', async () => {
    await renderWithSample({ remMin: 600 });

    expect(screen.getByText(/^about \d+ min$/)).toBeVisible();
  });

  test('shows -2.5 A as 0 A and 0.0 kW', async () => {
    await renderWithSample({ a: -2.5 });

    expect(screen.getByText('0 A')).toBeVisible();
    expect(screen.getByText('0.0 kW')).toBeVisible();
  });

  test('loses no energy at -2.5 A', async () => {
    await renderWithSample({ a: -2.5 });
    const expectedEnergyKwh = readEnergyKwh();

    await advanceTimers(7 * 60_000);

    expect(readEnergyKwh()).toBe(expectedEnergyKwh);
  });
});
