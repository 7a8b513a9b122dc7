import { openSession } from './historySteps';

const DESCRIPTION =
  'The charger showed “Error 308” during the cable check. The outlet next to it worked.';

/** Opens the form for the newest failed attempt. */
export async function openReportForm(preview) {
  await openSession(preview, /Didn’t start/);
  await preview.pressControl('Report a problem');
}

export function typeDescription({ page }, text = DESCRIPTION) {
  return page.getByLabel('What went wrong?').fill(text);
}

export async function sendReport(preview, text) {
  await typeDescription(preview, text);
  await preview.pressControl('Send report');
}
