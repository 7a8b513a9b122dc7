import { getBehavior } from '../../../dev/network/behaviors';
import { autoCharge } from '../../../dev/scenarios/autoChargeScenarios';
import {
  selectAttempt,
  selectSetupStatus,
  selectSuccessfulAttempt,
} from '../../../src/store/selectors/autoChargeSelectors';
import { selectStatusText } from '../../../src/store/selectors/lockScreenSelectors';
import { selectPhase } from '../../../src/store/selectors/sessionSelectors';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import {
  CHARGING_MS,
  listStartedLabels,
  REQUEST_MS,
  RESULT_MS,
} from '../../support/autoChargeSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';

const PAST_DEADLINE_MS = 20_000;

async function launchWithBehavior(behaviorName) {
  const app = await launchStore({ scenario: autoCharge });
  app.controls.updateTestNetwork({ behaviorName });
  return {
    ...app,
    getStatus: () => selectAttempt(app.store.getState()).status,
    async plugInAndWait(durationMs) {
      const sessionNumber = app.controls.plugInAtOutlet();
      await advanceTimers(durationMs);
      return sessionNumber;
    },
  };
}

function findPrompt(controls) {
  const { notifications } = controls.getLockScreen();
  return notifications.find(({ id }) => id === 'prompt');
}

test('reports success only once the adapter reports charging', async () => {
  const app = await launchWithBehavior('accept');
  await app.plugInAndWait(RESULT_MS);
  expect(app.getStatus()).toBe('accepted');
  expect(selectSuccessfulAttempt(app.store.getState())).toBeNull();

  await advanceTimers(CHARGING_MS);

  expect(selectSuccessfulAttempt(app.store.getState())).not.toBeNull();
});

test('claims no success for a charge that was paid at the charger', async () => {
  const app = await launchWithBehavior('reject');
  await app.plugInAndWait(RESULT_MS);

  app.controls.releaseHold();
  await advanceTimers(CHARGING_MS);

  expect(selectPhase(app.store.getState())).toBe('charging');
  expect(selectSuccessfulAttempt(app.store.getState())).toBeNull();
});

test('does not ask for payment on the lock screen while starting', async () => {
  const app = await launchWithBehavior('accept');

  await app.plugInAndWait(REQUEST_MS);

  expect(selectStatusText(app.store.getState())).toBe('Auto Charge');
});

test('fails when an accepted start does not reach the adapter', async () => {
  const app = await launchWithBehavior('accept');

  app.controls.plugIn({ chargerId: 'DE*ABC*E1042*2', holdAt: 'payment' });
  await advanceTimers(RESULT_MS + 45_000);

  expect(app.getStatus()).toBe('notStarted');
});

test.each(['noResult', 'noResponse'])(
  'times out with %s',
  async behaviorName => {
    const app = await launchWithBehavior(behaviorName);
    const { timeoutSeconds } = getBehavior(behaviorName);

    await app.plugInAndWait(timeoutSeconds * 1000 + RESULT_MS);

    expect(app.getStatus()).toBe('timedOut');
  },
);

test('applies a result that follows the timeout', async () => {
  const app = await launchWithBehavior('resultAfterTimeout');
  await app.plugInAndWait(PAST_DEADLINE_MS);

  await advanceTimers(CHARGING_MS);

  expect(app.getStatus()).toBe('accepted');
});

test('receives a result that it missed while the socket was closed', async () => {
  const app = await launchWithBehavior('occupied');
  await app.plugInAndWait(REQUEST_MS);
  app.controls.setOnline(false);
  await advanceTimers(RESULT_MS);
  expect(app.getStatus()).toBe('forwarded');

  app.controls.setOnline(true);
  await advanceTimers(RESULT_MS + REQUEST_MS);

  expect(app.getStatus()).toBe('occupied');
});

test('closes the socket when the car is unplugged', async () => {
  const app = await launchWithBehavior('noResult');
  const { subscriptions } = app.environment.phone.appProcess;
  const idleCount = subscriptions.size;
  await app.plugInAndWait(RESULT_MS);
  expect(subscriptions.size).toBe(idleCount + 1);

  app.controls.unplug();
  await advanceTimers(CHARGING_MS);

  expect(subscriptions.size).toBe(idleCount);
});

test('starts when the phone comes online during the payment step', async () => {
  const app = await launchWithBehavior('accept');
  app.controls.setOnline(false);
  await app.plugInAndWait(REQUEST_MS);
  expect(app.getStatus()).toBe('unreachable');

  app.controls.setOnline(true);
  await advanceTimers(REQUEST_MS);

  expect(listStartedLabels(app.controls)).toEqual(['A1']);
});

test('recovers a start whose response was lost without repeating it', async () => {
  const app = await launchWithBehavior('occupied');
  app.controls.setForeground(false);
  app.controls.setBackendFault('requestStart', { isResponseLost: true });
  await app.plugInAndWait(PAST_DEADLINE_MS);

  app.controls.setForeground(true);
  await advanceTimers(REQUEST_MS);

  expect(app.getStatus()).toBe('occupied');
  expect(app.controls.getBackendRequests('requestStart')).toHaveLength(1);
});

test('marks a link that the network revoked', async () => {
  const app = await launchWithBehavior('revokedTokens');

  await app.plugInAndWait(RESULT_MS);

  expect(selectSetupStatus(app.store.getState())).toBe('needsRelinking');
});

test('stops a charge while the start request is still unanswered', async () => {
  const app = await launchWithBehavior('accept');
  app.controls.setBackendFault('requestStart', { isHanging: true });
  const sessionNumber = await app.plugInAndWait(REQUEST_MS);
  app.controls.releaseHold();
  await advanceTimers(7000);

  app.store.dispatch(stopCharging({ sessionNumber }));
  await advanceTimers(4000);

  expect(app.getStatus()).toBe('pending');
  expect(selectPhase(app.store.getState())).toBe('ended');
});

test('notifies of a refusal in the background until the driver pays', async () => {
  const app = await launchWithBehavior('occupied');
  app.controls.setForeground(false);
  await app.plugInAndWait(RESULT_MS);
  expect(findPrompt(app.controls).title).toBe('That outlet is in use');

  app.controls.releaseHold();
  await advanceTimers(RESULT_MS);

  expect(findPrompt(app.controls)).toBeUndefined();
});

test('keeps offering Start through a reconnection in the background', async () => {
  const { controls } = await launchWithBehavior('accept');
  controls.setForeground(false);
  controls.plugInAtOutlet({ hasChargerId: false });
  await advanceTimers(REQUEST_MS);

  controls.dropConnection();
  await advanceTimers(CHARGING_MS);

  expect(findPrompt(controls).actions).toEqual(['Start', 'Dismiss']);
});
