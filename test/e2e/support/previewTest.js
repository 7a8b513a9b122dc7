import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const START_TIME = new Date('2027-01-08T13:32:00Z');

/**
 * Playwright's `test` with a `preview` fixture. A console error or an uncaught
 * exception fails the test.
 */
export const test = baseTest.extend({
  async preview({ page }, provideFixture) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      // Chromium logs every HTTP error status, expected or not.
      const isHttpStatus = message.text().includes('responded with a status');
      if (message.type() === 'error' && !isHttpStatus) {
        errors.push(message.text());
      }
    });

    await provideFixture({
      page,

      /** The page's clock starts at START_TIME and runs at normal speed. */
      async openScenario(scenario, platform = 'ios') {
        await page.clock.install({ time: START_TIME });
        await page.goto(`/?scenario=${scenario}&platform=${platform}`);
        await expect
          .poll(
            async () =>
              errors[0] ?? page.evaluate(() => 'devControls' in window),
          )
          .toBe(true);
      },

      callControl: (name, ...args) =>
        page.evaluate(call => window.devControls[call.name](...call.args), {
          name,
          args,
        }),

      advanceClock: durationMs => page.clock.runFor(durationMs),

      pressControl: (name, role = 'button') =>
        page.getByRole(role, { name, exact: true }).click(),

      waitForText: text =>
        expect(
          page.getByText(text).filter({ visible: true }).first(),
        ).toBeVisible(),
    });

    expect(errors).toEqual([]);
  },
});

export async function listAxeViolations(page, axeOptions = {}) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], ...axeOptions })
    .include('#app')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}
