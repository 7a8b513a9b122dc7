import { readOpenApiText } from '../../dev/backend/readOpenApiText';
import { createDevEnvironment } from '../../dev/createDevEnvironment';
import { createStore } from '../../src/store/createStore';

/** Enough fake time to restore state, connect and receive the first readings. */
export const STARTUP_MS = 1500;

export function advanceTimers(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Switches to fake timers and prepares a phone and an adapter with `scenario`. */
export async function prepareEnvironment({
  scenario,
  platform,
  now = '2027-01-08T13:32:00Z',
} = {}) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const environment = createDevEnvironment({
    platform,
    openApiText: readOpenApiText(),
  });
  await scenario?.(environment);
  return environment;
}

/**
 * Runs the app's logic with no screen. `restartApp()` ends the process, starts
 * another on the same phone and resolves its store.
 */
export async function launchStore(options) {
  const environment = await prepareEnvironment(options);

  async function startProcess({ startupMs = STARTUP_MS } = {}) {
    const store = createStore(environment.launchServices());
    await advanceTimers(startupMs);
    return store;
  }

  return {
    environment,
    controls: environment.controls,
    store: await startProcess(options),
    restartApp: startProcess,
  };
}
