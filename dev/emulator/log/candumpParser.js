import { LogRecordType } from '../../../src/protocol/logEntry';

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
