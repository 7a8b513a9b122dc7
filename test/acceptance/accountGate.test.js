import { screen } from '@testing-library/react-native';
import { paired } from '../../dev/scenarios/baseScenarios';
import { renderApp } from '../support/renderApp';
import { openSettingsRow } from '../support/settingsSteps';

test('check 12: Auto Charge shows the sign-in prompt while signed out', async () => {
  const { controls } = await renderApp({ scenario: paired });

  await openSettingsRow('Auto Charge');

  expect(screen.getByText('Sign in to use Auto Charge')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(controls.getBackendRequests()).toEqual([]);
});
