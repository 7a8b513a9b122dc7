import fc from 'fast-check';

import {
  decodeChargerId,
  formatChargerId,
} from '../../../src/domain/session/chargerId';

test.each([
  ['an eMI3 id', 'DE*ABC*E1042*1', 'DE*ABC*E1042*1'],
  ['a lower-case eMI3 id', ' de*abc*e1042*1 ', 'DE*ABC*E1042*1'],
  ['DIN nibbles', '49A89A6360', '49*89*6360'],
  ['padded DIN nibbles', '49A810A12F', '49*810*12'],
  ['ASCII inside hexadecimal', '31323330', '1230'],
  ['opaque hexadecimal', 'dc44271fd91b', 'DC44271FD91B'],
])('decodes %s', (_, chargerId, expectedText) => {
  expect(formatChargerId(chargerId)).toBe(expectedText);
});

test.each([null, '', '00', '0000', 'ZZ00000', '5A5A3030303030'])(
  'shows the placeholder id %p as "Not provided"',
  chargerId => {
    expect(formatChargerId(chargerId)).toBe('Not provided');
  },
);

test('decodes any bytes to null or printable text', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 32 }), bytes => {
      const decodedId = decodeChargerId(Buffer.from(bytes).toString('hex'));

      expect(String(decodedId)).toMatch(/^[!-~]+$/);
    }),
    { seed: 70121 },
  );
});
