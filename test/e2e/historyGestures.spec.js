import { expect } from '@playwright/test';
import { openSession } from './support/historySteps';
import { test } from './support/previewTest';

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(({ preview }) => preview.openScenario('withHistory'));

async function dragPointer({ mouse }, { x, y }, deltaX) {
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y, { steps: 3 });
  await mouse.up();
}

test('dragging beyond the chart reads out its last sample', async ({
  page,
  preview,
}) => {
  await openSession(preview, /A9 Fläming East.*kWh/);
  const { x, y, width } = await page.getByRole('slider').boundingBox();

  await dragPointer(page, { x: x + 100, y: y + 60 }, width - 90);

  await expect(page.getByText(/kW · 80%$/)).toBeVisible();
});

test.describe('the preview’s map', () => {
  const EMPTY_POINT = { x: 100, y: 560 };

  async function getPinX(page) {
    return (await page.getByRole('button', { name: /^Szczecin/ }).boundingBox())
      .x;
  }

  test.beforeEach(async ({ preview }) => {
    await preview.pressControl('Map', 'tab');
    await preview.waitForText('CZECHIA');
  });

  test('pans with a drag', async ({ page }) => {
    const startX = await getPinX(page);

    await dragPointer(page, EMPTY_POINT, -60);

    await expect.poll(() => getPinX(page)).toBeCloseTo(startX - 60, 0);
  });

  test('zooms with the wheel', async ({ page }) => {
    const startX = await getPinX(page);

    await page.mouse.move(EMPTY_POINT.x, EMPTY_POINT.y);
    await page.mouse.wheel(0, 2000);

    await expect.poll(() => getPinX(page)).toBeLessThan(startX - 100);
  });
});
