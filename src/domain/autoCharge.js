// An attempt is Auto Charge's work for one plug-in. Its status is that of the
// server's StartState, or one of the app's own:
//   searching, needsChoice, needsLocation   before the start request
//   noEvse, adapterNotLinked, alreadyStarted, unreachable   no start request is known
//   notStarted   accepted, but the adapter still waits for payment

const PAY_INSTRUCTION = 'You can pay at the charger instead.';
const UNCERTAIN_INSTRUCTION = 'If it doesn’t start, pay at the charger.';

export function isAwaitingResult(status) {
  return status === 'pending' || status === 'forwarded';
}

/** Whether the command may have reached the charger, so a result can follow. */
export function isOutcomeUncertain(status) {
  return status === 'timedOut' || status === 'networkError';
}

export function isInProgress(status) {
  return (
    isAwaitingResult(status) || status === 'searching' || status === 'accepted'
  );
}

export function needsPicker(status) {
  return status === 'needsChoice' || status === 'needsLocation';
}

/**
 * A search returns the plug-in's start request, if any, so it repeats none.
 * `status` is null before the first search.
 */
export function canSearch({ status, isForeground }) {
  // The phone gives no location in the background.
  return status === 'needsLocation'
    ? isForeground
    : [null, 'adapterNotLinked', 'unreachable'].includes(status);
}

/** Returns `{title, description}`, or null unless the attempt has failed. */
export function describeAttemptFailure({ status, networkName, evseLabel }) {
  const texts = {
    noEvse: [
      'No linked charger here',
      'None of your networks lists an outlet nearby.',
    ],
    adapterNotLinked: [
      'Link your adapter first',
      'Auto Charge needs this adapter linked to your account.',
    ],
    alreadyStarted: [
      'Already requested',
      'Another account has asked to start this charge.',
    ],
    unreachable: [
      'Can’t reach Voltspan',
      'Check your connection and try again.',
    ],
    occupied: [
      'That outlet is in use',
      `${networkName} says that outlet ${evseLabel} is busy.`,
    ],
    inoperative: [
      'That outlet isn’t working',
      `${networkName} couldn’t start outlet ${evseLabel}.`,
    ],
    rejected: [
      'The start was declined',
      `Check your account and payment method with ${networkName}.`,
    ],
    unsupported: [
      'No remote start here',
      `${networkName} can’t start outlet ${evseLabel} from an app.`,
    ],
    relinkRequired: [
      'Your link has expired',
      `Link ${networkName} again for your next charge.`,
    ],
    linkDisabled: [
      'Auto Charge is off',
      'It was turned off for this charger’s network.',
    ],
    timedOut: [
      'No answer in time',
      `${networkName} didn’t confirm outlet ${evseLabel}.`,
    ],
    networkError: [
      'The network has a problem',
      `${networkName} gave no usable answer for outlet ${evseLabel}.`,
    ],
    notStarted: [
      'Charging hasn’t started',
      `Outlet ${evseLabel} accepted the start. If that isn’t your outlet, stop it with ${networkName}.`,
    ],
  };
  if (!texts[status]) {
    return null;
  }
  const [title, reason] = texts[status];
  const instruction = isOutcomeUncertain(status)
    ? UNCERTAIN_INSTRUCTION
    : PAY_INSTRUCTION;
  return { title, description: `${reason} ${instruction}` };
}
