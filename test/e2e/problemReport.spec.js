import { expect } from '@playwright/test';
import { runInDjangoShell } from '../../dev/server/processes';
import { openSession } from './support/historySteps';
import { typeDescription } from './support/reportSteps';
import { test } from './support/serverTest';
import {
  completeSignIn,
  createUniqueEmail,
  signInFromSettings,
} from './support/signInSteps';

// The longest description that the form accepts: 2000 code points in 2250 code units.
const LONGEST_DESCRIPTION = 'Błąd 🔌!?'.repeat(250);

/** Resolves the only row of `modelName` that the account has stored. */
async function readStoredUpload(stack, modelName, email) {
  const source = [
    'import json',
    `upload = ${modelName}.objects.get(account__email="${email}")`,
    'description = getattr(upload, "description", None)',
    'print(json.dumps({"description": description, "logHex": upload.log.read().hex()}))',
  ];
  return JSON.parse(
    await runInDjangoShell(source.join('\n'), stack.environment),
  );
}

test('the server stores a report with its text and the adapter’s bytes', async ({
  preview,
  stack,
}) => {
  const { callControl, openScenario, pressControl, waitForText } = preview;
  const email = createUniqueEmail();
  await openScenario('paired');
  await waitForText('Ready to charge');
  const sessionNumber = await callControl('addLogEntry');
  await pressControl('History', 'tab');
  await pressControl('Download log');
  await openSession(preview, /kWh/);
  await pressControl('Report a problem');
  await typeDescription(preview, LONGEST_DESCRIPTION);
  await pressControl('Sign in');
  await completeSignIn(preview, stack, email);

  await pressControl('Send report');
  await waitForText('Report sent');

  expect(await readStoredUpload(stack, 'ProblemReport', email)).toEqual({
    description: LONGEST_DESCRIPTION,
    logHex: await callControl('getLogEntryHex', sessionNumber),
  });
});

test('the server stores the log of a session that followed joining', async ({
  preview,
  stack,
}) => {
  const { advanceClock, callControl, pressControl, waitForText } = preview;
  await preview.openScenario('paired');
  const email = await signInFromSettings(preview, stack);
  await pressControl('Privacy');
  await pressControl('Share diagnostics', 'switch');
  await advanceClock(2000);

  const sessionNumber = await callControl('plugIn');
  await advanceClock(10_000);
  await callControl('endSession');
  await waitForText('Shared so far');

  const { logHex } = await readStoredUpload(stack, 'DiagnosticsUpload', email);
  expect(logHex).toBe(await callControl('getLogEntryHex', sessionNumber));
});
