import { screen } from '@testing-library/react-native';
import { RESPONSE_MS } from '../support/accountSupport';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';
import {
  completeSession,
  openReportForm,
  PROMPT_TITLE,
  sendReport,
} from '../support/reportSteps';
import { openSettingsRow } from '../support/settingsSteps';
import { buildReportScenario } from '../support/uploadSupport';

test('check 10: after Not now there is no second prompt, no upload, and the toggle is off', async () => {
  const { controls, restartApp } = await renderApp({
    scenario: buildReportScenario([]),
  });
  await completeSession(controls);
  expect(screen.getByText(PROMPT_TITLE)).toBeVisible();

  await pressControl('Not now');
  await restartApp();
  await completeSession(controls);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(controls.getBackendRequests('sendDiagnostics')).toEqual([]);
  await openSettingsRow('Privacy');
  expect(
    screen.getByRole('switch', { name: 'Share diagnostics' }),
  ).not.toBeChecked();
});

test('check 11: a report is queued in airplane mode and sent after reconnecting', async () => {
  const { controls } = await renderApp({ scenario: buildReportScenario() });
  controls.setOnline(false);
  await openReportForm();

  await sendReport();
  expect(screen.getByText('Report queued')).toBeVisible();
  controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(screen.getByText('Report sent')).toBeVisible();
  expect(controls.getBackendState().reports).toHaveLength(1);
});

test('a report carries the firmware version of its session, not the current one', async () => {
  const failedAttempt = {
    firmwareVersion: '1.4.0',
    endPhase: 'cableCheck',
    faultCode: 'insulation',
  };
  const { controls } = await renderApp({
    async scenario(environment) {
      await buildReportScenario([failedAttempt])(environment);
      environment.controls.setFirmwareVersion('1.5.0');
    },
  });
  await openReportForm();

  await sendReport();

  expect(screen.getByText('1.4.0')).toBeVisible();
  expect(controls.getBackendState().reports).toMatchObject([
    { session: { firmwareVersion: '1.4.0' } },
  ]);
});
