import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { listLogEntries } from '../../../src/services/adapter/logTransfer';
import {
  advanceUntilSettled,
  captureError,
  createAuthenticatedFixture,
} from './linkFixture';

const ENTRY_BYTES = new Uint8Array(20_001).map((_, index) => index % 251);

async function createLogFixture(options) {
  const fixture = await createAuthenticatedFixture(options);
  const sessionNumber = fixture.controls.addLogEntry({
    bytesHex: bytesToHex(ENTRY_BYTES),
  });
  return {
    ...fixture,
    entry: { sessionNumber, sizeBytes: ENTRY_BYTES.length },
  };
}

describe('listLogEntries', () => {
  test('follows hasMore through every page', async () => {
    const { link, controls } = await createAuthenticatedFixture();
    const sessionNumbers = Array.from({ length: 120 }, () =>
      controls.addLogEntry({ bytesHex: '80' }),
    );

    const entries = await advanceUntilSettled(
      link.listLogEntries(sessionNumbers[9]),
    );

    expect(entries).toEqual(
      sessionNumbers.slice(10).map(sessionNumber => ({
        sessionNumber,
        sizeBytes: 1,
        isComplete: true,
      })),
    );
  });

  test.each([
    ['is empty', []],
    ['repeats', [{ sessionNumber: 1 }]],
  ])(
    'rejects instead of looping when a page with hasMore %s',
    async (_, entries) => {
      const connection = {
        sendRequest: async () => ({ entries, hasMore: true }),
      };

      await expect(listLogEntries(connection, 0)).rejects.toMatchObject({
        code: 'invalidResponse',
      });
    },
  );
});

describe('readLogEntry', () => {
  test.each([20, 182, 244, 512])(
    'reads an entry with %i-byte packets',
    async packetSize => {
      const { link, entry } = await createLogFixture({ packetSize });

      const bytes = await advanceUntilSettled(link.readLogEntry(entry));

      expect(bytesToHex(bytes)).toBe(bytesToHex(ENTRY_BYTES));
    },
  );

  test('passes the bytes from offset to onData in order', async () => {
    const { link, entry } = await createLogFixture();
    const chunks = [];

    const bytes = await advanceUntilSettled(
      link.readLogEntry({
        ...entry,
        offset: 12_345,
        onData: chunk => chunks.push(chunk),
      }),
    );

    expect(bytes).toEqual(ENTRY_BYTES.slice(12_345));
    expect(concatBytes(...chunks)).toEqual(bytes);
  });

  test('sends no request when offset equals sizeBytes', async () => {
    const { link, controls, entry } = await createLogFixture();

    const bytes = await advanceUntilSettled(
      link.readLogEntry({ ...entry, offset: entry.sizeBytes }),
    );

    expect(bytes).toHaveLength(0);
    expect(controls.getReceivedRequests('readLogEntry')).toEqual([]);
  });

  test.each([
    ['notFound', 'was overwritten', { sessionNumber: 99 }],
    ['invalidResponse', 'is shorter than sizeBytes', { sizeBytes: 20_002 }],
  ])(
    'rejects with %s when the entry %s',
    async (expectedCode, _, overrides) => {
      const { link, entry } = await createLogFixture();

      const error = await captureError(
        link.readLogEntry({ ...entry, ...overrides }),
      );

      expect(error.code).toBe(expectedCode);
    },
  );

  test('rejects with disconnected when the connection drops', async () => {
    const { link, controls, entry } = await createLogFixture();
    controls.setFault('failLogTransfer');

    expect((await captureError(link.readLogEntry(entry))).code).toBe(
      'disconnected',
    );
  });

  test('passes no chunk after a lost one to onData', async () => {
    const { link, controls, entry } = await createLogFixture();
    const onData = jest.fn();
    controls.setFault('loseResponse', 'readLogEntry');

    const error = await captureError(link.readLogEntry({ ...entry, onData }));

    expect(error.code).toBe('timeout');
    expect(onData).not.toHaveBeenCalled();
  });

  test('rejects without waiting for responses when signal aborts', async () => {
    const { link, controls, entry } = await createLogFixture();
    const controller = new AbortController();
    const transfer = link.readLogEntry({ ...entry, signal: controller.signal });

    controller.abort();

    await expect(transfer).rejects.toMatchObject({ code: 'cancelled' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(controls.getReceivedRequests('readLogEntry')).toHaveLength(4);
  });
});
