import { startPreview } from '../../../dev/server/preview';
import { runPython, waitUntil } from '../../../dev/server/processes';
import { runWithTemporaryStack } from '../../../dev/server/temporaryStack';
import { test as previewTest } from './previewTest';

const STACK_TIMEOUT_MS = 180_000;

/**
 * The preview's `test`, with `/api` and `/mailbox` proxied to the real server
 * in the `stack` fixture. The tests of one worker share its database.
 */
export const test = previewTest.extend({
  stack: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    ({}, provideFixture) =>
      runWithTemporaryStack({}, async stack => {
        const preview = await startPreview({ stack, viteCommand: 'preview' });
        await provideFixture({ ...stack, previewUrl: preview.url });
        await preview.stop();
      }),
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  baseURL: ({ stack }, provideFixture) => provideFixture(stack.previewUrl),
});

/** Resolves to the newest `{subject, text, code}` that was sent to `email`. */
export function waitForMail(stack, email) {
  return waitUntil(
    () => stack.mailbox.listMessages().find(({ to }) => to === email),
    `mail to ${email}`,
  );
}

/** Runs Python `source` with every model imported; resolves to its output. */
export function runInDjangoShell(stack, source) {
  return runPython(
    ['manage.py', 'shell', '--verbosity=0', '--command', source],
    stack.environment,
  );
}
