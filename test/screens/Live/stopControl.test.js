import { screen } from '@testing-library/react-native';
import { charging } from '../../../dev/scenarios/baseScenarios';
import {
  cableCheck,
  precharge,
  stopIgnored,
} from '../../../dev/scenarios/liveScenarios';
import { confirmStop } from '../../support/liveSteps';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const DIALOG_TITLE = 'Stop charging?';
const UNCONFIRMED_WARNING = /Couldn’t confirm the stop.*charger’s stop button/;

test('offers no Stop during the handshake', async () => {
  await renderApp({ scenario: cableCheck });

  expect(screen.queryByRole('button', { name: /Stop/ })).toBeNull();
});

describe('the dialog', () => {
  test('sends nothing when cancelled', async () => {
    const { controls } = await renderApp({ scenario: charging });

    await pressControl('Stop charging');
    await pressControl('Keep charging');

    expect(controls.getReceivedRequests('stopCharging')).toEqual([]);
  });

  test('stays open when precharge turns into charging', async () => {
    const { controls } = await renderApp({ scenario: precharge });
    await pressControl('Stop charging');

    controls.releaseHold();
    await advanceTimers(4000);

    expect(screen.getByText(DIALOG_TITLE)).toBeVisible();
  });

  test.each([
    ['ends', controls => controls.endSession()],
    ['is replaced by another', controls => controls.plugIn()],
  ])('closes when its session %s', async (_, changeSession) => {
    const { controls } = await renderApp({ scenario: charging });
    await pressControl('Stop charging');

    changeSession(controls);
    await advanceTimers(10_000);

    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
  });
});

test('shows "Stopping…", not "Ended", until the adapter reports the end', async () => {
  const { controls } = await renderApp({ scenario: charging });
  controls.releaseHold('stopping');

  await confirmStop();
  await advanceTimers(20_000);

  expect(screen.getByRole('button', { name: 'Stopping…' })).toBeDisabled();
  expect(screen.queryByText('Ended')).toBeNull();
});

describe('an unconfirmed Stop', () => {
  async function renderUnconfirmedStop() {
    const app = await renderApp({ scenario: stopIgnored });
    await confirmStop();
    await advanceTimers(15_000);
    return app;
  }

  test('shows a warning beside live readings', async () => {
    await renderUnconfirmedStop();

    expect(screen.getByRole('alert')).toHaveTextContent(UNCONFIRMED_WARNING);
    expect(screen.getByLabelText(/^Power \d+\.\d kW$/)).toBeVisible();
  });

  test('keeps the warning when Bluetooth is turned off', async () => {
    const { controls } = await renderUnconfirmedStop();

    controls.setBluetoothState('PoweredOff');
    await advanceTimers(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(UNCONFIRMED_WARNING);
  });

  test('can be repeated', async () => {
    const { controls } = await renderUnconfirmedStop();
    controls.setFault('ignoreStop', false);

    await confirmStop();
    await advanceTimers(3000);

    expect(screen.getByText('Stopped by you')).toBeVisible();
  });
});

test('says that Stop was not sent while disconnected', async () => {
  const { controls } = await renderApp({ scenario: charging });
  controls.setInRange(false);
  await advanceTimers(6000);

  await confirmStop('Stop · Not connected');

  expect(screen.getByRole('alert')).toHaveTextContent(/Stop wasn’t sent/);
});
