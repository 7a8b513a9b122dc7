// The reason fields of GB/T 27930-2015. Each row is one byte, and lists its
// 2-bit fields from the least significant.

export const BST_REASONS = [
  ['socTarget', 'packVoltageTarget', 'cellVoltageTarget', 'chargerStopped'],
  [
    'insulationFault',
    'connectorOverTemperature',
    'bmsOverTemperature',
    'connectorFault',
  ],
  ['packOverTemperature', 'relayFault', 'detectionPointFault', 'otherFault'],
  ['overCurrent', 'abnormalVoltage'],
];

export const CST_REASONS = [
  ['configuredCondition', 'manualStop', 'fault', 'carStopped'],
  [
    'overTemperature',
    'connectorFault',
    'internalOverTemperature',
    'energyNotDeliverable',
  ],
  ['emergencyStop', 'otherFault'],
  ['currentMismatch', 'abnormalVoltage'],
];

// A timeout is named after the message that did not arrive.
export const BEM_REASONS = [
  ['crm00Timeout', 'crmAaTimeout'],
  ['cmlTimeout', 'croTimeout'],
  ['ccsTimeout', 'cstTimeout'],
  ['csdTimeout'],
];

export const CEM_REASONS = [
  ['brmTimeout'],
  ['bcpTimeout', 'broTimeout'],
  ['bcsTimeout', 'bclTimeout', 'bstTimeout'],
  ['bsdTimeout'],
];

// 00 is "no" and 10 "unreliable". Padding is 00 on some devices and 11 on others.
const FIELD_SET = 0b01;

/** Lists the reasons of `table` that `bytes` set. Missing bytes set none. */
export function decodeReasons(table, bytes) {
  return table.flatMap((reasons, byteIndex) =>
    reasons.filter(
      (_, fieldIndex) =>
        (((bytes[byteIndex] ?? 0) >> (2 * fieldIndex)) & 0b11) === FIELD_SET,
    ),
  );
}
