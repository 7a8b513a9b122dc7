import { screen } from '@testing-library/react-native';
import { locationNotAsked } from '../../../dev/scenarios/historyScenarios';
import { DOWNLOAD_MS, SHORT_ENTRY } from '../../support/historySupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { buildSessionScenario } from '../../support/sessionSupport';

const PROMPT_TITLE = 'Put this charger on your map?';

async function renderEndedSession() {
  const app = await renderApp({ scenario: buildSessionScenario() });
  app.controls.endSession();
  await advanceTimers(DOWNLOAD_MS);
  return app;
}

describe('a stored session on Live', () => {
  test('opens from the ended session', async () => {
    await renderEndedSession();

    await pressControl(/Session details/);

    expect(screen.getByText('Charger–car conversation')).toBeOnTheScreen();
  });

  test('opens from the last session’s card, which names the site', async () => {
    const { controls } = await renderEndedSession();
    controls.unplug();
    await advanceTimers(500);

    await pressControl(/52\.071° N, 12\.746° E/);

    expect(screen.getByText('Charger–car conversation')).toBeOnTheScreen();
  });

  test('replaces the last session when it took place later, without the phone', async () => {
    const { controls, restartApp } = await renderEndedSession();
    controls.unplug();
    await advanceTimers(120_000);
    controls.addLogEntry({ ...SHORT_ENTRY, endReason: 'adapterButton' });

    await restartApp();

    expect(screen.getByText(/Stopped on the adapter/)).toBeOnTheScreen();
  });
});

describe('the location prompt', () => {
  test('appears beside Stop, before any system prompt', async () => {
    const { environment } = await renderApp({ scenario: locationNotAsked });

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop charging' })).toBeEnabled();
    expect(environment.phone.calls.permissionRequests).not.toContain(
      'location',
    );
  });

  test('requests the permission', async () => {
    const { controls } = await renderApp({ scenario: locationNotAsked });

    await pressControl('Allow location');

    expect(controls.getPermission('location')).toBe('granted');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp({ scenario: locationNotAsked });

    await pressControl('No thanks');
    await restartApp();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('does not appear in the simulation', async () => {
    await renderApp();

    await pressControl('Try without an adapter');
    await advanceTimers(15_000);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
