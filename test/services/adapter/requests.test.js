import {
  advanceUntilSettled,
  captureError,
  createAuthenticatedFixture,
} from './linkFixture';

test('writes only the changed settings', async () => {
  const { link } = await createAuthenticatedFixture();
  const settings = await advanceUntilSettled(link.readSettings());

  await advanceUntilSettled(link.writeSettings({ powerLimitKw: 75 }));

  expect(await advanceUntilSettled(link.readSettings())).toEqual({
    ...settings,
    powerLimitKw: 75,
  });
});

test('sets the adapter clock', async () => {
  const { link, controls } = await createAuthenticatedFixture();
  controls.unsetClock();

  await advanceUntilSettled(link.setClock(Date.now()));

  expect(controls.getAdapterState().isClockSet).toBe(true);
});

test('keeps the connection after a lost response', async () => {
  const { link, controls } = await createAuthenticatedFixture();
  controls.setFault('loseResponse', 'getStatus');

  const error = await captureError(link.getStatus());

  expect(error.code).toBe('timeout');
  expect((await advanceUntilSettled(link.getStatus())).state).toBe('idle');
});

test('rejects a sent request when the connection drops', async () => {
  const { link, controls } = await createAuthenticatedFixture();
  controls.setFault('ignoreStop');
  setTimeout(controls.dropConnection, 1000);

  const error = await captureError(link.stopCharging(1));

  expect(error).toMatchObject({ code: 'disconnected', mayHaveExecuted: true });
});

test('ends the connection when a write fails, because its nonce is spent', async () => {
  const { link, events, getManager } = await createAuthenticatedFixture();
  jest
    .spyOn(getManager(), 'writeCharacteristicWithoutResponseForDevice')
    .mockRejectedValueOnce(new Error('CharacteristicWriteFailed'));

  const error = await captureError(link.getInfo());

  expect(error.code).toBe('disconnected');
  expect(events.disconnectCount).toBe(1);
});
