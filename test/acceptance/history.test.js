import { screen } from '@testing-library/react-native';
import { paired } from '../../dev/scenarios/baseScenarios';
import { DOWNLOAD_MS, LEIPZIG, SHORT_ENTRY } from '../support/historySupport';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

test('check 7: downloading a log of 3 sessions twice lists exactly 3', async () => {
  const { controls } = await renderApp({ scenario: paired });
  [SHORT_ENTRY, SHORT_ENTRY, SHORT_ENTRY].forEach(entry =>
    controls.addLogEntry(entry),
  );
  await pressControl('History', 'tab');

  for (let count = 0; count < 2; count++) {
    await pressControl('Download log');
    await advanceTimers(DOWNLOAD_MS);
  }

  expect(
    screen.getAllByRole('button', { name: /No place recorded/ }),
  ).toHaveLength(3);
});

test('check 8: peaks of 80 and 95 kW at one charger give one pin with 2 visits and 95 kW', async () => {
  const { controls } = await renderApp({ scenario: paired });
  controls.setLocation(LEIPZIG);
  for (const chargerMaxKw of [80, 95]) {
    controls.plugIn({ chargerMaxKw, chargerMaxA: 300 });
    await advanceTimers(30_000);
    controls.endSession();
    controls.unplug();
    await advanceTimers(DOWNLOAD_MS);
  }

  await pressControl('Map', 'tab');
  expect(screen.getAllByRole('button', { name: /, peak/ })).toHaveLength(1);
  await pressControl(/, peak 95 kW/);

  expect(screen.getByText('2 visits · peak 95.0 kW')).toBeOnTheScreen();
});
