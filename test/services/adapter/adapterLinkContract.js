import { decodeStatus } from '../../../src/protocol/status';
import { advanceUntilSettled, captureError, recordEvents } from './linkFixture';

/**
 * The behavior that a live session needs from every AdapterLink.
 *
 * @param {() => {link: object, startSession: () => Promise<void>}} createSubject
 *   `startSession` connects `link` to an adapter whose session is beginning.
 */
export function defineAdapterLinkContract(createSubject) {
  let link;
  let events;
  let sessionNumber;

  function waitForState(expectedState) {
    return advanceUntilSettled(
      new Promise(resolve => {
        link.onStatus(({ state }) => state === expectedState && resolve());
      }),
    );
  }

  beforeEach(async () => {
    const subject = createSubject();
    link = subject.link;
    events = recordEvents(link);
    await subject.startSession();
    await waitForState('charging');
    await jest.advanceTimersByTimeAsync(500);
    sessionNumber = events.statuses.at(-1).session.sessionNumber;
  });

  test('reports the states of a starting session in order', () => {
    const states = new Set(events.statuses.map(({ state }) => state));

    expect([...states]).toEqual(['handshake', 'precharge', 'charging']);
  });

  test('reports every status field', () => {
    expect(events.statuses).toStrictEqual(events.statuses.map(decodeStatus));
  });

  test('answers getStatus with the latest status', async () => {
    const status = await advanceUntilSettled(link.getStatus());

    expect(status).toEqual(events.statuses.at(-1));
  });

  test('answers getInfo', async () => {
    expect(await advanceUntilSettled(link.getInfo())).toEqual({
      serial: expect.stringMatching(/^.{11}$/),
      name: expect.any(String),
      firmwareVersion: expect.any(String),
      isFirmwareConfirmed: true,
      maxPowerKw: expect.any(Number),
      pinRevision: 0,
    });
  });

  test('emits one sample a second', async () => {
    const { t } = events.samples.splice(0).at(-1);

    await jest.advanceTimersByTimeAsync(3000);

    expect(events.samples.map(sample => sample.t - t)).toEqual([
      1000, 2000, 3000,
    ]);
  });

  test('emits samples in kW, V and A', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    const { pkw, v, a } = events.samples.at(-1);
    expect(pkw).toBeGreaterThan(1);
    expect(Math.abs(pkw - (v * a) / 1000)).toBeLessThan(0.1);
  });

  test('does not call a listener after it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = link.onSample(listener);

    unsubscribe();
    await jest.advanceTimersByTimeAsync(2000);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ends the session with endReason user after stopCharging', async () => {
    await advanceUntilSettled(link.stopCharging(sessionNumber));
    await waitForState('ended');

    expect(events.statuses.at(-1).session.endReason).toBe('user');
  });

  test('acknowledges stopCharging again after the session has ended', async () => {
    await advanceUntilSettled(link.stopCharging(sessionNumber));
    await waitForState('ended');

    await expect(
      advanceUntilSettled(link.stopCharging(sessionNumber)),
    ).resolves.toBeUndefined();
  });

  test('acknowledges startCharging for a session that has started', async () => {
    await expect(
      advanceUntilSettled(link.startCharging(sessionNumber)),
    ).resolves.toBeUndefined();
  });

  test('refuses stopCharging for another session', async () => {
    const error = await captureError(link.stopCharging(sessionNumber + 1));

    expect(error).toMatchObject({
      code: 'sessionMismatch',
      mayHaveExecuted: false,
    });
    expect((await advanceUntilSettled(link.getStatus())).state).toBe(
      'charging',
    );
  });

  test('reports one disconnection when disconnect is called twice', async () => {
    await advanceUntilSettled(
      Promise.all([link.disconnect(), link.disconnect()]),
    );
    await jest.advanceTimersByTimeAsync(1000);

    expect(events.disconnectCount).toBe(1);
  });

  test('emits no sample after disconnect', async () => {
    const sampleCount = events.samples.length;

    await advanceUntilSettled(link.disconnect());
    await jest.advanceTimersByTimeAsync(3000);

    expect(events.samples).toHaveLength(sampleCount);
  });

  test('rejects stopCharging with notConnected after disconnect', async () => {
    await advanceUntilSettled(link.disconnect());

    expect(await captureError(link.stopCharging(sessionNumber))).toMatchObject({
      name: 'AdapterError',
      code: 'notConnected',
      mayHaveExecuted: false,
    });
  });
}
