import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { CAN_IDS } from '../../dev/emulator/log/gbtFrames';
import { describeReasons } from '../../src/domain/history/stopReasons';
import { decodeGbtFrame } from '../../src/protocol/gbtFrame';

function decodeCandump(text) {
  const [idHex, dataHex] = text.split('#');
  return decodeGbtFrame({
    canId: parseInt(idHex, 16),
    bytes: hexToBytes(dataHex),
  });
}

test.each([
  ['1826F456#010100', 'CHM', 'adapter', []],
  ['182756F4#A510', 'BHM', 'car', ['Maximum voltage: 426.1 V']],
  ['1801F456#AA01000000FFFFFF', 'CRM', 'adapter', ['Car recognized: yes']],
  [
    '1808F456#1C25D007DC05A00F',
    'CML',
    'adapter',
    ['Maximum voltage: 950 V', 'Maximum current: 250 A'],
  ],
  ['100956F4#00', 'BRO', 'car', ['Ready: no']],
  ['181056F4#A00FB20A02', 'BCL', 'car', ['Voltage: 400 V', 'Current: 126.2 A']],
  ['181356F4#1E5806530F00D0', 'BSM', 'car', ['Highest temperature: 38 °C']],
  ['181C56F4#50900191015358', 'BSD', 'car', ['Battery: 80%']],
  ['181DF456#1F00D40101000000', 'CSD', 'adapter', ['Energy: 46.8 kWh']],
  ['1CEC56F4#10090002FF001100', 'TP.CM', 'car', []],
])('decodes %s as %s', (text, name, sender, values) => {
  expect(decodeCandump(text)).toMatchObject({ name, sender, values });
});

test.each([
  ['101956F4#01000000', ['socTarget']],
  ['101956F4#00010404', ['insulationFault', 'relayFault', 'abnormalVoltage']],
  ['101AF456#1000F1F0', ['fault', 'emergencyStop']],
  ['081E56F4#F0F0F1FC', ['ccsTimeout']],
  ['081FF456#FCF0C4FC', ['bclTimeout']],
])('reads the reasons of %s', (text, expectedReasons) => {
  expect(decodeCandump(text).reasons).toEqual(expectedReasons);
});

test.each(['AAAAAAAA', 'FFFFFFFF'])(
  'reads no reason from unreliable or padded fields %s',
  dataHex => {
    expect(decodeCandump(`101956F4#${dataHex}`).reasons).toEqual([]);
  },
);

test('leaves out the fields that a short frame lacks', () => {
  expect(decodeCandump('181056F4#A00FB2').values).toEqual(['Voltage: 400 V']);
});

test('does not take a frame between other addresses for a stop', () => {
  expect(decodeCandump('1019F4B5#01000000')).toMatchObject({
    name: null,
    reasons: [],
  });
});

test.each(['BST', 'CST', 'BEM', 'CEM'])(
  'has a sentence for every reason of %s',
  name => {
    const { reasons } = decodeGbtFrame({
      canId: CAN_IDS[name],
      bytes: hexToBytes('55555555'),
    });

    expect(reasons.length).toBeGreaterThan(6);
    expect(reasons.filter(reason => !describeReasons([reason]))).toEqual([]);
  },
);

test('decodes any frame to printable text', () => {
  const anyFrame = fc.record({
    canId: fc.oneof(
      fc.nat(2 ** 29 - 1),
      fc.constantFrom(...Object.values(CAN_IDS)),
    ),
    bytes: fc.uint8Array({ maxLength: 8 }),
  });
  fc.assert(
    fc.property(anyFrame, frame => {
      const { title, values } = decodeGbtFrame(frame);

      expect(`${title} ${values}`).not.toMatch(/NaN|undefined|\d{7}/);
    }),
    { seed: 27930, numRuns: 2000 },
  );
});
