import dayjs from 'dayjs';
import {
  PHASE_LABELS,
  STOP_INSTRUCTION,
  STOP_WARNING_TITLES,
} from '../../config/sessionTexts';
import { isInterrupted } from '../../domain/session/endAlert';
import { explainSessionEnd } from '../../domain/session/endExplanations';
import { isFinalState } from '../../domain/session/sessionState';
import {
  formatEnergy,
  formatPower,
  formatSoc,
} from '../../utils/formatReadings';
import { formatDuration, formatRemainingTime } from '../../utils/formatTime';
import { selectIsPaired } from '../slices/adapterSlice';
import { selectHasBackgroundSession } from '../slices/lockScreenSlice';
import {
  selectAdapterStatus,
  selectSessionRecord,
} from '../slices/sessionSlice';
import {
  selectLabeledPhase,
  selectNeedsEvseChoice,
} from './autoChargeSelectors';
import {
  selectPowerKw,
  selectRemainingTime,
  selectSoc,
} from './readingSelectors';
import {
  selectCanStop,
  selectIsSessionActive,
  selectIsStale,
  selectSessionSummary,
  selectStopStatus,
} from './sessionSelectors';

/** Whether the plug-in prompt offers Start. Otherwise it only informs. */
export function selectHasSomethingToStart(state) {
  return (
    selectAdapterStatus(state)?.pendingStep === 'start' ||
    selectNeedsEvseChoice(state)
  );
}

/** @returns {null|'live'|'stale'|'ended'} Null when nothing is displayed. */
export function selectDisplayPhase(state) {
  const record = selectSessionRecord(state);
  // This excludes the simulation, which runs only while no adapter is paired.
  if (!selectIsPaired(state) || !record) {
    return null;
  }
  if (selectIsSessionActive(state)) {
    if (selectAdapterStatus(state).pendingStep === 'start') {
      return null;
    }
    return selectIsStale(state) ? 'stale' : 'live';
  }
  if (!record.isClosed) {
    // A Stop that launched the app can fail before any status has arrived.
    return selectStopStatus(state) === 'notConnected' ? 'stale' : null;
  }
  return isFinalState(record.state) && selectHasBackgroundSession(state)
    ? 'ended'
    : null;
}

export function selectStatusText(state) {
  if (selectDisplayPhase(state) === 'stale') {
    return 'Not updating';
  }
  const isStopPending = selectStopStatus(state) === 'pending';
  return PHASE_LABELS[isStopPending ? 'stopping' : selectLabeledPhase(state)];
}

/** The `content` of the Notifier's charging display, while it has a phase. */
export function selectDisplayContent(state) {
  const phase = selectDisplayPhase(state);
  const summary = selectSessionSummary(state);
  if (phase === 'ended') {
    return describeEndedSession(summary);
  }
  const socPercent = phase === 'live' ? selectSoc(state) : summary.endSoc;
  const remainingTime = phase === 'live' ? selectRemainingTime(state) : null;
  const warningTitle = STOP_WARNING_TITLES[selectStopStatus(state)];
  return {
    phase,
    statusText: selectStatusText(state),
    socPercent,
    socText: formatSoc(socPercent),
    valueText: formatPower(selectPowerKw(state)),
    detailText: remainingTime
      ? `${formatRemainingTime(remainingTime)} left`
      : '',
    asOfText: summary.lastSampleAt
      ? `as of ${dayjs(summary.lastSampleAt).format('HH:mm')}`
      : '',
    warningText: warningTitle ? `${warningTitle} ${STOP_INSTRUCTION}` : null,
    canStop: selectCanStop(state) || Boolean(warningTitle),
  };
}

function describeEndedSession(summary) {
  const { isTailMissing } = summary;
  const socPercent = isTailMissing ? null : summary.endSoc;
  const energyText = formatEnergy(summary.energyKwh);
  return {
    phase: 'ended',
    statusText: PHASE_LABELS[summary.state],
    socPercent,
    socText: formatSoc(socPercent),
    valueText: summary.isEnergyAtLeast ? `At least ${energyText}` : energyText,
    detailText: isTailMissing
      ? 'added'
      : `added in ${formatDuration(summary.durationMs)}`,
    asOfText: '',
    warningText: isInterrupted(summary)
      ? explainSessionEnd(summary).title
      : null,
    canStop: false,
  };
}
