const BOOT_DURATION_MS = 2000;
// Long enough for a queued response to leave on the slowest modelled link.
const REBOOT_DELAY_MS = 500;

/** Tracks whether the adapter runs, and calls back when that changes. */
export function createPowerController({ onShutdown, onBoot }) {
  let isRunning = true;
  let timeoutId;

  function powerOff() {
    clearTimeout(timeoutId);
    isRunning = false;
    onShutdown();
  }

  function powerOn() {
    if (!isRunning) {
      clearTimeout(timeoutId);
      isRunning = true;
      onBoot();
    }
  }

  function reboot() {
    powerOff();
    timeoutId = setTimeout(powerOn, BOOT_DURATION_MS);
  }

  function scheduleReboot() {
    timeoutId = setTimeout(reboot, REBOOT_DELAY_MS);
  }

  return {
    isRunning: () => isRunning,
    powerOff,
    powerOn,
    reboot,
    scheduleReboot,
  };
}
