import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {
  decodeAdapterMessage,
  decodeMessage,
  encodeMessage,
} from '../../src/protocol/messages';
import {
  buildWireSample,
  buildWireStatus,
  fieldValueArbitrary,
} from './wireValues';

const SAMPLE_RANGES = {
  t: [0, 2 ** 32 - 1],
  soc: [0, 100],
  pkw: [-1000, 1000],
  v: [0, 1000],
  a: [-1000, 1000],
  vReq: [0, 1000],
  aReq: [-1000, 1000],
  remMin: [0, 600],
};

function decodeEvent(event, data) {
  return decodeAdapterMessage(encodeMessage({ event, data }));
}

function decodeSampleWith(overrides) {
  return decodeEvent('sample', buildWireSample(overrides));
}

describe('encodeMessage', () => {
  test('omits undefined properties', () => {
    const bytes = encodeMessage({ id: 1, params: { powerLimitKw: undefined } });

    expect(decodeMessage(bytes)).toStrictEqual({ id: 1, params: {} });
  });
});

describe('decodeAdapterMessage', () => {
  test('converts the tenths of a sample to kW, V and A', () => {
    expect(decodeSampleWith({}).sample).toEqual(
      buildWireSample({ pkw: 100, v: 400, a: 250, vReq: 426.1, aReq: 250.2 }),
    );
  });

  test('keeps a negative current', () => {
    expect(decodeSampleWith({ a: -25 }).sample.a).toBe(-2.5);
  });

  test.each(['soc', 'vReq', 'aReq', 'remMin'])('accepts a null %s', key => {
    expect(decodeSampleWith({ [key]: null }).sample[key]).toBeNull();
  });

  test('decodes a remMin over 600 to null', () => {
    expect(decodeSampleWith({ remMin: 0xffff }).sample.remMin).toBeNull();
  });

  test.each([
    { soc: 101 },
    { soc: 42.5 },
    { v: -1 },
    { v: 10_001 },
    { a: -10_001 },
    { a: null },
    { pkw: '100' },
    { state: 'paused' },
  ])('ignores a sample with %j', overrides => {
    expect(decodeSampleWith(overrides)).toEqual({ type: 'ignored' });
  });

  test('ignores a sample without data', () => {
    expect(decodeEvent('sample', null)).toEqual({ type: 'ignored' });
  });

  test.each(Object.entries(SAMPLE_RANGES))(
    'never yields a sample with %s outside %j',
    (key, [min, max]) => {
      fc.assert(
        fc.property(fieldValueArbitrary, wireValue => {
          const value =
            decodeSampleWith({ [key]: wireValue }).sample?.[key] ?? 0;

          expect(typeof value).toBe('number');
          expect(value).toBeGreaterThanOrEqual(min);
          expect(value).toBeLessThanOrEqual(max);
        }),
        { seed: 1 },
      );
    },
  );

  test('decodes a status', () => {
    const status = buildWireStatus();

    expect(decodeEvent('status', status)).toEqual({ type: 'status', status });
  });

  test('throws for an invalid status', () => {
    expect(() => decodeEvent('status', { state: 7 })).toThrow('state must be');
  });

  test('ignores an unknown event', () => {
    expect(decodeEvent('temperature', 40)).toEqual({ type: 'ignored' });
  });

  test('decodes a response', () => {
    const bytes = encodeMessage({ id: 4, result: { offset: 0 } });

    expect(decodeAdapterMessage(bytes)).toEqual({
      type: 'response',
      id: 4,
      result: { offset: 0 },
    });
  });

  test.each([
    ['no bytes', ''],
    ['an incomplete map', 'a2626964'],
    ['an array', '8101'],
    ['a map without event and id', 'a0'],
    ['trailing bytes', 'a16269640100'],
    ['4,000 nested arrays', '81'.repeat(4000)],
  ])('throws for %s', (_, hex) => {
    expect(() => decodeAdapterMessage(hexToBytes(hex))).toThrow();
  });
});
