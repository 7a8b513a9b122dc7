import { concatBytes } from '@noble/hashes/utils.js';
import { encode } from 'cborg';
import fc from 'fast-check';
import { buildLogEntry } from '../../../dev/emulator/log/logEntryBuilder';
import { buildCurveCsv } from '../../../dev/history/buildCurveCsv';
import { readLogBytes } from '../../../dev/history/readLogBytes';
import { createSessionLogReader } from '../../../src/domain/history/sessionLog';
import {
  describeProgress,
  explainStoredSession,
} from '../../../src/domain/history/sessionOutcome';
import { summarizeLog } from '../../../src/domain/history/storedSession';
import { createLogEntryDecoder } from '../../../src/protocol/logEntry';
import {
  SHORT_ENTRY,
  buildConstantCurve,
  summarizeEntry,
} from '../../support/historySupport';

const ENTRY_BYTES = buildLogEntry({ ...SHORT_ENTRY, startedAt: 0 });
const PROPERTY_OPTIONS = { seed: 27930, numRuns: 100 };

function summarizeBytes(...chunks) {
  return summarizeLog(readLogBytes(concatBytes(...chunks)));
}

test('integrates 400 V and 126.2 A for 30 minutes to 25.24 kWh', () => {
  const csvText = buildConstantCurve({ durationSeconds: 1800, amps: 126.2 });

  expect(summarizeEntry({ csvText }).energyKwh).toBeCloseTo(25.24, 6);
});

test('takes endSoc from the last sample that has one', () => {
  const csvText = buildCurveCsv(7, second => ({
    soc: second < 7 ? 69 + second : '',
    v: 400,
    a: 100,
  }));

  expect(summarizeEntry({ csvText })).toMatchObject({
    startSoc: 69,
    endSoc: 75,
  });
});

test('keeps the firmware version that ran the session', () => {
  const summary = summarizeEntry({ ...SHORT_ENTRY, firmwareVersion: '1.4.0' });

  expect(summary.firmwareVersion).toBe('1.4.0');
});

test('summarizes a press of the adapter button in the handshake as a failed attempt', () => {
  const summary = summarizeEntry({
    startSoc: 5,
    endPhase: 'payment',
    endReason: 'adapterButton',
  });

  expect(summary).toMatchObject({
    hasCharged: false,
    energyKwh: 0,
    lastStep: 'payment',
    endReason: 'user',
    isStoppedOnAdapter: true,
  });
});

test('gives a truncated entry no end reason and a lower bound of its energy', () => {
  expect(summarizeEntry({ ...SHORT_ENTRY, isTruncated: true })).toMatchObject({
    hasCharged: true,
    endReason: null,
    isEnergyAtLeast: true,
  });
});

test('ignores a record of an unknown type', () => {
  expect(summarizeBytes(encode([99, 0, 'future']), ENTRY_BYTES)).toEqual(
    summarizeBytes(ENTRY_BYTES),
  );
});

test('keeps the records around an invalid one and marks the log corrupt', () => {
  expect(summarizeBytes(encode([1, 0, 'not a status']), ENTRY_BYTES)).toEqual({
    ...summarizeBytes(ENTRY_BYTES),
    logStatus: 'corrupt',
  });
});

describe('sparkline', () => {
  test('keeps a peak that lasts one second', () => {
    const csvText = buildCurveCsv(3600, second => ({
      soc: 50,
      v: 400,
      a: second === 1234 ? 500 : 100,
    }));

    expect(summarizeEntry({ csvText }).sparkline).toContain(200);
  });

  test('is null only inside a gap', () => {
    const csvText = buildCurveCsv(1999, second =>
      second >= 500 && second < 1000 ? null : { soc: 50, v: 400, a: 100 },
    );

    expect(summarizeEntry({ csvText }).sparkline).toEqual(
      new Array(20).fill(40).fill(null, 5, 10),
    );
  });
});

test('yields the same summary wherever the entry is split into chunks', () => {
  fc.assert(
    fc.property(fc.nat(ENTRY_BYTES.length), offset => {
      const reader = createSessionLogReader(createLogEntryDecoder());
      reader.addChunk(ENTRY_BYTES.subarray(0, offset));
      reader.addChunk(ENTRY_BYTES.subarray(offset));

      expect(summarizeLog(reader.getLog())).toEqual(
        summarizeBytes(ENTRY_BYTES),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('yields a storable, explainable summary for any damage to an entry', () => {
  const anyOffset = fc.nat(ENTRY_BYTES.length - 1);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyOffset, fc.nat(255))),
      anyOffset,
      (mutations, length) => {
        const bytes = ENTRY_BYTES.slice();
        mutations.forEach(([offset, value]) => bytes.set([value], offset));

        const summary = summarizeBytes(bytes.subarray(0, length));

        expect(JSON.parse(JSON.stringify(summary))).toStrictEqual(summary);
        expect(explainStoredSession(summary).title).toEqual(expect.any(String));
        expect(describeProgress(summary)).toMatch(/step/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
