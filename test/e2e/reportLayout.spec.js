import { expect } from '@playwright/test';
import { test } from './support/previewTest';
import {
  openReportForm,
  sendReport,
  typeDescription,
} from './support/reportSteps';

// What a 253-point keyboard leaves of a 320×568 screen.
const AREA_ABOVE_KEYBOARD = { width: 320, height: 315 };

test.beforeEach(async ({ preview }) => {
  await preview.openScenario('signedInWithHistory');
  await openReportForm(preview);
});

test('the description, its error and Send fit above a small phone’s keyboard', async ({
  page,
  preview,
}) => {
  await page.setViewportSize(AREA_ABOVE_KEYBOARD);

  await sendReport(preview, 'Broken');

  for (const element of [
    page.getByLabel('What went wrong?'),
    page.getByText('Write at least 10 characters.'),
    page.getByRole('button', { name: 'Send report' }),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

test('a double tap on Send leaves the report’s status open', async ({
  page,
  preview,
}) => {
  await typeDescription(preview);

  await page
    .getByRole('button', { name: 'Send report' })
    .dblclick({ delay: 80 });

  await preview.waitForText('Report sent');
  expect(
    await preview.callControl('getBackendRequests', 'sendReport'),
  ).toHaveLength(1);
});
