import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {
  createFrameAssembler,
  FrameKind,
  MAX_FRAME_BYTES,
  splitFrame,
} from '../../src/protocol/frames';

function assembleFrames(packets) {
  const assembler = createFrameAssembler();
  return packets.map(assembler.addPacket).filter(frame => frame !== null);
}

const frameArbitrary = fc.record({
  kind: fc.constantFrom(...Object.values(FrameKind)),
  data: fc.uint8Array({ maxLength: 600, size: 'max' }),
});

describe('splitFrame', () => {
  test('puts kind and length in the first packet and 0x00 in later ones', () => {
    const packets = splitFrame({ kind: 3, data: hexToBytes('aabbccddee') }, 5);

    expect(packets.map(bytesToHex)).toEqual(['030005aabb', '00ccddee']);
  });

  test('rejects a frame over MAX_FRAME_BYTES', () => {
    const frame = { kind: 3, data: new Uint8Array(9000) };

    expect(() => splitFrame(frame, 244)).toThrow(
      'frameLength 9000 exceeds MAX_FRAME_BYTES 4096',
    );
  });
});

describe('createFrameAssembler', () => {
  test('reassembles any frame at any packet size', () => {
    fc.assert(
      fc.property(
        frameArbitrary,
        fc.integer({ min: 20, max: 512 }),
        (frame, packetSize) => {
          const packets = splitFrame(frame, packetSize);

          expect(packets.every(({ length }) => length <= packetSize)).toBe(
            true,
          );
          expect(assembleFrames(packets)).toEqual([frame]);
        },
      ),
      { seed: 1 },
    );
  });

  test('accepts a frame of exactly MAX_FRAME_BYTES', () => {
    const frame = { kind: 3, data: new Uint8Array(MAX_FRAME_BYTES).fill(7) };

    expect(assembleFrames(splitFrame(frame, 20))).toEqual([frame]);
  });

  test('discards a partial frame when a first packet arrives', () => {
    const packets = ['030004aa', '020002bb', '00cc'].map(hexToBytes);

    expect(assembleFrames(packets)).toEqual([
      { kind: 2, data: hexToBytes('bbcc') },
    ]);
  });

  test.each([
    ['an empty packet', ['']],
    ['an incomplete header', ['0300']],
    ['an unknown kind', ['040001aa']],
    ['a continuation without a first packet', ['00aa']],
    ['more data than the declared length', ['030002aa', '00bbcc', '00bb']],
    ['a length over MAX_FRAME_BYTES', ['031001', `00${'aa'.repeat(4097)}`]],
  ])('drops %s', (_, packets) => {
    expect(assembleFrames(packets.map(hexToBytes))).toEqual([]);
  });

  test('reassembles a valid frame after arbitrary packets', () => {
    fc.assert(
      fc.property(
        fc.array(fc.uint8Array({ max: 20 })),
        frameArbitrary,
        (arbitraryPackets, frame) => {
          const packets = [...arbitraryPackets, ...splitFrame(frame, 20)];

          expect(assembleFrames(packets).at(-1)).toEqual(frame);
        },
      ),
      { seed: 1 },
    );
  });
});
