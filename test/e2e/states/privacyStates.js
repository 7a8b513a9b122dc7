import { defineStates } from '../support/defineStates';
import { BACKFILLED_ENERGY } from '../support/liveSteps';

async function openPrivacy({ pressControl }) {
  await pressControl('Settings', 'tab');
  await pressControl('Privacy');
}

async function completeSession({ callControl, waitForText }) {
  await waitForText(BACKFILLED_ENERGY);
  await callControl('endSession');
}

export const states = defineStates({ scenario: 'paired', open: openPrivacy }, [
  { name: 'privacy-off', expectedText: 'No logs are shared' },
  {
    name: 'privacy-on',
    scenario: 'sharingDiagnostics',
    expectedText: 'Shared so far',
  },
  {
    name: 'privacy-signed-out',
    act: ({ pressControl }) => pressControl('Share diagnostics', 'switch'),
    expectedText: 'Nothing is sent until you sign in',
  },
  {
    name: 'diagnostics-prompt',
    scenario: 'charging',
    open: completeSession,
    expectedText: 'Help improve charging?',
  },
  {
    name: 'diagnostics-joined-signed-out',
    scenario: 'charging',
    open: completeSession,
    act: ({ pressControl }) => pressControl('Join'),
    expectedText: 'Thanks for joining',
  },
]);
