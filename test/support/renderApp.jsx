import { act, fireEvent, render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { fakeViewLibraries } from '../../dev/phone/fakeViewLibraries';
import { App } from '../../src/App';
import { createStore } from '../../src/store/createStore';
import { prepareEnvironment, STARTUP_MS } from './launchStore';

// Long enough for a transition and for one request to the adapter.
const PRESS_SETTLE_MS = 500;

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses the control with accessible `name` and lets the app respond. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(PRESS_SETTLE_MS);
}

function wrapInAct(control) {
  return (...args) => {
    let result;
    act(() => {
      result = control(...args);
    });
    return result;
  };
}

/**
 * Renders the whole app on a fake phone. `restartApp()` ends the process,
 * starts another on the same phone and resolves its store.
 */
export async function renderApp(options) {
  const environment = await prepareEnvironment(options);

  async function startProcess({ startupMs = STARTUP_MS } = {}) {
    const services = environment.launchServices(fakeViewLibraries);
    const store = createStore(services);
    render(<App store={store} services={services} />);
    await advanceTimers(0);
    await advanceTimers(startupMs);
    return store;
  }

  return {
    environment,
    controls: Object.fromEntries(
      Object.entries(environment.controls).map(([name, control]) => [
        name,
        wrapInAct(control),
      ]),
    ),
    store: await startProcess(options),
    restartApp(restartOptions) {
      screen.unmount();
      return startProcess(restartOptions);
    },
  };
}
