import { isInProgress, needsPicker } from '../../domain/autoCharge';
import { getSessionKey } from '../../domain/session/sessionRecord';
import { selectIsPaired } from '../slices/adapterSlice';
import { autoChargeSlice } from '../slices/autoChargeSlice';
import {
  selectHasEnabledLink,
  selectNeedsRelinking,
  selectNetworks,
} from '../slices/networksSlice';
import { selectAdapterStatus } from '../slices/sessionSlice';
import { selectAccountLinkStatus } from './accountSelectors';
import {
  selectCurrentRecord,
  selectIsStale,
  selectPhase,
} from './sessionSelectors';

/** @returns {'unlinked'|'off'|'needsRelinking'|'needsAdapter'|'on'} */
export function selectSetupStatus(state) {
  if (!selectHasEnabledLink(state)) {
    return selectNetworks(state)?.some(({ link }) => link) ? 'off' : 'unlinked';
  }
  if (selectNeedsRelinking(state)) {
    return 'needsRelinking';
  }
  return selectAccountLinkStatus(state) === 'notLinked' ? 'needsAdapter' : 'on';
}

/** Null for the simulation, which runs only while no adapter is paired. */
function selectPlugInKey(state) {
  const record = selectIsPaired(state) ? selectCurrentRecord(state) : null;
  return record && getSessionKey(record);
}

/** Whether the connected adapter reports, right now, that it awaits payment. */
export function selectIsAwaitingPayment(state) {
  return selectPhase(state) === 'payment' && !selectIsStale(state);
}

/**
 * The session that Auto Charge may start now, or null. In manual mode the
 * adapter reaches the payment step only after Start.
 */
export function selectStartableSessionKey(state) {
  return selectHasEnabledLink(state) && selectIsAwaitingPayment(state)
    ? selectPlugInKey(state)
    : null;
}

/** The attempt of the current session, or null. */
export function selectAttempt(state) {
  const { attempt } = autoChargeSlice.selectSlice(state);
  return attempt && attempt.sessionKey === selectPlugInKey(state)
    ? attempt
    : null;
}

/** The attempt's status while the adapter's last report is the payment step. */
export function selectPaymentStatus(state) {
  return selectAdapterStatus(state)?.pendingStep === 'payment'
    ? (selectAttempt(state)?.status ?? null)
    : null;
}

/** The attempt that Live shows instead of the payment step, or null. */
export function selectVisibleAttempt(state) {
  return selectIsAwaitingPayment(state) ? selectAttempt(state) : null;
}

/** `selectPhase`, with 'payment' replaced while Auto Charge can still pay. */
export function selectLabeledPhase(state) {
  const status = selectVisibleAttempt(state)?.status;
  if (needsPicker(status)) {
    return 'readyToStart';
  }
  return isInProgress(status) ? 'autoCharge' : selectPhase(state);
}

export function selectNeedsEvseChoice(state) {
  return needsPicker(selectPaymentStatus(state));
}

export function selectShouldOpenPicker(state) {
  const { pickerSessionKey } = autoChargeSlice.selectSlice(state);
  return (
    selectNeedsEvseChoice(state) && pickerSessionKey === selectPlugInKey(state)
  );
}

/** A charger's acceptance is no success until the adapter reports charging. */
export function selectSuccessfulAttempt(state) {
  const attempt = selectAttempt(state);
  return attempt?.status === 'accepted' && selectPhase(state) === 'charging'
    ? attempt
    : null;
}
