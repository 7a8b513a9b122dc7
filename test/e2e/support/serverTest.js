import { waitUntil } from '../../../dev/server/processes';
import { runWithTemporaryStack } from '../../../dev/server/temporaryStack';
import { test as previewTest } from './previewTest';
import { startReverseProxy } from './reverseProxy';

const STACK_TIMEOUT_MS = 180_000;

/**
 * The preview's `test`, with `/api` and `/mailbox` proxied to the real server
 * in the `stack` fixture. The tests of one worker share its database.
 */
export const test = previewTest.extend({
  stack: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    ({}, provideFixture) => runWithTemporaryStack({}, provideFixture),
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  // All workers share one Vite preview, so its own proxy cannot select a stack.
  async baseURL({ baseURL, stack }, provideFixture) {
    const proxy = await startReverseProxy({
      '/api/': stack.serverUrl,
      '/mailbox/': stack.mailbox.url,
      '/test-network/': stack.network.url,
      '/': baseURL,
    });
    await provideFixture(proxy.url);
    proxy.stop();
  },
});

/** Resolves to the newest `{subject, text, code}` that was sent to `email`. */
export function waitForMail(stack, email) {
  return waitUntil(
    () => stack.mailbox.listMessages().find(({ to }) => to === email),
    `mail to ${email}`,
  );
}
