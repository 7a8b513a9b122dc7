import { utf8ToBytes } from '@noble/hashes/utils.js';
import {
  decodeAdvertisedSerial,
  getPacketSize,
} from '../../src/protocol/gattProfile';

describe('getPacketSize', () => {
  test.each([
    [23, 20],
    [185, 182],
    [247, 244],
    [517, 512],
  ])('maps an MTU of %i to %i bytes', (mtu, expectedPacketSize) => {
    expect(getPacketSize(mtu)).toBe(expectedPacketSize);
  });
});

describe('decodeAdvertisedSerial', () => {
  test('reads the 11 bytes after the company id', () => {
    const manufacturerData = utf8ToBytes('\0\0VS-24-00001extra');

    expect(decodeAdvertisedSerial(manufacturerData)).toBe('VS-24-00001');
  });

  test.each([
    ['no data', ''],
    ['a short serial', '\0\0VS-24'],
    ['a control character', '\0\0VS-24-0000\n'],
  ])('returns null for %s', (_, text) => {
    expect(decodeAdvertisedSerial(utf8ToBytes(text))).toBeNull();
  });
});
