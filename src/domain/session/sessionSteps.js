import { getStatusPhase } from './sessionState';

/** What a session passes through, in order. */
export const SESSION_STEPS = [
  'connection',
  'payment',
  'cableCheck',
  'precharge',
  'charging',
];

/** The index in SESSION_STEPS, or 0 for a `phase` that belongs to no later step. */
export function getStepIndex(phase) {
  return Math.max(0, SESSION_STEPS.indexOf(phase));
}

/** The furthest step in a log's `statuses`, or null when there are none. */
export function findLastStep(statuses) {
  const stepIndex = statuses.reduce(
    (maxIndex, { status }) =>
      Math.max(maxIndex, getStepIndex(getStatusPhase(status))),
    -1,
  );
  return SESSION_STEPS[stepIndex] ?? null;
}

/** Maps each step in a log's `statuses` to the `t` at which it began. */
export function findStepStartTimes(statuses) {
  const startTimes = { connection: 0 };
  for (const { t, status } of statuses) {
    startTimes[SESSION_STEPS[getStepIndex(getStatusPhase(status))]] ??= t;
  }
  return startTimes;
}
