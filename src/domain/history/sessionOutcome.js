import { explainSessionEnd } from '../session/endExplanations';
import { SESSION_STEPS } from '../session/sessionSteps';
import { getReportedEndReason } from './storedSession';

const EXPLANATIONS_BY_LOG_STATUS = {
  truncated: {
    title: 'The end wasn’t recorded',
    description:
      'The log stops early, so it doesn’t say why this session ended. The adapter may have lost power.',
    advice: null,
  },
  corrupt: {
    title: 'The end wasn’t recorded',
    description:
      'The readable part of the log doesn’t say why this session ended.',
    advice: null,
  },
  unreadable: {
    title: 'This log can’t be read',
    description:
      'The adapter recorded a session, but its log is damaged. Your other sessions aren’t affected.',
    advice: null,
  },
  oversized: {
    title: 'This log is too large',
    description:
      'The adapter recorded a session, but its log is over the 4 MB limit and wasn’t downloaded. Your other sessions aren’t affected.',
    advice: null,
  },
};

export const STEP_LABELS = {
  connection: 'Connection',
  payment: 'Payment',
  cableCheck: 'Cable check',
  precharge: 'Power-up',
  charging: 'Charging',
};

/** Explains the end of a stored session in the words that Live used for it. */
export function explainStoredSession(session) {
  const { endReason, faultCode, logStatus } = session;
  if (endReason === null && logStatus !== 'complete') {
    return EXPLANATIONS_BY_LOG_STATUS[logStatus];
  }
  return explainSessionEnd({
    endReason: getReportedEndReason(session),
    faultCode,
  });
}

/** @returns {'done'|'failed'|'unknown'|'pending'} */
export function getStepStatus({ lastStep, endReason, hasCharged }, step) {
  if (step !== lastStep) {
    const isEarlier =
      SESSION_STEPS.indexOf(step) < SESSION_STEPS.indexOf(lastStep);
    return isEarlier ? 'done' : 'pending';
  }
  if (endReason === null) {
    return 'unknown';
  }
  return hasCharged && endReason !== 'fault' ? 'done' : 'failed';
}

/** "All 5 steps completed" or "Ended at step 3 of 5: cable check". */
export function describeProgress(session) {
  const { lastStep } = session;
  if (lastStep === null) {
    return 'No steps recorded';
  }
  const stepCount = SESSION_STEPS.length;
  const status = getStepStatus(session, lastStep);
  if (status === 'done') {
    return `All ${stepCount} steps completed`;
  }
  const prefix = status === 'failed' ? 'Ended at' : 'Recorded up to';
  const stepNumber = SESSION_STEPS.indexOf(lastStep) + 1;
  const label = STEP_LABELS[lastStep].toLowerCase();
  return `${prefix} step ${stepNumber} of ${stepCount}: ${label}`;
}
