/** Time and timers that keep running while the app is in the background. */
export function createClock(BackgroundTimer) {
  return {
    now: () => Date.now(),
    setTimeout: (callback, delayMs) =>
      BackgroundTimer.setTimeout(callback, delayMs),
    clearTimeout: timeoutId => BackgroundTimer.clearTimeout(timeoutId),

    /** Android's timers pause while the CPU sleeps. Not reference-counted. */
    acquireWakeLock: () => BackgroundTimer.start(),
    releaseWakeLock: () => BackgroundTimer.stop(),
  };
}
