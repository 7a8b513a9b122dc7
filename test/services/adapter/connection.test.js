import {
  advanceUntilSettled,
  authenticateLink,
  captureError,
  createAuthenticatedFixture,
  createLinkFixture,
  NO_SUBSCRIPTIONS,
  recordEvents,
} from './linkFixture';

async function expectAllReleased(controls) {
  await jest.advanceTimersByTimeAsync(500);
  expect(controls.getSubscriptionCounts()).toEqual(NO_SUBSCRIPTIONS);
  expect(controls.getAdapterState().isConnected).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
}

describe.each(['ios', 'android'])('connect on %s', platform => {
  test.each([
    ['timeout', 'out of range', controls => controls.setInRange(false)],
    ['timeout', 'unanswered', controls => controls.setFault('stopNotifying')],
    [
      'connectionFailed',
      'refused',
      controls => controls.setFault('connectionFailure'),
    ],
    [
      'bluetoothOff',
      'powered off',
      controls => controls.setBluetoothState('PoweredOff'),
    ],
    [
      'bluetoothUnauthorized',
      'denied',
      controls => controls.setBluetoothState('Unauthorized'),
    ],
  ])('rejects with %s when %s', async (expectedCode, _, injectFailure) => {
    const { link, controls, target, events } = createLinkFixture({ platform });
    injectFailure(controls);

    const error = await captureError(link.connect(target));

    expect(error.code).toBe(expectedCode);
    expect(events.disconnectCount).toBe(0);
    await expectAllReleased(controls);
  });

  test('keeps a pending connection until the adapter is in range', async () => {
    const { link, controls, target } = createLinkFixture({ platform });
    controls.setInRange(false);
    const connection = link.connect({ ...target, isPending: true });
    await jest.advanceTimersByTimeAsync(3_600_000);

    controls.setInRange(true);

    expect(await advanceUntilSettled(connection)).toEqual({
      publicKey: target.publicKey,
    });
  });

  test('times out an unanswered handshake of a pending connection', async () => {
    const { link, controls, target } = createLinkFixture({ platform });
    controls.setFault('stopNotifying');

    const error = await captureError(
      link.connect({ ...target, isPending: true }),
    );

    expect(error.code).toBe('timeout');
  });

  test.each([0, 30, 75, 105, 135])(
    'is cancelled by disconnect after %i ms',
    async delayMs => {
      const { link, controls, target } = createLinkFixture({ platform });
      setTimeout(link.disconnect, delayMs);

      const error = await captureError(link.connect(target));

      expect(error.code).toBe('cancelled');
      await expectAllReleased(controls);
    },
  );

  test.each([75, 105, 135])(
    'rejects when the connection drops after %i ms',
    async delayMs => {
      const { link, controls, target } = createLinkFixture({ platform });
      setTimeout(controls.dropConnection, delayMs);

      const error = await captureError(link.connect(target));

      expect(['connectionFailed', 'disconnected']).toContain(error.code);
      await expectAllReleased(controls);
    },
  );

  test('cancels an earlier attempt', async () => {
    const { link, target } = createLinkFixture({ platform });

    const results = await advanceUntilSettled(
      Promise.allSettled([link.connect(target), link.connect(target)]),
    );

    expect(results).toMatchObject([
      { reason: { code: 'cancelled' } },
      { value: { publicKey: target.publicKey } },
    ]);
  });

  test('replaces an open connection', async () => {
    const fixture = await createAuthenticatedFixture({ platform });

    await authenticateLink(fixture);

    expect(fixture.events.disconnectCount).toBe(1);
    expect(fixture.controls.getSubscriptionCounts().monitors).toBe(1);
  });

  test('reports a lost connection once', async () => {
    const { controls, events } = await createAuthenticatedFixture({ platform });

    controls.dropConnection();

    await expectAllReleased(controls);
    expect(events.disconnectCount).toBe(1);
  });

  test('can be called from an onDisconnect listener', async () => {
    const { link, controls, target } = await createAuthenticatedFixture({
      platform,
    });
    const reconnection = new Promise(resolve => {
      link.onDisconnect(() => resolve(link.connect(target)));
    });

    controls.dropConnection();

    expect(await advanceUntilSettled(reconnection)).toEqual({
      publicKey: target.publicKey,
    });
  });
});

test('continues with 20-byte packets when Android refuses the MTU', async () => {
  const fixture = createLinkFixture({ platform: 'android' });
  jest
    .spyOn(fixture.getManager(), 'requestMTUForDevice')
    .mockRejectedValue(new Error('DeviceMTUChangeFailed'));

  await authenticateLink(fixture);

  expect(fixture.events.statuses).toHaveLength(1);
});

test('releases a connection whose cancellation the library missed', async () => {
  const { link, controls, target, getManager } = createLinkFixture({
    platform: 'android',
  });
  jest
    .spyOn(getManager(), 'cancelDeviceConnection')
    .mockRejectedValueOnce(new Error('DeviceNotConnected'));
  setTimeout(link.disconnect, 10);

  await captureError(link.connect(target));

  await expectAllReleased(controls);
});

test('resolves disconnect although the library never does', async () => {
  const { link, getManager } = await createAuthenticatedFixture();
  jest
    .spyOn(getManager(), 'cancelDeviceConnection')
    .mockReturnValue(new Promise(() => {}));

  await expect(advanceUntilSettled(link.disconnect())).resolves.toBeUndefined();
});

test('performs a new handshake on a connection that iOS restored', async () => {
  const fixture = await createAuthenticatedFixture({ platform: 'ios' });
  const { adapter, controls, launchLink } = fixture;
  const originalConnection = adapter.getConnection();
  controls.setStateRestoration(true);
  // Frequent samples under the previous keys overlap the new handshake.
  controls.setSpeed(100);
  controls.plugIn();
  const link = launchLink();
  const events = recordEvents(link);

  await authenticateLink({ ...fixture, link });

  expect(adapter.getConnection()).toBe(originalConnection);
  expect(events.samples).not.toHaveLength(0);
});
