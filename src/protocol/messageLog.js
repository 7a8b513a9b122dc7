import { bytesToHex } from '@noble/hashes/utils.js';
import { decodeCcsMessage } from './ccsMessage';
import { decodeGbtFrame } from './gbtFrame';

/**
 * @typedef {object} LogMessage
 * @property {number} index Its position in the conversation.
 * @property {number} t
 * @property {?string} name The standard's name for it.
 * @property {string} title
 * @property {null|'car'|'adapter'|'charger'} sender
 * @property {string[]} values
 * @property {string[]} reasons Why its sender stops; see src/domain/history/stopReasons.js.
 * @property {string} rawText A CAN frame in candump notation, or a response code.
 * @property {boolean} isRepeat It adds at most a new measurement to an earlier message.
 */

/**
 * Yields the CAN frames and CCS messages of a decoded log entry in time order.
 * It decodes on demand, so the caller decides how much to do in one task.
 *
 * @returns {Generator<LogMessage>}
 */
export function* decodeLogMessages({ canFrames, ccsMessages }) {
  const lastRawTexts = new Map();
  let canIndex = 0;
  let ccsIndex = 0;
  while (canIndex < canFrames.length || ccsIndex < ccsMessages.length) {
    const index = canIndex + ccsIndex;
    const isCanNext =
      canFrames[canIndex]?.t < (ccsMessages[ccsIndex]?.t ?? Infinity);
    yield isCanNext
      ? buildCanMessage(index, canFrames[canIndex++], lastRawTexts)
      : buildCcsMessage(index, ccsMessages[ccsIndex++]);
  }
}

function buildCanMessage(index, frame, lastRawTexts) {
  const { t, canId, bytes } = frame;
  const message = decodeGbtFrame(frame);
  const idText = canId.toString(16).padStart(8, '0');
  const rawText = `${idText}#${bytesToHex(bytes)}`.toUpperCase();
  const isRepeat = message.isPeriodic
    ? lastRawTexts.has(canId)
    : lastRawTexts.get(canId) === rawText;
  lastRawTexts.set(canId, rawText);
  return { ...message, index, t, rawText, isRepeat };
}

function buildCcsMessage(index, record) {
  return {
    ...decodeCcsMessage(record),
    index,
    t: record.t,
    rawText: record.responseCode ?? '',
    // The adapter logs a CCS message only when it changes.
    isRepeat: false,
  };
}
