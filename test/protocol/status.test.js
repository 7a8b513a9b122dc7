import { decodeStatus } from '../../src/protocol/status';
import { buildWireStatus } from './wireValues';

function decodeSession(session) {
  return decodeStatus(buildWireStatus({ session })).session;
}

describe('decodeStatus', () => {
  test('keeps known fields and drops unknown ones', () => {
    const status = buildWireStatus({ extra: 1, session: { extra: 2 } });

    expect(decodeStatus(status)).toEqual(buildWireStatus());
  });

  test('decodes missing optional fields to null', () => {
    expect(decodeStatus({ state: 'idle' })).toEqual({
      state: 'idle',
      pendingStep: null,
      session: null,
    });
  });

  test('keeps an unknown faultCode', () => {
    expect(decodeSession({ faultCode: 'arcFault' }).faultCode).toBe('arcFault');
  });

  test.each([
    ['0xFF bytes', new Uint8Array(17).fill(0xff)],
    ['0xFF as Latin-1 text', '\xff'.repeat(17)],
    ['0xFF as replacement characters', '\ufffd'.repeat(17)],
    ['0xFF as hexadecimal text', 'FF'.repeat(17)],
    ['17 letters F', 'F'.repeat(17)],
    ['17 zeros', '0'.repeat(17)],
    ['16 characters', 'LGXCE4CB0N012345'],
    ['empty text', ''],
  ])('decodes a carVin of %s to null', (_, carVin) => {
    expect(decodeSession({ carVin }).carVin).toBeNull();
  });

  test.each([
    ['carMaxV', 6553.5],
    ['chargerMaxA', -400],
    ['chargerMaxKw', NaN],
    ['capacityWh', 0],
    ['chargerId', 'DE\0\0'],
  ])('decodes a relayed %s of %p to null', (key, value) => {
    expect(decodeSession({ [key]: value })[key]).toBeNull();
  });

  test.each([
    ['state', { state: 'paused' }],
    ['pendingStep', { pendingStep: 3 }],
    ['sessionNumber', { session: { sessionNumber: -1 } }],
    ['startedAt', { session: { startedAt: 2 ** 53 - 1 } }],
    ['endReason', { session: { endReason: 'other' } }],
  ])('rejects an invalid %s', (fieldName, overrides) => {
    expect(() => decodeStatus(buildWireStatus(overrides))).toThrow(
      `${fieldName} must be`,
    );
  });

  test('rejects a charging state without a session', () => {
    expect(() => decodeStatus({ state: 'charging', session: null })).toThrow(
      'session must be a map in state charging',
    );
  });
});
