import { defineStates } from '../support/defineStates';
import { BACKFILLED_ENERGY } from '../support/liveSteps';
import {
  openReportForm,
  sendReport,
  typeDescription,
} from '../support/reportSteps';

function injectFault(fault) {
  return ['setBackendFault', 'sendReport', fault];
}

/** Opens the form on Live for a fault whose log the adapter does not deliver. */
async function openFormAfterFault({ callControl, pressControl, waitForText }) {
  await waitForText('Ready to charge');
  await callControl('setFault', 'ignoreRequest', { method: 'listLogEntries' });
  await callControl('plugIn', { holdAt: 'payment' });
  await waitForText('Pay at the charger');
  await callControl('endSession', {
    endReason: 'fault',
    faultCode: 'paymentTimeout',
  });
  await pressControl('Report a problem');
}

async function disconnectAfterFault({ callControl, waitForText }) {
  await waitForText(BACKFILLED_ENERGY);
  await callControl('endSession', {
    endReason: 'fault',
    faultCode: 'overTemperature',
  });
  await waitForText('Too hot to continue');
  await callControl('cutPower');
}

async function openMyReports({ pressControl }) {
  await pressControl('Settings', 'tab');
  await pressControl(/^My reports/);
}

const formStates = defineStates(
  { scenario: 'signedInWithHistory', open: openReportForm },
  [
    {
      name: 'live-last-session-fault',
      scenario: 'charging',
      open: disconnectAfterFault,
      expectedText: 'Last session',
    },
    {
      name: 'report-signed-out',
      scenario: 'signedOutWithHistory',
      expectedText: 'Sign in to send a report',
    },
    { name: 'report-form', act: typeDescription, expectedText: 'of 2,000' },
    {
      name: 'report-invalid',
      act: preview => sendReport(preview, 'Broken'),
      expectedText: 'Write at least 10',
    },
    {
      name: 'report-log-missing',
      scenario: 'logFilesMissing',
      control: ['setOnline', false],
      expectedText: 'The log isn’t on this phone',
    },
    {
      name: 'report-log-on-adapter',
      scenario: 'signedIn',
      open: openFormAfterFault,
      act: ({ callControl }) => callControl('cutPower'),
      expectedText: 'The log is still on the adapter',
    },
    {
      name: 'report-discard',
      async act(preview) {
        await typeDescription(preview);
        await preview.pressControl('Back');
      },
      expectedText: 'Discard this report?',
    },
  ],
);

const submittedStates = defineStates(
  { scenario: 'signedInWithHistory', open: openReportForm, act: sendReport },
  [
    {
      name: 'report-disk-full',
      control: ['setDiskFull', true],
      expectedText: 'Couldn’t save your report',
    },
    {
      name: 'report-sending',
      control: injectFault({ isHanging: true }),
      expectedText: 'Sending your report',
    },
    {
      name: 'report-queued',
      control: ['setOnline', false],
      expectedText: 'Report queued',
    },
    {
      name: 'report-awaiting-log',
      scenario: 'signedIn',
      open: openFormAfterFault,
      expectedText: 'Stay near the adapter',
    },
    {
      name: 'report-retrying',
      control: injectFault({ status: 500 }),
      expectedText: 'tries again by itself',
    },
    {
      name: 'report-rate-limited',
      control: injectFault({ status: 429, retryAfterSeconds: 600 }),
      expectedText: 'a lot of reports',
    },
    {
      name: 'report-sign-in-expired',
      control: injectFault({ status: 401 }),
      expectedText: 'sign in again',
    },
    {
      name: 'report-rejected',
      control: injectFault({ status: 400 }),
      expectedText: 'didn’t accept it',
    },
    { name: 'report-sent', expectedText: 'Report sent' },
  ],
);

const listStates = defineStates(
  { scenario: 'withReports', open: openMyReports },
  [
    { name: 'my-reports', expectedText: 'Power dropped' },
    {
      name: 'my-reports-empty',
      scenario: 'signedIn',
      expectedText: 'No reports yet',
    },
    {
      name: 'my-reports-unreadable',
      scenario: 'reportsUnreadable',
      expectedText: 'Couldn’t open your reports',
    },
    {
      name: 'my-reports-signed-out',
      scenario: 'paired',
      expectedText: 'Sign in to see your reports',
    },
    {
      name: 'settings-unsent-reports',
      open: ({ pressControl }) => pressControl('Settings', 'tab'),
      expectedText: '1 failed',
    },
    {
      name: 'report-delete',
      async act({ pressControl }) {
        await pressControl(/Power dropped/);
        await pressControl('Delete report');
      },
      expectedText: 'Delete this report?',
    },
    {
      name: 'report-failed',
      act: ({ pressControl }) => pressControl(/Power dropped/),
      expectedText: 'after 3 tries',
    },
  ],
);

export const states = [...formStates, ...submittedStates, ...listStates];
