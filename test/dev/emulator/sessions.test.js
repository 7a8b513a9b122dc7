import { NOW_MS, createEmulatorFixture } from './emulatorFixture';

let adapter, controls, authenticateClient, readLogEntry;

beforeEach(() => {
  ({ adapter, controls, authenticateClient, readLogEntry } =
    createEmulatorFixture());
});

function startChargingSession(options) {
  const sessionNumber = controls.plugIn(options);
  controls.fastForward(60);
  return sessionNumber;
}

function waitForNextSample() {
  jest.advanceTimersByTime(1000);
  return controls.getAdapterState().sample;
}

describe('a session', () => {
  test('passes through every state until the car ends it', () => {
    const client = authenticateClient();
    controls.plugIn({ startSoc: 79 });
    jest.runAllTimers();
    const statuses = client.receiveEvents('status');
    expect(statuses.map(status => status.pendingStep ?? status.state)).toEqual([
      'idle',
      'payment',
      'cableCheck',
      'precharge',
      'charging',
      'stopping',
      'ended',
    ]);
    expect(statuses.at(-1).session.endReason).toBe('car');
    expect(client.receiveEvents('sample').at(-1).soc).toBe(80);
  });

  test("is limited by the charger's current, then by the car", () => {
    startChargingSession();
    expect(waitForNextSample()).toMatchObject({ a: 250, aReq: 320 });
    controls.fastForward(1600);
    const { a, aReq } = waitForNextSample();
    expect(a).toBe(aReq);
    expect(a).toBeLessThan(250);
  });

  test('stays at holdAt until it is released', () => {
    startChargingSession({ holdAt: 'payment' });
    expect(controls.getAdapterState().pendingStep).toBe('payment');
    controls.releaseHold();
    jest.advanceTimersByTime(1000);
    expect(controls.getAdapterState().pendingStep).toBe('cableCheck');
  });

  test('derives power from overridden readings', () => {
    startChargingSession();
    controls.overrideSample({ v: 400, a: 250 });
    expect(waitForNextSample()).toMatchObject({ v: 400, a: 250, pkw: 100 });
  });

  test('continues from saved state', () => {
    const sessionNumber = startChargingSession();
    const savedState = JSON.parse(JSON.stringify(adapter.getSavedState()));
    jest.advanceTimersByTime(10_000);

    const restored = createEmulatorFixture({ savedState });
    jest.advanceTimersByTime(10_000);
    expect(restored.readLogEntry(sessionNumber)).toEqual(
      readLogEntry(sessionNumber),
    );
  });
});

describe('settings', () => {
  test('manual mode waits for startCharging', () => {
    const client = authenticateClient();
    client.sendRequest('writeSettings', { chargingMode: 'manual' });
    const sessionNumber = startChargingSession();
    expect(controls.getAdapterState().pendingStep).toBe('start');
    client.sendRequest('startCharging', { sessionNumber });
    expect(controls.getAdapterState().pendingStep).toBe('payment');
  });

  test('powerLimitKw applies to the next sample', () => {
    startChargingSession();
    authenticateClient().sendRequest('writeSettings', { powerLimitKw: 50 });
    expect(waitForNextSample().pkw).toBe(50);
  });

  test('powerLimitKw is clamped to maxPowerKw', () => {
    const client = authenticateClient();
    client.sendRequest('writeSettings', { powerLimitKw: 250 });
    expect(client.sendRequest('readSettings').result.powerLimitKw).toBe(200);
  });

  test('a write changes only the features that it names and that exist', () => {
    controls.setAdapterSettings({ features: { cableLock: true } });
    const client = authenticateClient();
    client.sendRequest('writeSettings', {
      features: { statusLight: false, unknown: true },
    });
    expect(client.sendRequest('readSettings').result.features).toEqual({
      statusLight: false,
      cableLock: true,
    });
  });
});

describe('stopCharging', () => {
  test('ends the session with endReason user', () => {
    const sessionNumber = startChargingSession();
    authenticateClient().sendRequest('stopCharging', { sessionNumber });
    jest.runAllTimers();
    expect(controls.getAdapterState()).toMatchObject({
      state: 'ended',
      session: { endReason: 'user' },
    });
  });

  test('succeeds without changing the reason of a stop in progress', () => {
    const sessionNumber = startChargingSession({
      startSoc: 80,
      holdAt: 'stopping',
    });
    const { result } = authenticateClient().sendRequest('stopCharging', {
      sessionNumber,
    });
    controls.releaseHold();
    jest.runAllTimers();
    expect(result).toEqual({});
    expect(controls.getAdapterState().session.endReason).toBe('car');
  });

  test('refuses the number of an earlier session', () => {
    const sessionNumber = startChargingSession();
    startChargingSession();
    const { error } = authenticateClient().sendRequest('stopCharging', {
      sessionNumber,
    });
    expect(error.code).toBe('sessionMismatch');
    expect(controls.getAdapterState().state).toBe('charging');
  });

  test('is refused during the handshake', () => {
    const sessionNumber = controls.plugIn();
    const { error } = authenticateClient().sendRequest('stopCharging', {
      sessionNumber,
    });
    expect(error.code).toBe('invalidState');
  });

  test('is answered before queued responses', () => {
    const sessionNumber = startChargingSession();
    const client = authenticateClient();
    const infoId = client.queueRequest('getInfo');
    const stopId = client.queueRequest('stopCharging', { sessionNumber });
    const ids = client.receiveMessages().flatMap(({ id }) => id ?? []);
    expect(ids.slice(-2)).toEqual([stopId, infoId]);
  });
});

describe('startedAt', () => {
  test('is null until setClock fills it in', () => {
    controls.unsetClock();
    startChargingSession();
    const client = authenticateClient();
    client.sendRequest('setClock', { unixTimeMs: NOW_MS });
    expect(client.receiveEvents('status')).toMatchObject([
      { session: { startedAt: null } },
      { session: { startedAt: NOW_MS - 60_000 } },
    ]);
  });

  test('moves into the past when no phone sees a fast-forward', () => {
    const { statuses } = readLogEntry(startChargingSession());
    expect(statuses[0].status.session.startedAt).toBe(NOW_MS - 60_000);
  });

  test('never changes once a phone has seen it', () => {
    controls.plugIn();
    authenticateClient().sendRequest('setClock', { unixTimeMs: NOW_MS + 5000 });
    controls.fastForward(60);
    expect(controls.getAdapterState().session.startedAt).toBe(NOW_MS);
  });
});
