import { screen } from '@testing-library/react-native';
import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  completeSession,
  PROMPT_TITLE,
  waitForPromptDelay,
} from '../../support/reportSteps';
import { buildReportScenario } from '../../support/uploadSupport';

async function renderPrompt(scenario = paired) {
  const app = await renderApp({ scenario });
  await completeSession(app.controls);
  expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  return app;
}

test('does not appear again after Join', async () => {
  const { controls } = await renderPrompt(buildReportScenario([]));

  await pressControl('Join');
  await completeSession(controls);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('Join shares the next session, not the first', async () => {
  const { controls } = await renderPrompt(buildReportScenario([]));

  await pressControl('Join');
  await completeSession(controls);

  expect(controls.getBackendState().diagnostics).toMatchObject([
    { session: { sessionNumber: 2 } },
  ]);
});

test('joining while signed out says that nothing is sent until sign-in', async () => {
  await renderPrompt();

  await pressControl('Join');

  expect(screen.getByText('Nothing is sent until you sign in.')).toBeVisible();
});

test('gives way to Stop when another charge starts', async () => {
  const { controls } = await renderPrompt();

  controls.plugIn();
  await advanceTimers(8000);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop charging' })).toBeVisible();
});

test('waits for the foreground', async () => {
  const { controls } = await renderApp({ scenario: paired });
  controls.setForeground(false);
  await completeSession(controls);
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  controls.setForeground(true);
  await waitForPromptDelay();

  expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
});

test('does not cover the explanation of a fault', async () => {
  const { controls } = await renderApp({ scenario: paired });

  await completeSession(controls, {
    endReason: 'fault',
    faultCode: 'insulation',
  });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

describe('with a full disk', () => {
  test('Join says that the choice was not saved', async () => {
    const { controls } = await renderPrompt();
    controls.setDiskFull(true);

    await pressControl('Join');

    expect(screen.getByText('Couldn’t save your choice')).toBeVisible();
  });

  test('Not now still counts while the app runs', async () => {
    const { controls } = await renderPrompt();
    controls.setDiskFull(true);

    await pressControl('Not now');
    await completeSession(controls);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
