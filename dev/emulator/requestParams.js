import { AdapterError } from '../../src/domain/AdapterError';
import {
  allowNull,
  decodeBoolean,
  decodeMap,
  decodeUint32,
  expectBytes,
  expectFields,
  expectInteger,
  expectOneOf,
  expectText,
} from '../../src/protocol/fieldDecoders';
import { MAX_CHUNK_BYTES } from '../../src/protocol/results';

const MAX_FIRMWARE_BYTES = 16 * 1024 * 1024;

const decodePin = expectText(/^\d{6}$/);

// Methods that are not listed have no parameters.
const PARAM_DECODERS = {
  verifyPin: { pin: decodePin },
  verifyToken: { token: expectBytes(32) },
  changePin: { oldPin: decodePin, newPin: decodePin },
  setClock: { unixTimeMs: expectInteger(0, Number.MAX_SAFE_INTEGER) },
  startCharging: { sessionNumber: decodeUint32 },
  stopCharging: { sessionNumber: decodeUint32 },
  writeSettings: {
    chargingMode: allowNull(expectOneOf(['auto', 'manual'])),
    voltageMatching: allowNull(decodeBoolean),
    powerLimitKw: allowNull(expectInteger(10, 1000)),
    features: allowNull(decodeMap),
  },
  listLogEntries: { afterSessionNumber: decodeUint32 },
  readLogEntry: {
    sessionNumber: decodeUint32,
    offset: decodeUint32,
    length: expectInteger(1, MAX_CHUNK_BYTES),
  },
  beginFirmware: {
    sizeBytes: expectInteger(1, MAX_FIRMWARE_BYTES),
    sha256: expectBytes(32),
  },
  writeFirmware: {
    offset: decodeUint32,
    data: expectBytes(1, MAX_CHUNK_BYTES),
  },
  signLinkChallenge: { nonce: expectBytes(32) },
};

/** Returns the known parameters of `method`, or throws invalidParams. */
export function decodeParams(method, params) {
  try {
    return expectFields(PARAM_DECODERS[method] ?? {})(params, 'params');
  } catch (cause) {
    throw new AdapterError('invalidParams', { cause });
  }
}
