import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { encode } from 'cborg';
import fc from 'fast-check';
import { createLogEntryDecoder } from '../../src/protocol/logEntry';
import { decodeLogEntry } from '../support/decodeLogEntry';
import { buildWireStatus } from './wireValues';

const CAN_BYTES = hexToBytes('a510d80502');
const STATUS_RECORD = [1, 0, buildWireStatus()];
const SAMPLE_RECORD = [2, 1000, 42, 1000, 4000, 2500, 4261, null, 18];
const CAN_RECORD = [3, 1050, 0x181056f4, CAN_BYTES];
const CCS_RECORD = [4, 1100, 'CurrentDemand', 'OK', 1];
const RECORDS = [STATUS_RECORD, SAMPLE_RECORD, CAN_RECORD, CCS_RECORD];

function encodeRecords(records) {
  return concatBytes(...records.map(record => encode(record)));
}

function countRecords({ statuses, samples, canFrames, ccsMessages }) {
  return [statuses, samples, canFrames, ccsMessages].flat().length;
}

describe('decodeLogEntry', () => {
  test('decodes each record type', () => {
    expect(decodeLogEntry(encodeRecords(RECORDS))).toEqual({
      statuses: [{ t: 0, status: buildWireStatus() }],
      samples: [
        {
          t: 1000,
          soc: 42,
          pkw: 100,
          v: 400,
          a: 250,
          vReq: 426.1,
          aReq: null,
          remMin: 18,
          state: 'charging',
        },
      ],
      canFrames: [{ t: 1050, canId: 0x181056f4, bytes: CAN_BYTES }],
      ccsMessages: [
        {
          t: 1100,
          messageName: 'CurrentDemand',
          responseCode: 'OK',
          evseStatusCode: 1,
        },
      ],
      isTruncated: false,
      isCorrupt: false,
    });
  });

  test('reads an entry cut at any byte up to the last whole record', () => {
    const bytes = encodeRecords(RECORDS);
    const recordOffsets = RECORDS.map(
      (_, index) => encodeRecords(RECORDS.slice(0, index)).length,
    );
    for (let length = 0; length < bytes.length; length++) {
      const entry = decodeLogEntry(bytes.subarray(0, length));

      expect(countRecords(entry)).toBe(
        recordOffsets.findLastIndex(offset => offset <= length),
      );
      expect(entry.isTruncated).toBe(!recordOffsets.includes(length));
      expect(entry.isCorrupt).toBe(false);
    }
  });

  test.each([
    ['an unknown record type', [9, 0, { counter: 2n ** 60n }]],
    ['an out-of-range sample', [2, 0, 255, 0, 4000, 0, null, null, null]],
  ])('skips %s', (_, record) => {
    expect(decodeLogEntry(encodeRecords([record, ...RECORDS]))).toEqual(
      decodeLogEntry(encodeRecords(RECORDS)),
    );
  });

  test.each([
    ['a value that is not a record', 'text'],
    ['an invalid status', [1, 0, { state: 'paused' }]],
    ['a CAN frame of 9 bytes', [3, 0, 1, new Uint8Array(9)]],
    ['a CCS message without a name', [4, 0]],
  ])('marks the entry as corrupt and continues after %s', (_, record) => {
    const entry = decodeLogEntry(encodeRecords([record, ...RECORDS]));

    expect(entry.isCorrupt).toBe(true);
    expect(countRecords(entry)).toBe(RECORDS.length);
  });

  test.each([
    ['a reserved CBOR header', '1c'],
    ['a byte string longer than any record', `5a7fffffff${'00'.repeat(2000)}`],
  ])('marks the entry as corrupt, not truncated, at %s', (_, hex) => {
    const bytes = concatBytes(encodeRecords(RECORDS), hexToBytes(hex));

    expect(decodeLogEntry(bytes)).toMatchObject({
      isCorrupt: true,
      isTruncated: false,
    });
  });

  test('keeps the records that precede arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ size: 'medium' }), arbitraryBytes => {
        const entry = decodeLogEntry(
          concatBytes(encodeRecords(RECORDS), arbitraryBytes),
        );

        expect(countRecords(entry)).toBeGreaterThanOrEqual(RECORDS.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('createLogEntryDecoder', () => {
  test('agrees with decodeLogEntry for any chunk size and any altered byte', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 80 }),
        fc.nat(),
        fc.nat(255),
        (chunkSize, byteIndex, byteValue) => {
          const bytes = encodeRecords([...RECORDS, ...RECORDS]);
          bytes[byteIndex % bytes.length] = byteValue;
          const decoder = createLogEntryDecoder();

          for (let offset = 0; offset < bytes.length; offset += chunkSize) {
            decoder.addChunk(bytes.subarray(offset, offset + chunkSize));
          }

          expect(decoder.getEntry()).toEqual(decodeLogEntry(bytes));
        },
      ),
      { seed: 1 },
    );
  });

  test('returns each sample from takeSamples once', () => {
    const decoder = createLogEntryDecoder();
    decoder.addChunk(encode(SAMPLE_RECORD));

    expect(decoder.takeSamples()).toHaveLength(1);
    expect(decoder.takeSamples()).toEqual([]);
  });

  test('does not modify an entry that it has returned', () => {
    const decoder = createLogEntryDecoder();
    decoder.addChunk(encode(SAMPLE_RECORD));
    const earlierEntry = decoder.getEntry();

    decoder.addChunk(encode(SAMPLE_RECORD));

    expect(earlierEntry.samples).toHaveLength(1);
    expect(decoder.getEntry().samples).toHaveLength(2);
  });
});
