import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { charging } from '../../../dev/scenarios/baseScenarios';
import { lightTheme } from '../../../src/config/theme';
import { advanceTimers, renderApp } from '../../support/renderApp';

const READING_PATTERN = /^[\d.]+(%| kW| kWh| min| V| A|:\d\d| V · \d+ A)$/;
// SoC, power, three metrics, voltage, current and two sets of limits.
const READING_COUNT = 9;

async function renderOutOfRange(durationMs) {
  const app = await renderApp({ scenario: charging });
  app.controls.setInRange(false);
  await advanceTimers(1000);
  await advanceTimers(durationMs - 1000);
  return app;
}

test('dims every reading', async () => {
  await renderOutOfRange(6000);

  const readings = screen.getAllByText(READING_PATTERN);

  expect(readings).toHaveLength(READING_COUNT);
  for (const reading of readings) {
    const { color } = StyleSheet.flatten(reading.props.style);
    expect([
      lightTheme.colors.textDimmed,
      lightTheme.heroColors.textDimmed,
    ]).toContain(color);
  }
});

test('shows the age of the last sample', async () => {
  await renderOutOfRange(14_000);

  expect(screen.getByText('Last update 14 s ago.')).toBeVisible();
});

test('announces the age once', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderOutOfRange(14_000);

  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls
    .flat()
    .filter(text => text.startsWith('Readings are not live. Last update'));
  expect(announcements).toHaveLength(1);
});

test('labels the power as not live for screen readers', async () => {
  await renderOutOfRange(6000);

  expect(screen.getByLabelText(/^Not live\. Power/)).toBeVisible();
});

test('shows live readings again after reconnecting', async () => {
  const { controls } = await renderOutOfRange(6000);

  controls.setInRange(true);
  await advanceTimers(5000);

  expect(screen.getByText('Charging')).toBeVisible();
  expect(screen.queryByText(/^Last update/)).toBeNull();
});

test('does not show "Charging" when samples cease after a reconnection', async () => {
  const { controls } = await renderApp({ scenario: charging });
  controls.dropConnection();
  await advanceTimers(5000);

  controls.setFault('stopSamples');
  await advanceTimers(6000);

  expect(screen.getByText('Reconnecting…')).toBeVisible();
  expect(screen.queryByText('Charging')).toBeNull();
});
