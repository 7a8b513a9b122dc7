import { MAX_REMAINING_MINUTES } from '../domain/session/remainingTime';
import { allowNull, decodeUint32, expectInteger } from './fieldDecoders';

/** Decodes an integer in tenths to a number from `min` to `max`. */
function expectTenths(min, max) {
  const decodeInteger = expectInteger(min * 10, max * 10);
  return (value, fieldName) => decodeInteger(value, fieldName) / 10;
}

const decodeSoc = allowNull(expectInteger(0, 100));
const decodePower = expectTenths(-1000, 1000);
const decodeVoltage = expectTenths(0, 1000);
const decodeCurrent = expectTenths(-1000, 1000);
const decodeRequestedVoltage = allowNull(decodeVoltage);
const decodeRequestedCurrent = allowNull(decodeCurrent);
const decodeMinutes = allowNull(expectInteger(0, 0xffff));
const decodeSessionNumber = allowNull(decodeUint32);

/**
 * Validates the readings of a sample and converts tenths to kW, V and A.
 * `state` is a separate, validated argument because log records omit it.
 */
export function decodeSample(readings, state) {
  const remMin = decodeMinutes(readings.remMin, 'remMin');
  return {
    t: decodeUint32(readings.t, 't'),
    soc: decodeSoc(readings.soc, 'soc'),
    pkw: decodePower(readings.pkw, 'pkw'),
    v: decodeVoltage(readings.v, 'v'),
    a: decodeCurrent(readings.a, 'a'),
    vReq: decodeRequestedVoltage(readings.vReq, 'vReq'),
    aReq: decodeRequestedCurrent(readings.aReq, 'aReq'),
    remMin: remMin > MAX_REMAINING_MINUTES ? null : remMin,
    state,
    sessionNumber:
      decodeSessionNumber(readings.sessionNumber, 'sessionNumber') ?? undefined,
  };
}
