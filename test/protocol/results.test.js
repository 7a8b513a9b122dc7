import fc from 'fast-check';
import { decodeError, decodeResult } from '../../src/protocol/results';
import { buildWireStatus, fieldValueArbitrary } from './wireValues';

const SETTINGS = {
  chargingMode: 'auto',
  voltageMatching: true,
  powerLimitKw: 120,
  features: { statusLight: false },
};

describe('decodeResult', () => {
  test('keeps known fields and drops unknown ones', () => {
    const result = decodeResult('readSettings', { ...SETTINGS, extra: 1 });

    expect(result).toEqual(SETTINGS);
  });

  test('returns undefined for a method without result fields', () => {
    expect(decodeResult('stopCharging', { extra: 1 })).toBeUndefined();
  });

  test.each([
    ['stopCharging', 'result', undefined],
    ['verifyPin', 'token', { token: new Uint8Array(31) }],
    ['getPinStatus', 'lockoutSeconds', { remainingAttempts: 0 }],
    ['getInfo', 'serial', { serial: 'VS-24' }],
    ['readSettings', 'powerLimitKw', { ...SETTINGS, powerLimitKw: -5 }],
    ['readSettings', 'buzzer', { ...SETTINGS, features: { buzzer: 1 } }],
    [
      'listLogEntries',
      'sizeBytes',
      { entries: [{ sessionNumber: 1, sizeBytes: 2 ** 32 }] },
    ],
    ['readLogEntry', 'data', { data: new Uint8Array(2049) }],
    ['beginFirmware', 'windowSize', { offset: 0, windowSize: 0 }],
  ])('rejects a %s result with an invalid %s', (method, fieldName, result) => {
    expect(() => decodeResult(method, result)).toThrow(`${fieldName} must be`);
  });

  test('returns a getStatus result that survives JSON, or throws a TypeError', () => {
    const keyArbitrary = fc.constantFrom(
      ...Object.keys(buildWireStatus().session),
    );
    fc.assert(
      fc.property(keyArbitrary, fieldValueArbitrary, (key, value) => {
        let status;
        try {
          status = decodeResult(
            'getStatus',
            buildWireStatus({ session: { [key]: value } }),
          );
        } catch (error) {
          return error instanceof TypeError && error.message.startsWith(key);
        }
        expect(JSON.parse(JSON.stringify(status))).toEqual(status);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('decodeError', () => {
  test.each([
    ['invalidPin', { remainingAttempts: 3 }],
    ['pinLocked', { lockoutSeconds: 300 }],
    ['sessionMismatch', {}],
  ])('returns the details of %s', (code, details) => {
    expect(decodeError({ code, ...details, extra: 1 })).toEqual({
      code,
      details,
    });
  });

  test.each(['flashWornOut', 'cancelled', 'constructor'])(
    'maps the unknown code %s to internalError',
    code => {
      expect(decodeError({ code })).toEqual({
        code: 'internalError',
        details: {},
      });
    },
  );

  test('rejects invalidPin without remainingAttempts', () => {
    expect(() => decodeError({ code: 'invalidPin' })).toThrow(
      'remainingAttempts must be',
    );
  });
});
