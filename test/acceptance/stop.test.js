import { screen } from '@testing-library/react-native';
import { charging } from '../../dev/scenarios/baseScenarios';
import { selectSessionSummary } from '../../src/store/selectors/sessionSelectors';
import { confirmStop } from '../support/liveSteps';
import { advanceTimers, renderApp } from '../support/renderApp';

test('check 5: a confirmed Stop ends the session with endReason "user"', async () => {
  const { store } = await renderApp({ scenario: charging });

  await confirmStop();
  await advanceTimers(3000);

  expect(screen.getByText('Stopped by you')).toBeVisible();
  expect(selectSessionSummary(store.getState())).toMatchObject({
    state: 'ended',
    endReason: 'user',
  });
});
