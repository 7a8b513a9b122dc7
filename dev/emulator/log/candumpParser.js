import { LogRecordType } from '../../../src/protocol/logEntry';
import { CAN_IDS } from './gbtFrames';

const ENDINGS_BY_CAN_ID = {
  [CAN_IDS.BST]: { endReason: 'car' },
  [CAN_IDS.CST]: { endReason: 'charger' },
  [CAN_IDS.BEM]: { faultCode: 'chargerTimeout' },
  [CAN_IDS.CEM]: { faultCode: 'carTimeout' },
};

const LINE_PATTERN = /^\(([\d.]+)\)\s+\S+\s+([\da-f]+)#((?:[\da-f]{2})*)$/i;

/**
 * Converts lines such as `(1703560127.487397) can0 1826F456#010100` to CAN
 * records whose `t` counts from the first line.
 */
export function parseCandump(canLogText) {
  const matches = canLogText
    .trim()
    .split('\n')
    .map((line, lineIndex) => {
      const match = LINE_PATTERN.exec(line.trim());
      if (!match) {
        throw new Error(
          `canLogText line ${lineIndex + 1} is not in candump format: ${line}`,
        );
      }
      return match;
    });
  const [, firstSeconds] = matches[0];
  return matches.map(([, seconds, canIdHex, dataHex]) => [
    LogRecordType.CAN_FRAME,
    Math.max(0, Math.round((seconds - firstSeconds) * 1000)),
    Number.parseInt(canIdHex, 16),
    dataHex,
  ]);
}

/** The session options for the end that the first stop or timeout frame implies. */
export function inferEnding(canRecords) {
  return canRecords
    .map(([, , canId]) => ENDINGS_BY_CAN_ID[canId])
    .find(Boolean);
}
