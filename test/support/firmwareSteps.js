import { smallFirmwareUpdate } from '../../dev/scenarios/firmwareScenarios';
import { advanceTimers, pressControl, renderApp } from './renderApp';

/** Enough fake time to transfer a small image, reboot and reconnect. */
export const UPDATE_MS = 20_000;

export async function openFirmware() {
  await pressControl('Adapter', 'tab');
  await pressControl(/^Firmware/);
}

export async function renderFirmware(scenario = smallFirmwareUpdate) {
  const app = await renderApp({ scenario });
  await openFirmware();
  return app;
}

export async function runUpdateFrom(buttonName) {
  await pressControl(buttonName);
  await advanceTimers(UPDATE_MS);
}
