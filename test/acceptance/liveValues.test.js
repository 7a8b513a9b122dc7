import { screen } from '@testing-library/react-native';
import { charging } from '../../dev/scenarios/baseScenarios';
import { advanceTimers, renderApp } from '../support/renderApp';

test('check 4: 400 V and 250 A read as 100.0 kW', async () => {
  const { controls } = await renderApp({ scenario: charging });

  controls.overrideSample({ v: 400, a: 250 });
  await advanceTimers(1500);

  expect(screen.getByText('100.0 kW')).toBeVisible();
});
