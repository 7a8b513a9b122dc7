import { screen } from '@testing-library/react-native';
import { RESPONSE_MS } from '../../support/accountSupport';
import {
  buildHistoryScenario,
  SHORT_ENTRY,
} from '../../support/historySupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  completeSession,
  getDescriptionInput,
  openReportForm,
  sendReport,
  typeDescription,
} from '../../support/reportSteps';
import { completeSignIn } from '../../support/signInSteps';
import { buildReportScenario, DESCRIPTION } from '../../support/uploadSupport';

const FAULT = { endReason: 'fault', faultCode: 'overTemperature' };

async function renderForm(scenario = buildReportScenario()) {
  const app = await renderApp({ scenario });
  await openReportForm();
  return app;
}

test('lists the VIN, the location and the serial that are attached', async () => {
  await renderForm();

  expect(screen.getByText(/^[A-Z0-9]{17}$/)).toBeVisible();
  expect(screen.getByText(/^51\.397° N/)).toBeVisible();
  expect(screen.getByText('VS26-004F2A')).toBeVisible();
});

test('sends the trimmed description and the contact choice', async () => {
  const { controls } = await renderForm();

  await pressControl('Contact me about this', 'switch');
  await sendReport(`  ${DESCRIPTION}\n`);

  expect(controls.getBackendState().reports).toMatchObject([
    { description: DESCRIPTION, contactBack: true },
  ]);
});

test.each([
  ['Write at least 10 characters.', 'Broken'],
  ['Too long. Remove 3 characters.', 'a'.repeat(2003)],
])('keeps an invalid description and says "%s"', async (message, text) => {
  const { controls } = await renderForm();

  await sendReport(text);

  expect(screen.getByText(message)).toBeVisible();
  expect(getDescriptionInput()).toHaveDisplayValue(text);
  expect(controls.getBackendRequests('sendReport')).toEqual([]);
});

test('says that the description is too long before it is submitted', async () => {
  await renderForm();

  await typeDescription('a'.repeat(2001));

  expect(screen.getByText('Too long. Remove 1 character.')).toBeVisible();
});

test('a full disk keeps the text and says so', async () => {
  const { controls } = await renderForm();
  controls.setDiskFull(true);

  await sendReport();
  expect(screen.getByText('Couldn’t save your report')).toBeVisible();
  await pressControl('OK');

  expect(getDescriptionInput()).toHaveDisplayValue(DESCRIPTION);
});

test('says before sending that the log file is missing', async () => {
  await renderForm(async environment => {
    await buildReportScenario()(environment);
    environment.phone.updateState({ files: {} });
  });

  expect(screen.getByText('The log isn’t on this phone')).toBeVisible();
});

describe('the draft', () => {
  test('survives signing in', async () => {
    const { controls } = await renderForm(buildHistoryScenario([SHORT_ENTRY]));
    expect(screen.getByText('Sign in to send a report')).toBeVisible();
    await typeDescription();

    await pressControl('Sign in');
    await completeSignIn(controls);
    await pressControl('Send report');

    expect(controls.getBackendState().reports).toMatchObject([
      { description: DESCRIPTION },
    ]);
  });

  test('survives the end of the process in the background', async () => {
    const { controls, restartApp } = await renderForm();
    await typeDescription();
    controls.setForeground(false);
    await advanceTimers(0);

    await restartApp();
    controls.setForeground(true);
    await openReportForm();

    expect(getDescriptionInput()).toHaveDisplayValue(DESCRIPTION);
  });

  test('stays after Back and Keep writing', async () => {
    await renderForm();
    await typeDescription();

    await pressControl('Back');
    await pressControl('Keep writing');

    expect(getDescriptionInput()).toHaveDisplayValue(DESCRIPTION);
  });

  test('is gone after Back and Discard', async () => {
    const { controls } = await renderForm();
    await typeDescription();
    controls.setForeground(false);
    controls.setForeground(true);

    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Report a problem');

    expect(getDescriptionInput()).toHaveDisplayValue('');
  });

  test('raises no question once it is sent', async () => {
    await renderForm();
    await sendReport();

    await pressControl('Done');

    expect(screen.getByText('Charger–car conversation')).toBeVisible();
  });
});

describe('from Live', () => {
  const scenario = buildReportScenario([]);

  test('reports a fault with its log', async () => {
    const { controls } = await renderApp({ scenario });
    await completeSession(controls, FAULT);

    await pressControl('Report a problem');
    await sendReport();

    expect(controls.getBackendState().reports).toMatchObject([
      { session: FAULT, logSizeBytes: controls.getLogEntryHex(1).length / 2 },
    ]);
  });

  test('reports a fault whose adapter left before the download', async () => {
    const { controls } = await renderApp({ scenario });
    controls.setFault('ignoreRequest', { method: 'listLogEntries' });
    await completeSession(controls, FAULT);
    controls.cutPower();
    await advanceTimers(5000);

    await pressControl('Report a problem');
    expect(screen.getByText('The log is still on the adapter')).toBeVisible();
    await sendReport();

    expect(screen.getByText('Report sent')).toBeVisible();
    expect(screen.getByText('Not included')).toBeVisible();
  });

  test('reports a fault outside a session', async () => {
    const { controls } = await renderApp({ scenario });
    controls.sendMessage({
      event: 'status',
      data: { state: 'fault', pendingStep: null, session: null },
    });
    await advanceTimers(RESPONSE_MS);

    await pressControl('Report a problem');
    await sendReport();

    expect(screen.getByText('No session was running')).toBeVisible();
    expect(controls.getBackendState().reports).toMatchObject([
      { session: { sessionNumber: 0, endReason: 'fault' } },
    ]);
  });
});
