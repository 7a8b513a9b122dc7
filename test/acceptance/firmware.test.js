import { screen } from '@testing-library/react-native';
import {
  openFirmware,
  renderFirmware,
  runUpdateFrom,
} from '../support/firmwareSteps';
import { advanceTimers } from '../support/renderApp';

test.each(['start', 'payment', 'cableCheck', 'precharge', 'charging'])(
  'check 9: Install is disabled with its reason during %s',
  async holdAt => {
    const { controls } = await renderFirmware();

    controls.plugIn({ holdAt });
    await advanceTimers(10_000);

    expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();
    expect(screen.getByText('Can’t update while charging')).toBeVisible();
  },
);

test('Install stays disabled while stopping, and is enabled after the end', async () => {
  const { controls } = await renderFirmware();
  controls.plugIn({ holdAt: 'stopping', startSoc: 79, capacityWh: 10_000 });
  await advanceTimers(30_000);
  expect(controls.getAdapterState().state).toBe('stopping');
  expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();

  controls.releaseHold();
  await advanceTimers(3000);

  expect(screen.getByRole('button', { name: 'Install' })).toBeEnabled();
});

describe('an adapter that reports the old version on the next connection', () => {
  async function renderRollback() {
    const app = await renderFirmware();
    app.controls.setFault('revertFirmware', 1);
    await runUpdateFrom('Install');
    return app;
  }

  test('shows the rollback, and Retry completes the update', async () => {
    await renderRollback();
    expect(screen.getByText(/went back to 1\.4\.2/)).toBeVisible();

    await runUpdateFrom('Retry');

    expect(screen.getByText('Updated to 1.5.0')).toBeVisible();
  });

  test('still shows the rollback with Retry after an app restart', async () => {
    const { restartApp } = await renderRollback();

    await restartApp();
    await openFirmware();

    expect(screen.getByText(/went back to 1\.4\.2/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
