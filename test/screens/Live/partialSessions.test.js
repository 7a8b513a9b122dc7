import { screen } from '@testing-library/react-native';
import {
  awaitingPayment,
  precharge,
} from '../../../dev/scenarios/liveScenarios';
import { STATUS_EXPIRY_MS } from '../../../src/domain/session/sampleFreshness';
import { advanceTimers, renderApp } from '../../support/renderApp';
import {
  buildSessionScenario,
  shiftSystemTime,
} from '../../support/sessionSupport';

const CHARGING_WARNING = 'Your car may still be charging';

describe('before the log of a running session is read', () => {
  function renderWithoutLog() {
    return renderApp({
      async scenario(environment) {
        await buildSessionScenario()(environment);
        environment.controls.setFault('ignoreRequest', {
          method: 'listLogEntries',
        });
      },
    });
  }

  test('shows no energy', async () => {
    await renderWithoutLog();

    expect(screen.getByText('Added')).toBeOnTheScreen();
    expect(screen.queryByText(/kWh/)).toBeNull();
  });

  test('shows no duration for an end that the phone missed', async () => {
    const { controls, restartApp } = await renderWithoutLog();
    controls.setInRange(false);
    controls.fastForward(600);
    controls.endSession();
    controls.setInRange(true);

    await restartApp();

    expect(screen.getByText('Duration')).toBeOnTheScreen();
    expect(screen.queryByText(/^\d+ (s|min)$/)).toBeNull();
  });
});

describe('after a restart out of range', () => {
  async function restartOutOfRange(elapsedMs) {
    const { controls, restartApp } = await renderApp({
      scenario: buildSessionScenario(),
    });
    controls.setInRange(false);
    await advanceTimers(0);
    shiftSystemTime(elapsedMs);
    await restartApp();
  }

  test('warns that the session may continue', async () => {
    await restartOutOfRange(60_000);

    expect(screen.getByText(CHARGING_WARNING)).toBeOnTheScreen();
  });

  test('does not warn after STATUS_EXPIRY_MS', async () => {
    await restartOutOfRange(STATUS_EXPIRY_MS);

    expect(screen.queryByText(CHARGING_WARNING)).toBeNull();
  });
});

test('keeps the step number when pendingStep is null after payment', async () => {
  const { controls } = await renderApp({ scenario: awaitingPayment });
  const { state, session } = controls.getAdapterState();

  controls.sendMessage({
    event: 'status',
    data: { state, pendingStep: null, session },
  });
  await advanceTimers(100);

  expect(screen.getByText('Getting ready')).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('shows no totals for an attempt that drew only precharge current', async () => {
  const { controls } = await renderApp({ scenario: precharge });
  const { sample } = controls.getAdapterState();
  const wireReadings = { v: 4000, a: 20, pkw: 8, vReq: null, aReq: null };
  controls.sendMessage({
    event: 'sample',
    data: { ...sample, ...wireReadings, t: sample.t + 500 },
  });

  controls.endSession({ faultCode: 'voltageMismatch' });
  await advanceTimers(100);

  expect(screen.getByText('The voltages didn’t match')).toBeOnTheScreen();
  expect(screen.queryByText(/kWh/)).toBeNull();
});
