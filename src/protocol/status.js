import {
  allowNull,
  decodeUint32,
  discardInvalid,
  expectFields,
  expectInteger,
  expectNumber,
  expectOneOf,
  expectText,
} from './fieldDecoders';

const MAX_UNIX_TIME_MS = Date.UTC(9999, 0, 1);

export const decodeState = expectOneOf([
  'idle',
  'handshake',
  'precharge',
  'charging',
  'stopping',
  'ended',
  'fault',
]);

export const decodeFirmwareVersion = expectText(/^[!-~]{1,32}$/);

export const decodeIdentifier = expectText(/^[\w-]{1,64}$/);

// Cars without a VIN fill the field with one repeated value, usually 0xFF.
// The lookahead rejects a filler that the adapter relayed as "FFF…" or "000…".
const decodeVin = expectText(/^(?!(.)\1{16})[A-HJ-NPR-Z0-9]{17}$/);

const decodeLimit = expectNumber(0, 2000);

const decodeSession = expectFields({
  sessionNumber: decodeUint32,
  startedAt: allowNull(expectInteger(0, MAX_UNIX_TIME_MS)),
  firmwareVersion: allowNull(decodeFirmwareVersion),
  endReason: allowNull(
    expectOneOf(['user', 'adapterButton', 'car', 'charger', 'fault']),
  ),
  faultCode: allowNull(decodeIdentifier),
  // The adapter only relays these. A car or charger that sends an invalid
  // value must not invalidate the status, and with it the ability to stop.
  chargerId: discardInvalid(expectText(/^[ -~]{1,64}$/)),
  carVin: discardInvalid(decodeVin),
  capacityWh: discardInvalid(expectNumber(1, 1_000_000)),
  carMaxV: discardInvalid(decodeLimit),
  carMaxA: discardInvalid(decodeLimit),
  chargerMaxV: discardInvalid(decodeLimit),
  chargerMaxA: discardInvalid(decodeLimit),
  chargerMaxKw: discardInvalid(decodeLimit),
});

const decodeStatusFields = expectFields({
  state: decodeState,
  pendingStep: allowNull(expectOneOf(['start', 'payment', 'cableCheck'])),
  session: allowNull(decodeSession),
});

/** Validates a status from an event, a response or a log record. */
export function decodeStatus(value) {
  const status = decodeStatusFields(value, 'status');
  const requiresSession = status.state !== 'idle' && status.state !== 'fault';
  if (requiresSession && status.session === null) {
    throw new TypeError(`session must be a map in state ${status.state}`);
  }
  return status;
}
