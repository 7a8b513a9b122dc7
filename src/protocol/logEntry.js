import { concatBytes } from '@noble/hashes/utils.js';
import { Tokenizer, tokensToObject } from 'cborg';
import {
  allowNull,
  decodeArray,
  decodeUint32,
  expectBytes,
  expectInteger,
} from './fieldDecoders';
import { decodeSample } from './sample';
import { decodeIdentifier, decodeStatus } from './status';

export const LogRecordType = {
  STATUS: 1,
  SAMPLE: 2,
  CAN_FRAME: 3,
  CCS_MESSAGE: 4,
};

export const MAX_LOG_ENTRY_BYTES = 4 * 1024 * 1024;

const MAX_RECORD_BYTES = 1024;
const CBOR_OPTIONS = { allowBigInt: true };

const decodeCanId = expectInteger(0, 2 ** 29 - 1);
const decodeCanBytes = expectBytes(0, 8);
const decodeResponseCode = allowNull(decodeIdentifier);
const decodeEvseStatusCode = allowNull(expectInteger(0, 255));

/**
 * @typedef {object} LogEntry
 * @property {{t: number, status: object}[]} statuses
 * @property {object[]} samples Same shape as live samples. `state` is that of
 *   the preceding status record.
 * @property {{t: number, canId: number, bytes: Uint8Array}[]} canFrames
 * @property {{t: number, messageName: string, responseCode: ?string, evseStatusCode: ?number}[]} ccsMessages
 * @property {boolean} isTruncated The bytes end inside a record.
 * @property {boolean} isCorrupt Records were lost to invalid bytes.
 */

/**
 * Decodes a log entry incrementally, so that a long one does not block the
 * JavaScript thread. Chunks may end anywhere. No function throws.
 * `takeSamples` returns the samples decoded so far and releases them.
 *
 * @returns {{addChunk: (chunk: Uint8Array) => void, getEntry: () => LogEntry, takeSamples: () => object[]}}
 */
export function createLogEntryDecoder() {
  const records = { statuses: [], samples: [], canFrames: [], ccsMessages: [] };
  let pendingBytes = new Uint8Array(0);
  let hasInvalidRecord = false;
  // A CBOR sequence has no delimiters, so decoding cannot resume after this.
  let hasInvalidCbor = false;

  function addRecord(record) {
    try {
      appendRecord(records, record);
    } catch {
      hasInvalidRecord = true;
    }
  }

  function addChunk(chunk) {
    if (hasInvalidCbor) {
      return;
    }
    const bytes = concatBytes(pendingBytes, chunk);
    const tokenizer = new Tokenizer(bytes, CBOR_OPTIONS);
    let recordOffset = 0;
    try {
      while (recordOffset < bytes.length) {
        addRecord(tokensToObject(tokenizer, CBOR_OPTIONS));
        recordOffset = tokenizer.pos();
      }
    } catch (error) {
      hasInvalidCbor =
        !isEndOfInputError(error) ||
        bytes.length - recordOffset > MAX_RECORD_BYTES;
    }
    pendingBytes = bytes.subarray(recordOffset);
  }

  function getEntry() {
    return {
      statuses: [...records.statuses],
      samples: [...records.samples],
      canFrames: [...records.canFrames],
      ccsMessages: [...records.ccsMessages],
      isTruncated: !hasInvalidCbor && pendingBytes.length > 0,
      isCorrupt: hasInvalidCbor || hasInvalidRecord,
    };
  }

  return { addChunk, getEntry, takeSamples: () => records.samples.splice(0) };
}

/** cborg has no error codes; all its end-of-input messages share this text. */
function isEndOfInputError(error) {
  return error.message.includes('not enough');
}

function appendRecord(records, record) {
  const recordType = decodeUint32(decodeArray(record, 'record')[0], 'type');
  switch (recordType) {
    case LogRecordType.STATUS:
      records.statuses.push({
        t: decodeUint32(record[1], 't'),
        status: decodeStatus(record[2]),
      });
      break;
    case LogRecordType.SAMPLE:
      appendSample(records, record);
      break;
    case LogRecordType.CAN_FRAME:
      records.canFrames.push({
        t: decodeUint32(record[1], 't'),
        canId: decodeCanId(record[2], 'canId'),
        bytes: decodeCanBytes(record[3], 'bytes'),
      });
      break;
    case LogRecordType.CCS_MESSAGE:
      records.ccsMessages.push({
        t: decodeUint32(record[1], 't'),
        messageName: decodeIdentifier(record[2], 'messageName'),
        responseCode: decodeResponseCode(record[3], 'responseCode'),
        evseStatusCode: decodeEvseStatusCode(record[4], 'evseStatusCode'),
      });
      break;
  }
}

function appendSample({ statuses, samples }, record) {
  // Array destructuring compiles to an iterator, which is slow on Hermes.
  const readings = {
    t: record[1],
    soc: record[2],
    pkw: record[3],
    v: record[4],
    a: record[5],
    vReq: record[6],
    aReq: record[7],
    remMin: record[8],
  };
  const state = statuses[statuses.length - 1]?.status.state ?? null;
  try {
    samples.push(decodeSample(readings, state));
  } catch {
    // An out-of-range reading is skipped, as it is in a live session. It is a
    // measurement error, so it does not mark the entry as corrupt.
  }
}
