import { formatSoc } from '../../utils/formatReadings';
import { explainSessionEnd } from './endExplanations';

/** Whether the charger or a fault ended the session. */
export function isInterrupted({ state, endReason }) {
  return state === 'fault' || endReason === 'fault' || endReason === 'charger';
}

/**
 * The car usually ends a session at its charge limit, which is worth an alert
 * only to a driver who is not looking at the app.
 */
export function needsEndAlert(summary, { isForeground }) {
  return (
    isInterrupted(summary) || (summary.endReason === 'car' && !isForeground)
  );
}

export function describeEndAlert(summary) {
  const { title, description, advice } = explainSessionEnd(summary);
  return {
    title: describeOutcome(summary),
    body: isInterrupted(summary)
      ? `${title}. ${advice ?? description}`
      : description,
  };
}

function describeOutcome({ endSoc, hasCharged, isEnergyAtLeast }) {
  if (!hasCharged && !isEnergyAtLeast) {
    return 'Charging didn’t start';
  }
  // When samples were missed, the last known level may not be the final one.
  return endSoc === null || isEnergyAtLeast
    ? 'Charging ended'
    : `Charging ended at ${formatSoc(endSoc)}`;
}
