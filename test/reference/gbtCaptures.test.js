import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildLogEntry } from '../../dev/emulator/log/logEntryBuilder';
import { listStopStatements } from '../../src/domain/history/stopReasons';
import { decodeLogMessages } from '../../src/protocol/messageLog';
import { decodeLogEntry } from '../support/decodeLogEntry';

// Captures from sut4nd0/gbt27930-2015 and ru5t/gbt27930-CAN-parser.
function decodeCapture(fileName) {
  const canLogText = readFileSync(
    path.join(process.env.REFERENCE_DATA_DIRECTORY, 'gbt', fileName),
    'utf8',
  );
  return [...decodeLogMessages(decodeLogEntry(buildLogEntry({ canLogText })))];
}

function listStopFrames(messages) {
  return listStopStatements(messages).map(({ message }) => [
    message.name,
    message.rawText,
    message.reasons,
  ]);
}

describe('a complete session', () => {
  const messages = decodeCapture('complete_session.log');

  test('ends with a manual stop that the car confirms', () => {
    expect(listStopFrames(messages)).toEqual([
      ['CST', '101AF456#0400F0F0', ['manualStop']],
      ['BST', '101956F4#40000000', ['chargerStopped']],
    ]);
  });

  test('names all but the 43 non-standard of its 1,857 frames', () => {
    expect(messages).toHaveLength(1857);
    expect(messages.filter(({ name }) => name === null)).toHaveLength(43);
  });

  test.each([
    ['BHM', ['Maximum voltage: 426.1 V']],
    ['CML', ['Maximum voltage: 950 V', 'Maximum current: 250 A']],
  ])('reads the limits in %s', (name, expectedValues) => {
    expect(messages.find(message => message.name === name).values).toEqual(
      expectedValues,
    );
  });
});

describe('a handshake that times out', () => {
  const messages = decodeCapture('handshake_timeout.log');

  test('has the car time out on recognition, then on the limits', () => {
    expect(listStopFrames(messages)).toEqual([
      ['BEM', '081E56F4#F4F0F0FC', ['crmAaTimeout']],
      ['BEM', '081E56F4#F0F1F0FC', ['cmlTimeout']],
    ]);
  });

  test('names all of its 188 frames', () => {
    expect(messages.filter(({ name }) => name !== null)).toHaveLength(188);
  });
});
