import { fireEvent, screen } from '@testing-library/react-native';
import { PROMPT_DELAY_MS } from '../../src/screens/Privacy/DiagnosticsPrompt';
import { advanceTimers, pressControl } from './renderApp';
import { DESCRIPTION } from './uploadSupport';

export const PROMPT_TITLE = 'Help improve charging?';

/** Opens the form for the newest session in History. */
export async function openReportForm() {
  await pressControl('History', 'tab');
  await pressControl(/kWh|Didn’t start/);
  await pressControl('Report a problem');
}

export function getDescriptionInput() {
  return screen.getByLabelText('What went wrong?');
}

export async function typeDescription(text = DESCRIPTION) {
  fireEvent.changeText(getDescriptionInput(), text);
  await advanceTimers(0);
}

export async function sendReport(text) {
  await typeDescription(text);
  await pressControl('Send report');
}

export async function waitForPromptDelay() {
  // The first step renders the change that starts the prompt's timer.
  await advanceTimers(500);
  await advanceTimers(PROMPT_DELAY_MS);
}

/** Charges for a few seconds, and waits until the prompt could have appeared. */
export async function completeSession(controls, endOptions) {
  controls.plugIn();
  await advanceTimers(10_000);
  controls.endSession(endOptions);
  await waitForPromptDelay();
}
