import { screen } from '@testing-library/react-native';
import { paired } from '../../../dev/scenarios/baseScenarios';
import { sharingDiagnostics } from '../../../dev/scenarios/reportScenarios';
import { pressControl, renderApp } from '../../support/renderApp';
import { completeSession, PROMPT_TITLE } from '../../support/reportSteps';
import { openSettingsRow } from '../../support/settingsSteps';

const TOGGLE_NAME = 'Share diagnostics';

async function renderPrivacy(scenario = paired) {
  const app = await renderApp({ scenario });
  await openSettingsRow('Privacy');
  return app;
}

function getToggle() {
  return screen.getByRole('switch', { name: TOGGLE_NAME });
}

test('says what is sent', async () => {
  await renderPrivacy();

  expect(
    screen.getByText(/car VIN, charging values, time and place/),
  ).toBeVisible();
});

test('says that there are no ads', async () => {
  await renderPrivacy();

  expect(screen.getByText('No ads, no tracking')).toBeVisible();
});

test('keeps the choice across a restart', async () => {
  const { restartApp } = await renderPrivacy();

  await pressControl(TOGGLE_NAME, 'switch');
  await restartApp();
  await openSettingsRow('Privacy');

  expect(getToggle()).toBeChecked();
});

test('joining while signed out says that nothing is sent until sign-in', async () => {
  await renderPrivacy();

  await pressControl(TOGGLE_NAME, 'switch');

  expect(screen.getByText('Nothing is sent until you sign in')).toBeVisible();
});

test('a choice made here replaces the prompt', async () => {
  const { controls } = await renderPrivacy();
  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Back');
  await pressControl('Live', 'tab');

  await completeSession(controls);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('shows a choice that cannot be saved as unchanged', async () => {
  const { controls } = await renderPrivacy();
  controls.setDiskFull(true);

  await pressControl(TOGGLE_NAME, 'switch');

  expect(screen.getByText('Couldn’t save your choice')).toBeVisible();
  expect(getToggle()).not.toBeChecked();
});

test('counts the shared sessions', async () => {
  await renderPrivacy(sharingDiagnostics);

  expect(screen.getByText('Shared so far')).toBeVisible();
  expect(screen.getByText('3 sessions')).toBeVisible();
});
