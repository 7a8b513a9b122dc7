import { RENDER_ERROR_MESSAGE } from '../../../dev/scenarios/errorScenarios';

/** Runs in the page. React logs every error that a boundary catches. */
function suppressConsoleError(expectedMessage) {
  const logError = console.error;
  console.error = (...args) => {
    if (!args.some(argument => argument?.message === expectedMessage)) {
      logError(...args);
    }
  };
}

export const states = [
  {
    name: 'error-boundary',
    scenario: 'renderError',
    async reach({ page, pressControl, waitForText }) {
      await page.evaluate(suppressConsoleError, RENDER_ERROR_MESSAGE);
      await pressControl('Settings');
      await pressControl('About');
      await waitForText('Something went wrong');
    },
  },
];
