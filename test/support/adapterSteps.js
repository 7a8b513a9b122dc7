import { customSettings } from '../../dev/scenarios/pairingScenarios';
import { advanceTimers, pressControl, renderApp } from './renderApp';

// The reconnection interval and one connection.
const RECONNECTION_MS = 4000;

/** Renders the app on the Adapter tab: 120 of 200 kW, status light off. */
export async function openAdapterTab(options) {
  const app = await renderApp({ scenario: customSettings, ...options });
  await pressControl('Adapter', 'tab');
  return app;
}

export async function disconnectAdapter(controls) {
  controls.setInRange(false);
  await advanceTimers(100);
}

export async function reconnectAdapter(controls) {
  controls.dropConnection();
  controls.setInRange(true);
  await advanceTimers(RECONNECTION_MS);
}
