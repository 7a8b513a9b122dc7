import { createClock } from '../../src/services/native/clock';
import { awaitWithTimeout, throttleCalls } from '../../src/utils/timers';

const clock = createClock(globalThis);

beforeEach(() => jest.useFakeTimers());

describe('awaitWithTimeout', () => {
  test('resolves null after the timeout', async () => {
    const result = awaitWithTimeout(new Promise(() => {}), clock, 100);
    jest.advanceTimersByTime(100);
    expect(await result).toBeNull();
  });

  test('leaves no timer after the promise resolves', async () => {
    expect(await awaitWithTimeout(Promise.resolve(7), clock, 100)).toBe(7);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('throttleCalls', () => {
  test('drops the calls within the interval', () => {
    const callback = jest.fn();
    const throttledCallback = throttleCalls(callback, clock, 100);
    for (const timeMs of [0, 50, 100, 150]) {
      throttledCallback(timeMs);
      jest.advanceTimersByTime(50);
    }
    expect(callback.mock.calls).toEqual([[0], [100]]);
  });

  test('keeps calling after the clock is set back', () => {
    const callback = jest.fn();
    const throttledCallback = throttleCalls(callback, clock, 100);
    throttledCallback();
    jest.setSystemTime(Date.now() - 60_000);
    throttledCallback();
    expect(callback).toHaveBeenCalledTimes(2);
  });
});
