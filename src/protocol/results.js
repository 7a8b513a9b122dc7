import {
  decodeBoolean,
  decodeMap,
  decodeUint32,
  expectArrayOf,
  expectBytes,
  expectFields,
  expectInteger,
  expectOneOf,
  expectText,
} from './fieldDecoders';
import { CERTIFICATE_BYTES } from './certificate';
import { SERIAL_PATTERN } from './serial';
import {
  decodeFirmwareVersion,
  decodeIdentifier,
  decodeStatus,
} from './status';

/** The upper bound of `data` in readLogEntry and writeFirmware. */
export const MAX_CHUNK_BYTES = 2048;

const decodeRemainingAttempts = expectInteger(0, 5);
const decodeLockoutSeconds = expectInteger(0, 300);
const decodePowerKw = expectInteger(1, 1000);

function decodeFeatures(value, fieldName) {
  return Object.fromEntries(
    Object.entries(decodeMap(value, fieldName)).map(([key, isEnabled]) => [
      decodeIdentifier(key, 'feature key'),
      decodeBoolean(isEnabled, key),
    ]),
  );
}

// Methods that are not listed have no result fields.
const RESULT_DECODERS = {
  getPinStatus: expectFields({
    remainingAttempts: decodeRemainingAttempts,
    lockoutSeconds: decodeLockoutSeconds,
  }),
  verifyPin: expectFields({ token: expectBytes(32) }),
  getInfo: expectFields({
    serial: expectText(SERIAL_PATTERN),
    name: expectText(/^.{1,32}$/),
    firmwareVersion: decodeFirmwareVersion,
    isFirmwareConfirmed: decodeBoolean,
    maxPowerKw: decodePowerKw,
    pinRevision: decodeUint32,
  }),
  getStatus: decodeStatus,
  readSettings: expectFields({
    chargingMode: expectOneOf(['auto', 'manual']),
    voltageMatching: decodeBoolean,
    powerLimitKw: decodePowerKw,
    features: decodeFeatures,
  }),
  listLogEntries: expectFields({
    entries: expectArrayOf(
      expectFields({
        sessionNumber: decodeUint32,
        // Not limited here: one oversized entry must not hide the others.
        sizeBytes: decodeUint32,
        isComplete: decodeBoolean,
      }),
    ),
    hasMore: decodeBoolean,
  }),
  readLogEntry: expectFields({ data: expectBytes(0, MAX_CHUNK_BYTES) }),
  beginFirmware: expectFields({
    offset: decodeUint32,
    windowSize: expectInteger(1, 16),
  }),
  writeFirmware: expectFields({ offset: decodeUint32 }),
  signLinkChallenge: expectFields({
    certificate: expectBytes(CERTIFICATE_BYTES),
    signature: expectBytes(64),
  }),
};

const ERROR_CODES = [
  'checksumMismatch',
  'internalError',
  'invalidImage',
  'invalidParams',
  'invalidPin',
  'invalidState',
  'invalidToken',
  'notAuthenticated',
  'notFound',
  'pinLocked',
  'sessionMismatch',
  'unknownMethod',
];

const ERROR_DETAIL_DECODERS = {
  invalidPin: expectFields({ remainingAttempts: decodeRemainingAttempts }),
  pinLocked: expectFields({ lockoutSeconds: decodeLockoutSeconds }),
};

/** Validates the `result` of a response to `method`. */
export function decodeResult(method, result) {
  const map = decodeMap(result, 'result');
  return RESULT_DECODERS[method]?.(map, 'result');
}

/** Validates the `error` of a response. An unknown code is internalError. */
export function decodeError(error) {
  const sentCode = decodeIdentifier(decodeMap(error, 'error').code, 'code');
  const code = ERROR_CODES.includes(sentCode) ? sentCode : 'internalError';
  return { code, details: ERROR_DETAIL_DECODERS[code]?.(error, 'error') ?? {} };
}
