// The `reasons` of a log message, in a driver's words.
const REASON_TEXTS = {
  socTarget: 'The battery reached its charge limit.',
  packVoltageTarget: 'The battery reached its target voltage.',
  cellVoltageTarget: 'A battery cell reached its target voltage.',
  chargerStopped: 'The adapter asked to stop first.',
  insulationFault: 'It found an insulation fault.',
  connectorOverTemperature: 'The charging socket was too hot.',
  bmsOverTemperature: 'The battery’s electronics were too hot.',
  connectorFault: 'It found a fault in the plug connection.',
  packOverTemperature: 'The battery was too hot.',
  relayFault: 'A high-voltage relay failed.',
  detectionPointFault: 'It could no longer detect the plug.',
  otherFault: 'It gave no details of the fault.',
  overCurrent: 'The current was too high.',
  abnormalVoltage: 'The voltage was out of range.',

  configuredCondition: 'A condition for stopping was met.',
  manualStop: 'It was a manual stop.',
  fault: 'A fault occurred.',
  carStopped: 'The car asked to stop first.',
  overTemperature: 'The temperature was too high.',
  internalOverTemperature: 'Its inside was too hot.',
  energyNotDeliverable: 'The power couldn’t be delivered.',
  emergencyStop: 'An emergency stop was triggered.',
  currentMismatch: 'The current didn’t match the car’s request.',

  crm00Timeout: 'No request to identify itself arrived.',
  crmAaTimeout: 'Its identification was never confirmed.',
  cmlTimeout: 'The charger’s limits never arrived.',
  croTimeout: 'The charger never became ready.',
  ccsTimeout: 'The charger’s readings stopped arriving.',
  cstTimeout: 'Its request to stop wasn’t answered.',
  csdTimeout: 'The charger’s final statistics never arrived.',

  brmTimeout: 'The car never identified itself.',
  bcpTimeout: 'The battery’s limits never arrived.',
  broTimeout: 'The car never became ready.',
  bcsTimeout: 'The battery’s readings stopped arriving.',
  bclTimeout: 'The car stopped asking for current.',
  bstTimeout: 'Its request to stop wasn’t answered.',
  bsdTimeout: 'The car’s final statistics never arrived.',

  requestRefused: 'It refused to continue.',
  shutdown: 'It was shutting down.',
  utilityInterrupt: 'The power grid interrupted it.',
  malfunction: 'It reported a malfunction.',
};

// Each side answers the other's stop with a stop of its own.
const ACKNOWLEDGMENT_REASONS = ['chargerStopped', 'carStopped'];
const STOP_MESSAGE_NAMES = ['BST', 'CST'];
const TIMEOUT_MESSAGE_NAMES = ['BEM', 'CEM'];

export function describeReasons(reasons) {
  return reasons.map(reason => REASON_TEXTS[reason]).join(' ');
}

/** Whether the sender of a log message stops or gives up. */
export function isStopMessage({ name, reasons }) {
  return (
    reasons.length > 0 ||
    STOP_MESSAGE_NAMES.includes(name) ||
    TIMEOUT_MESSAGE_NAMES.includes(name)
  );
}

/**
 * What each party said about the end, in order and without repetition.
 *
 * @returns {{message: object, title: string, description: string}[]}
 */
export function listStopStatements(messages) {
  const statements = new Map();
  for (const message of messages.filter(isStopMessage)) {
    const title = `The ${message.sender} ${describeAction(message)}`;
    const description =
      describeReasons(message.reasons) || 'It gave no reason.';
    if (!statements.has(title + description)) {
      statements.set(title + description, { message, title, description });
    }
  }
  return [...statements.values()];
}

function describeAction({ name, reasons }) {
  if (TIMEOUT_MESSAGE_NAMES.includes(name)) {
    return 'gave up waiting';
  }
  const isAcknowledgment =
    reasons.length === 1 && ACKNOWLEDGMENT_REASONS.includes(reasons[0]);
  return isAcknowledgment ? 'confirmed the stop' : 'asked to stop';
}
