import { screen } from '@testing-library/react-native';
import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  reportsUnreadable,
  withReports,
} from '../../../dev/scenarios/reportScenarios';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { openReportForm, sendReport } from '../../support/reportSteps';
import { openSettingsRow } from '../../support/settingsSteps';
import { completeSignIn } from '../../support/signInSteps';
import {
  ALL_ATTEMPTS_MS,
  DESCRIPTION,
  OTHER_EMAIL,
  buildReportScenario,
  listUploadRecordKeys,
} from '../../support/uploadSupport';

async function renderMyReports(scenario) {
  const app = await renderApp({ scenario });
  await openSettingsRow(/^My reports/);
  return app;
}

function listStatusLabels() {
  return screen
    .getAllByText(/^(Queued|Sent|Failed)$/)
    .map(badge => badge.props.children);
}

test('asks a signed-out driver to sign in', async () => {
  await renderMyReports(paired);

  expect(screen.getByText('Sign in to see your reports')).toBeVisible();
});

test('says how to report when there is no report', async () => {
  await renderMyReports(buildReportScenario([]));

  expect(screen.getByText('No reports yet')).toBeVisible();
});

test('lists each report with its status, newest first', async () => {
  await renderMyReports(withReports);

  expect(listStatusLabels()).toEqual(['Queued', 'Failed', 'Sent']);
});

test('Try again lists the reports after a storage failure', async () => {
  const { environment } = await renderMyReports(reportsUnreadable);
  environment.phone.events.off('storageRead');

  await pressControl('Retry');

  expect(listStatusLabels()).toHaveLength(3);
});

test('Retry in the list sends a failed report', async () => {
  const { controls } = await renderMyReports(withReports);
  controls.setOnline(true);

  await pressControl('Retry');

  expect(listStatusLabels()).toEqual(['Sent', 'Sent', 'Sent']);
});

test('deletes an unsent report after a question', async () => {
  const { environment } = await renderMyReports(withReports);
  await pressControl(/The cable stayed locked/);

  await pressControl('Delete report');
  await pressControl('Delete');

  expect(listStatusLabels()).toEqual(['Failed', 'Sent']);
  expect(listUploadRecordKeys(environment)).toHaveLength(2);
});

describe('an open report', () => {
  test('offers Retry after three failed attempts', async () => {
    const { controls } = await renderApp({ scenario: buildReportScenario() });
    controls.setBackendFault('sendReport', { status: 500, count: 3 });
    await openReportForm();
    await sendReport();
    await advanceTimers(ALL_ATTEMPTS_MS);
    expect(screen.getByText('Couldn’t send your report')).toBeVisible();

    await pressControl('Retry');

    expect(screen.getByText('Report sent')).toBeVisible();
  });

  test('closes when another account signs in after status 401', async () => {
    const { controls } = await renderApp({ scenario: buildReportScenario() });
    controls.expireTokens();
    await openReportForm();
    await sendReport();

    await pressControl('Sign in');
    await completeSignIn(controls, OTHER_EMAIL);

    expect(screen.queryByText(DESCRIPTION)).toBeNull();
    expect(screen.getByText('Charger–car conversation')).toBeVisible();
  });

  test('offers Sign in after status 401, and is then sent', async () => {
    const { controls } = await renderApp({ scenario: buildReportScenario() });
    controls.expireTokens();
    await openReportForm();
    await sendReport();

    await pressControl('Sign in');
    await completeSignIn(controls);

    expect(screen.getByText('Report sent')).toBeVisible();
  });
});
