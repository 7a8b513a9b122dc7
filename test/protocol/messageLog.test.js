import fc from 'fast-check';
import { CAN_IDS } from '../../dev/emulator/log/gbtFrames';
import { buildLogEntry } from '../../dev/emulator/log/logEntryBuilder';
import { listStopStatements } from '../../src/domain/history/stopReasons';
import { decodeLogMessages } from '../../src/protocol/messageLog';
import { decodeLogEntry } from '../support/decodeLogEntry';

function listMessages(records) {
  return [...decodeLogMessages({ canFrames: [], ccsMessages: [], ...records })];
}

function buildFrame(name, data, t = 0) {
  return { t, canId: CAN_IDS[name], bytes: Uint8Array.from(data) };
}

function buildCcsMessage(fields) {
  return {
    t: 0,
    messageName: 'CableCheck',
    responseCode: 'OK',
    evseStatusCode: null,
    ...fields,
  };
}

function listStatementTexts(records) {
  return listStopStatements(listMessages(records)).map(
    ({ title, description }) => `${title}. ${description}`,
  );
}

test('writes a frame in candump notation', () => {
  const [message] = listMessages({
    canFrames: [buildFrame('BEM', [0xf1, 0x0a])],
  });

  expect(message.rawText).toBe('081E56F4#F10A');
});

test('marks an unchanged frame as a repeat, and not a changed one', () => {
  const canFrames = [0x00, 0x00, 0xaa].map(flag => buildFrame('BRO', [flag]));

  expect(listMessages({ canFrames }).map(({ isRepeat }) => isRepeat)).toEqual([
    false,
    true,
    false,
  ]);
});

test('marks every measurement after the first as a repeat', () => {
  const canFrames = [1, 2].map(volts => buildFrame('BCL', [volts, 0]));

  expect(listMessages({ canFrames }).map(({ isRepeat }) => isRepeat)).toEqual([
    false,
    true,
  ]);
});

test('keeps a CCS message with an unknown name and a reserved status', () => {
  const ccsMessages = [
    buildCcsMessage({ messageName: 'constructor', evseStatusCode: 9 }),
  ];

  expect(listMessages({ ccsMessages })).toMatchObject([
    { title: 'Other message', values: ['Status: 9'] },
  ]);
});

test('merges any two ordered buses in time order', () => {
  const sortTimes = times => [...times].sort((first, second) => first - second);
  const anyTimes = fc.array(fc.nat(50)).map(sortTimes);
  fc.assert(
    fc.property(anyTimes, anyTimes, (canTimes, ccsTimes) => {
      const messages = listMessages({
        canFrames: canTimes.map(t => buildFrame('CHM', [], t)),
        ccsMessages: ccsTimes.map(t => buildCcsMessage({ t })),
      });

      expect(messages.map(({ t }) => t)).toEqual(
        sortTimes([...canTimes, ...ccsTimes]),
      );
    }),
    { seed: 27930 },
  );
});

describe('stop statements', () => {
  test.each([
    [
      { endReason: 'car' },
      [
        'The car asked to stop. The battery reached its charge limit.',
        'The adapter confirmed the stop. The car asked to stop first.',
      ],
    ],
    [
      { endReason: 'charger' },
      [
        'The charger asked to stop. It was shutting down.',
        'The adapter asked to stop. A condition for stopping was met.',
        'The car confirmed the stop. The adapter asked to stop first.',
      ],
    ],
    [
      { faultCode: 'carTimeout' },
      ['The adapter gave up waiting. The car stopped asking for current.'],
    ],
  ])('name each party once for %j', (end, expectedTexts) => {
    const entry = decodeLogEntry(
      buildLogEntry({ durationSeconds: 20, ...end }),
    );

    expect(listStatementTexts(entry)).toEqual(expectedTexts);
  });

  test('say so when a stop frame gives no reason', () => {
    expect(
      listStatementTexts({ canFrames: [buildFrame('BST', [0, 0, 0, 0])] }),
    ).toEqual(['The car asked to stop. It gave no reason.']);
  });
});
