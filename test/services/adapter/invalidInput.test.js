import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { buildWireSample } from '../../protocol/wireValues';
import {
  advanceUntilSettled,
  captureError,
  createAuthenticatedFixture,
  createLinkFixture,
} from './linkFixture';

async function sendSample(controls, overrides) {
  controls.sendMessage({ event: 'sample', data: buildWireSample(overrides) });
  await jest.advanceTimersByTimeAsync(100);
}

test.each([
  ['an empty packet', controls => controls.sendPacket('')],
  [
    'a continuation without a first packet',
    controls => controls.sendPacket('00aa'),
  ],
  ['an oversized frame', controls => controls.sendPacket('03ffffaa')],
  [
    'a second handshake response',
    controls => controls.sendFrame({ kind: 2, dataHex: 'aa' }),
  ],
  ['an unknown event', controls => controls.sendMessage({ event: 'other' })],
  [
    'an unrequested response',
    controls => controls.sendMessage({ id: 99, result: {} }),
  ],
  ['an out-of-range sample', controls => sendSample(controls, { v: 20_000 })],
])('ignores %s and delivers the next sample', async (_, sendInput) => {
  const { controls, events } = await createAuthenticatedFixture();

  await sendInput(controls);
  await sendSample(controls);

  expect(events).toMatchObject({ samples: [{ v: 400 }], disconnectCount: 0 });
});

test.each([
  ['a replayed frame', controls => controls.replayLastFrame()],
  [
    'a forged frame',
    controls => controls.sendFrame({ kind: 3, dataHex: 'aa'.repeat(40) }),
  ],
  ['a message that is not CBOR', controls => controls.sendPlaintext('1c')],
  [
    'an invalid status',
    controls => controls.sendMessage({ event: 'status', data: { state: 7 } }),
  ],
])(
  'ends the connection at %s and delivers nothing more',
  async (_, sendInput) => {
    const { controls, events } = await createAuthenticatedFixture();

    sendInput(controls);
    await sendSample(controls);

    expect(events).toMatchObject({
      statuses: [{ state: 'idle' }],
      samples: [],
      disconnectCount: 1,
    });
    expect(controls.getAdapterState().isConnected).toBe(false);
  },
);

test('ends the connection at the frame after a lost packet', async () => {
  const { controls, events } = await createAuthenticatedFixture();
  controls.setFault('losePacket', 1);

  await sendSample(controls);
  await sendSample(controls);

  expect(events).toMatchObject({ samples: [], disconnectCount: 1 });
});

test('ends the connection when the result of getStatus is invalid', async () => {
  const { link, controls, events } = await createAuthenticatedFixture();
  const id = controls.getAdapterState().receivedRequests.length + 1;

  const request = link.getStatus();
  controls.sendMessage({ id, result: { state: 7 } });

  expect((await captureError(request)).code).toBe('invalidResponse');
  expect(events.disconnectCount).toBe(1);
});

test('drops a sample that precedes the first status', async () => {
  const { link, controls, target, events } = createLinkFixture();
  await advanceUntilSettled(link.connect(target));
  await advanceUntilSettled(link.getPinStatus());

  await sendSample(controls);

  expect(events).toMatchObject({ samples: [], disconnectCount: 0 });
});

test('delivers no value from arbitrary packets', async () => {
  const packetArbitrary = fc.oneof(
    fc.uint8Array(),
    fc
      .tuple(fc.nat(3), fc.uint8Array({ maxLength: 60, size: 'max' }))
      .map(([kind, data]) => Uint8Array.of(kind, 0, data.length, ...data)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(packetArbitrary), async packets => {
      const { controls, events } = await createAuthenticatedFixture();

      packets.forEach(packet => controls.sendPacket(bytesToHex(packet)));
      await jest.advanceTimersByTimeAsync(100);

      expect(events).toMatchObject({
        statuses: [{ state: 'idle' }],
        samples: [],
      });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('logs the exception of a listener and keeps serving the others', async () => {
  const { link, controls } = await createAuthenticatedFixture();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const laterListener = jest.fn();
  link.onSample(() => {
    throw new Error('listener failed');
  });
  link.onSample(laterListener);

  await sendSample(controls);
  await sendSample(controls);

  expect(laterListener).toHaveBeenCalledTimes(2);
  expect(logError).toHaveBeenCalledTimes(2);
});
