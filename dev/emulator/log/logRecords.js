import { hexToBytes } from '@noble/hashes/utils.js';
import { encode } from 'cborg';
import { LogRecordType } from '../../../src/protocol/logEntry';

// The beginning of a sample record: a 9-item array header and its type.
const PARTIAL_RECORD = Uint8Array.of(0x89, LogRecordType.SAMPLE);

/**
 * Encodes records as a CBOR sequence that follows `precedingBytes`. Until then
 * they are JSON, so CAN frames hold their data as hexadecimal text.
 */
export function encodeRecords(
  records,
  { precedingBytes = new Uint8Array(0), isTruncated = false } = {},
) {
  const chunks = [precedingBytes, ...records.map(encodeRecord)];
  if (isTruncated) {
    chunks.push(PARTIAL_RECORD);
  }
  // concatBytes takes one argument per chunk, which a long entry would exceed.
  const bytes = new Uint8Array(
    chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function encodeRecord(record) {
  if (record[0] !== LogRecordType.CAN_FRAME) {
    return encode(record);
  }
  const [recordType, t, canId, dataHex] = record;
  return encode([recordType, t, canId, hexToBytes(dataHex)]);
}

/** Replaces `startedAt` in every status record, in place. */
export function setStartedAt(records, startedAt) {
  for (const [recordType, , status] of records) {
    if (recordType === LogRecordType.STATUS) {
      status.session.startedAt = startedAt;
    }
  }
}
