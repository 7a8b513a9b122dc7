import { screen } from '@testing-library/react-native';
import { renderError } from '../../../dev/scenarios/errorScenarios';
import { pressControl, renderApp } from '../../support/renderApp';

async function openFailingScreen() {
  await renderApp({ scenario: renderError });
  await pressControl('Settings');
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressControl('About');
}

test('explains how to stop a charge after a render error', async () => {
  await openFailingScreen();

  expect(screen.getByText(/use the charger.s stop button/)).toBeVisible();
});

test('returns to the first screen on Retry', async () => {
  await openFailingScreen();

  await pressControl('Retry');

  expect(screen.getByText('Try without an adapter')).toBeVisible();
});
