import { expect } from '@playwright/test';
import { applyFontScale } from './support/largeText';
import { listAxeViolations, test } from './support/previewTest';
import {
  reachState,
  screenStates,
  waitForLayout,
} from './support/screenStates';

const REGULAR_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const PAUSE_DELAY_MS = 1000;
const LAYOUT_PASS_COUNT = 3;
const FRAME_MS = 17;

/** Runs in the page. Returns whether anything scrolled. */
function scrollToEnd() {
  const scrollers = [...document.querySelectorAll('#app div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight + element.scrollTop + 24,
  );
  scrollers.forEach(element => {
    element.scrollTop = element.scrollHeight;
  });
  return scrollers.length > 0;
}

for (const state of screenStates) {
  test(state.name, async ({ page, preview }) => {
    async function saveScreenshot(variant) {
      for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass += 1) {
        await page.waitForTimeout(80);
        await page.clock.runFor(FRAME_MS);
      }
      await page.screenshot({
        path: `screenshots/${state.name}.${variant}.png`,
      });
    }

    await reachState(preview, state);
    await waitForLayout(page);
    // A paused clock keeps a transient state on screen for every variant.
    await expect(async () => {
      const now = await page.evaluate(() => Date.now());
      await page.clock.pauseAt(now + PAUSE_DELAY_MS);
    }).toPass();

    await saveScreenshot('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(SMALL_SIZE);
    await saveScreenshot('small');
    await page.setViewportSize(REGULAR_SIZE);
    await page.waitForTimeout(100);
    await page.clock.runFor(FRAME_MS);
    await page.evaluate(applyFontScale, 2);
    await saveScreenshot('largeText');
    await page.evaluate(applyFontScale, 1);
    if (await page.evaluate(scrollToEnd)) {
      await saveScreenshot('scrolled');
    }

    await page.clock.resume();
    expect(await listAxeViolations(page)).toEqual([]);
  });
}
