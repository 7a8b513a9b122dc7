import { bytesToHex } from '@noble/hashes/utils.js';
import { CAN_IDS } from '../../../dev/emulator/log/gbtFrames';
import { NOW_MS, createEmulatorFixture } from './emulatorFixture';

const CSV_TEXT = `time_s,soc_percent,voltage_v,current_a
0,27.4,385.6,0.6
1,27.6,350.7,316.3
503,,352.1,34.3
`;

let controls, authenticateClient, readLogEntry;

beforeEach(() => {
  ({ controls, authenticateClient, readLogEntry } = createEmulatorFixture());
});

function addAndReadEntry(options) {
  return readLogEntry(controls.addLogEntry(options));
}

describe('the log', () => {
  test('lists 50 entries per page', () => {
    Array.from({ length: 51 }, () => controls.addLogEntry({ bytesHex: '00' }));
    const client = authenticateClient();
    const [firstPage, secondPage] = [0, 50].map(
      afterSessionNumber =>
        client.sendRequest('listLogEntries', { afterSessionNumber }).result,
    );
    expect(firstPage.entries).toHaveLength(50);
    expect(firstPage.hasMore).toBe(true);
    expect(secondPage).toEqual({
      entries: [{ sessionNumber: 51, sizeBytes: 1, isComplete: true }],
      hasMore: false,
    });
  });

  test('answers notFound for an overwritten entry', () => {
    controls.setLogCapacity(1);
    const sessionNumber = controls.addLogEntry({ bytesHex: '01' });
    controls.addLogEntry({ bytesHex: '02' });
    const { error } = authenticateClient().sendRequest('readLogEntry', {
      sessionNumber,
      offset: 0,
      length: 1,
    });
    expect(error.code).toBe('notFound');
  });

  test('only appends to an open entry', () => {
    const sessionNumber = controls.plugIn();
    jest.advanceTimersByTime(30_000);
    const openHex = controls.getLogEntryHex(sessionNumber);
    controls.endSession();
    expect(controls.getLogEntryHex(sessionNumber).startsWith(openHex)).toBe(
      true,
    );
  });

  test('completes an entry inside a record on power loss', () => {
    const sessionNumber = controls.plugIn();
    controls.fastForward(30);
    controls.cutPower();
    const { isTruncated, statuses } = readLogEntry(sessionNumber);
    expect(isTruncated).toBe(true);
    expect(statuses.at(-1).status.session.endReason).toBeNull();
    expect(controls.getAdapterState().logEntries[0].isComplete).toBe(true);
  });
});

describe('addLogEntry', () => {
  test('has the requested duration and peak, and has just ended', () => {
    const { samples, statuses } = addAndReadEntry({
      durationSeconds: 90,
      peakPowerKw: 95,
    });
    expect(Math.max(...samples.map(sample => sample.pkw))).toBe(95);
    expect(statuses.at(-1)).toMatchObject({
      t: 90_000,
      status: { state: 'ended', session: { startedAt: NOW_MS - 90_000 } },
    });
  });

  test('keeps the CAN frames of only the last 5 s of charging', () => {
    const { canFrames } = addAndReadEntry({ durationSeconds: 60 });
    const demandFrames = canFrames.filter(({ canId }) => canId === CAN_IDS.BCL);
    expect(demandFrames).toHaveLength(100);
    expect(demandFrames[0].t).toBe(55_000);
    // 438.0 V, 320.0 A, constant current
    expect(bytesToHex(demandFrames[0].bytes)).toBe('1c11200302');
  });

  test.each([
    [{ endReason: 'user' }, 'CST', '0400f0f0'],
    [{ endReason: 'car' }, 'BST', '01000000'],
    [{ endReason: 'charger' }, 'CST', '0100f0f0'],
    [{ faultCode: 'overCurrent' }, 'BST', '00000001'],
    [{ faultCode: 'carTimeout' }, 'CEM', 'fcf0c4fc'],
    [{ faultCode: 'chargerTimeout' }, 'BEM', 'f0f0f1fc'],
    [{ faultCode: 'paymentTimeout', endPhase: 'payment' }, 'BEM', 'f1f0f0fc'],
  ])('begins the shutdown for %j with %s %s', (options, name, expectedHex) => {
    const { canFrames } = addAndReadEntry({ ...options, durationSeconds: 20 });
    const reasonIds = [CAN_IDS.BST, CAN_IDS.CST, CAN_IDS.BEM, CAN_IDS.CEM];
    const frame = canFrames.find(({ canId }) => reasonIds.includes(canId));
    expect(frame.canId).toBe(CAN_IDS[name]);
    expect(bytesToHex(frame.bytes)).toBe(expectedHex);
  });

  test('ends a failed attempt in endPhase', () => {
    const { statuses } = addAndReadEntry({
      endPhase: 'cableCheck',
      faultCode: 'insulation',
    });
    expect(statuses.slice(-2).map(({ status }) => status)).toMatchObject([
      { pendingStep: 'cableCheck' },
      {
        state: 'fault',
        session: { endReason: 'fault', faultCode: 'insulation' },
      },
    ]);
  });

  test('cuts a truncated entry before its shutdown', () => {
    const entry = addAndReadEntry({ durationSeconds: 60, isTruncated: true });
    expect(entry.isTruncated).toBe(true);
    expect(entry.samples.at(-1).t).toBe(60_000);
    expect(entry.statuses.at(-1).status.state).toBe('charging');
  });

  test('takes its CAN frames from canLogText', () => {
    const { canFrames } = addAndReadEntry({
      canLogText: '(100.25) can0 1826F456#010100\n(101.5) can0 182756F4#A510\n',
    });
    expect(canFrames).toEqual([
      { t: 0, canId: CAN_IDS.CHM, bytes: Uint8Array.of(1, 1, 0) },
      { t: 1250, canId: CAN_IDS.BHM, bytes: Uint8Array.of(0xa5, 0x10) },
    ]);
  });

  test('ends as the frames in canLogText imply', () => {
    const { statuses } = addAndReadEntry({
      canLogText: '(1.0) can0 081E56F4#F0F1F0FC',
    });
    expect(statuses.at(-1).status.session.faultCode).toBe('chargerTimeout');
  });

  test.each([
    [{ csvText: `${CSV_TEXT}504,28,high,1` }, 'row 4: voltage_v "high"'],
    [{ canLogText: 'can0 123' }, 'line 1 is not in candump format'],
  ])('names the invalid part of %j', (options, expectedMessage) => {
    expect(() => controls.addLogEntry(options)).toThrow(expectedMessage);
  });
});

describe('replaySession', () => {
  test('yields exactly the rows, with their gaps and despite a power limit', () => {
    controls.setAdapterSettings({ powerLimitKw: 10 });
    const sessionNumber = controls.replaySession({ csvText: CSV_TEXT });
    jest.runAllTimers();
    expect(readLogEntry(sessionNumber).samples).toMatchObject([
      { t: 0, soc: 27, v: 385.6, a: 0.6 },
      { t: 1000, soc: 28, v: 350.7, a: 316.3, pkw: 110.9 },
      { t: 503_000, soc: null, v: 352.1, a: 34.3 },
    ]);
  });

  test('plays at speedMultiplier', () => {
    controls.replaySession({ csvText: CSV_TEXT, speedMultiplier: 100 });
    jest.advanceTimersByTime(5000);
    expect(controls.getAdapterState().state).toBe('charging');
    jest.advanceTimersByTime(50);
    expect(controls.getAdapterState().state).toBe('ended');
  });
});
