import { createEmulatedLink } from '../../../dev/createEmulatedLink';

const MAX_WAIT_MS = 120_000;

export const NO_SUBSCRIPTIONS = {
  stateListeners: 0,
  disconnectionListeners: 0,
  scanListeners: 0,
  monitors: 0,
  pendingConnections: 0,
};

/** Switches to fake timers and returns a clock that uses them. */
export function createFakeClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  return { now: () => Date.now(), setTimeout, clearTimeout };
}

/** Advances the fake timers until `promise` settles, and settles like it. */
export async function advanceUntilSettled(promise) {
  const deadlineMs = Date.now() + MAX_WAIT_MS;
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  while (!isSettled) {
    if (Date.now() > deadlineMs) {
      throw new Error(`promise has not settled after ${MAX_WAIT_MS} ms`);
    }
    await jest.advanceTimersByTimeAsync(15);
  }
  return promise;
}

/** Resolves with the rejection reason of `promise`. */
export async function captureError(promise) {
  const [{ status, reason }] = await advanceUntilSettled(
    Promise.allSettled([promise]),
  );
  expect(status).toBe('rejected');
  return reason;
}

export function recordEvents(link) {
  const events = { statuses: [], samples: [], disconnectCount: 0 };
  link.onStatus(status => events.statuses.push(status));
  link.onSample(sample => events.samples.push(sample));
  link.onDisconnect(() => events.disconnectCount++);
  return events;
}

export function createLinkFixture(options) {
  const fixture = createEmulatedLink({ clock: createFakeClock(), ...options });
  return { ...fixture, events: recordEvents(fixture.link) };
}

export async function authenticateLink({ link, target, token }) {
  await advanceUntilSettled(link.connect(target));
  await advanceUntilSettled(link.verifyToken(token));
  // Responses are ordered, so the initial status event precedes this one.
  await advanceUntilSettled(link.getInfo());
}

export async function createAuthenticatedFixture(options) {
  const fixture = createLinkFixture(options);
  await authenticateLink(fixture);
  return fixture;
}
