import {
  describeAttemptFailure,
  isAwaitingResult,
  isOutcomeUncertain,
} from '../../domain/autoCharge';
import { ignoreError } from '../../utils/promises';
import { selectAccountLinkStatus } from '../selectors/accountSelectors';
import {
  selectAttempt,
  selectIsAwaitingPayment,
  selectNeedsEvseChoice,
  selectPaymentStatus,
  selectStartableSessionKey,
} from '../selectors/autoChargeSelectors';
import {
  attemptUpdated,
  pickerRequestChanged,
} from '../slices/autoChargeSlice';
import { selectLocationPermission } from '../slices/locationSlice';
import { selectIsForeground, selectIsOnline } from '../slices/phoneSlice';
import { callAsAccount } from '../thunks/accountRequestThunks';
import { receiveStartState, runAutoCharge } from '../thunks/autoChargeThunks';
import { matchActivation, matchChange, waitForDelay } from './listenerHelpers';
import { addNetworkLinkListeners } from './networkLinkListeners';

const SOCKET_RETRY_DELAY_MS = 3000;
// Lets a result that was sent just before the deadline arrive.
const DEADLINE_MARGIN_MS = 2000;
const ACCEPTED_TIMEOUT_MS = 45_000;

export function addAutoChargeListeners(startListening) {
  addNetworkLinkListeners(startListening);

  // The first selector is the plug-in. The others can fix a failed search.
  startListening({
    predicate: matchActivation(
      selectStartableSessionKey,
      selectIsForeground,
      selectIsOnline,
      state => selectLocationPermission(state) === 'granted',
      state => selectAccountLinkStatus(state) === 'linked',
    ),
    effect: (action, { dispatch }) => dispatch(runAutoCharge()),
  });

  startListening({
    predicate: matchActivation(selectIsForeground),
    effect: requestPickerIfNeeded,
  });
  startListening({
    predicate: matchChange(selectFollowedStartId),
    effect: followStart,
  });
  startListening({
    predicate: matchChange(selectResultDeadline),
    effect: enforceResultDeadline,
  });
  startListening({
    predicate: matchChange(selectIsAcceptedButUnpaid),
    effect: enforceAcceptedTimeout,
  });
  startListening({
    predicate: matchChange(state => selectFailure(state)?.title),
    effect: reportFailure,
  });
}

/** A tap on the notification reaches the app only as its return to the foreground. */
function requestPickerIfNeeded(action, { dispatch, getOriginalState }) {
  const state = getOriginalState();
  if (selectNeedsEvseChoice(state)) {
    dispatch(pickerRequestChanged(selectAttempt(state).sessionKey));
  }
}

function selectFollowedStartId(state) {
  const attempt = selectAttempt(state);
  const canChange =
    isAwaitingResult(attempt?.status) ||
    isOutcomeUncertain(selectPaymentStatus(state));
  return canChange ? attempt.startId : undefined;
}

async function followStart(action, listenerApi) {
  const { cancelActiveListeners, dispatch, getState, signal } = listenerApi;
  cancelActiveListeners();
  if (!selectFollowedStartId(getState())) {
    return;
  }
  const { sessionKey, startId } = selectAttempt(getState());
  const onState = startState =>
    dispatch(receiveStartState(sessionKey, startState));
  const followUntilClosed = callAsAccount(accountApi =>
    accountApi.followStart({ startId, onState, signal }),
  );
  do {
    await dispatch(followUntilClosed).catch(ignoreError);
  } while (await waitForDelay(listenerApi, SOCKET_RETRY_DELAY_MS));
}

function selectResultDeadline(state) {
  const attempt = selectAttempt(state);
  return isAwaitingResult(attempt?.status) ? attempt.deadline : undefined;
}

async function enforceResultDeadline(action, listenerApi) {
  listenerApi.cancelActiveListeners();
  const deadline = selectResultDeadline(listenerApi.getState());
  if (deadline) {
    const remainingMs = deadline - listenerApi.extra.clock.now();
    await failAttemptAfterDelay(
      listenerApi,
      remainingMs + DEADLINE_MARGIN_MS,
      'timedOut',
    );
  }
}

function selectIsAcceptedButUnpaid(state) {
  return (
    selectPaymentStatus(state) === 'accepted' && selectIsAwaitingPayment(state)
  );
}

async function enforceAcceptedTimeout(action, listenerApi) {
  listenerApi.cancelActiveListeners();
  if (selectIsAcceptedButUnpaid(listenerApi.getState())) {
    await failAttemptAfterDelay(listenerApi, ACCEPTED_TIMEOUT_MS, 'notStarted');
  }
}

async function failAttemptAfterDelay(listenerApi, delayMs, status) {
  const { sessionKey } = selectAttempt(listenerApi.getState());
  if (await waitForDelay(listenerApi, delayMs)) {
    listenerApi.dispatch(attemptUpdated({ sessionKey, status }));
  }
}

function selectFailure(state) {
  return (
    selectPaymentStatus(state) && describeAttemptFailure(selectAttempt(state))
  );
}

/** The driver may have walked away, so a failure replaces the plug-in prompt. */
function reportFailure(action, { getState, extra: { haptics, notifier } }) {
  const failure = selectFailure(getState());
  if (!failure) {
    notifier.cancel('prompt');
  } else if (selectIsForeground(getState())) {
    haptics.playFeedback('warning');
  } else {
    notifier.show({
      id: 'prompt',
      sessionKey: selectAttempt(getState()).sessionKey,
      title: failure.title,
      body: failure.description,
    });
  }
}
