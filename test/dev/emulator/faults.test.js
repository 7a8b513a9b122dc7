import { createEmulatorFixture } from './emulatorFixture';

let client, controls, sessionNumber;

beforeEach(() => {
  const fixture = createEmulatorFixture();
  controls = fixture.controls;
  sessionNumber = controls.plugIn();
  controls.fastForward(30);
  client = fixture.authenticateClient();
});

function sendStop() {
  return client.sendRequest('stopCharging', { sessionNumber });
}

test.each([
  ['ignoreStop', undefined, 'charging'],
  ['ignoreRequest', undefined, 'charging'],
  ['loseResponse', undefined, 'stopping'],
  ['keepChargingAfterStop', {}, 'charging'],
])(
  '%s gives stopCharging the result %j and the state %s',
  (faultName, expectedResult, expectedState) => {
    controls.setFault(faultName);
    expect(sendStop()?.result).toEqual(expectedResult);
    expect(controls.getAdapterState().state).toBe(expectedState);
  },
);

test('a fault with a count applies that many times', () => {
  controls.setFault('ignoreStop', 2);
  const responses = [sendStop(), sendStop(), sendStop()];
  expect(responses.map(Boolean)).toEqual([false, false, true]);
});

test('a fault with a method name applies once, to that method', () => {
  controls.setFault('loseResponse', 'getInfo');
  const responses = ['getStatus', 'getInfo', 'getInfo'].map(method =>
    client.sendRequest(method),
  );
  expect(responses.map(Boolean)).toEqual([true, false, true]);
});

test('an ignored request is still recorded', () => {
  controls.setFault('ignoreStop');
  sendStop();
  expect(controls.getReceivedRequests('stopCharging')).toMatchObject([
    { params: { sessionNumber } },
  ]);
});

test.each(['stopSamples', 'stopNotifying'])(
  '%s omits samples until it is cleared',
  faultName => {
    controls.setFault(faultName);
    jest.advanceTimersByTime(5000);
    controls.setFault(faultName, false);
    jest.advanceTimersByTime(1000);
    expect(client.receiveEvents('sample').map(({ t }) => t)).toEqual([
      30_000, 36_000,
    ]);
  },
);

test('failLogTransfer drops the connection', () => {
  controls.setFault('failLogTransfer');
  client.queueRequest('readLogEntry', {
    sessionNumber,
    offset: 0,
    length: 2048,
  });
  expect(controls.getAdapterState().isConnected).toBe(false);
});

test('an unknown fault name throws', () => {
  expect(() => controls.setFault('ignoreStart')).toThrow(
    'fault name ignoreStart',
  );
});
