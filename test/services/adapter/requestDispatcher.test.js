import { AdapterError } from '../../../src/domain/AdapterError';
import { decodeMessage } from '../../../src/protocol/messages';
import { createRequestDispatcher } from '../../../src/services/adapter/requestDispatcher';
import {
  advanceUntilSettled,
  captureError,
  createFakeClock,
} from './linkFixture';

const SEND_DURATION_MS = 100;

let dispatcher;
let sentMethods;

beforeEach(() => {
  sentMethods = [];
  dispatcher = createRequestDispatcher({
    clock: createFakeClock(),
    sendMessage(message) {
      sentMethods.push(decodeMessage(message).method);
      return new Promise(resolve => setTimeout(resolve, SEND_DURATION_MS));
    },
  });
});

function sendRequests(methods) {
  return Promise.allSettled(
    methods.map(method => dispatcher.sendRequest(method)),
  );
}

test('sends stopCharging before the requests that are still queued', async () => {
  await advanceUntilSettled(
    sendRequests(['getInfo', 'getStatus', 'setClock', 'stopCharging']),
  );

  expect(sentMethods).toEqual([
    'getInfo',
    'stopCharging',
    'getStatus',
    'setClock',
  ]);
});

test('matches responses to requests by id', async () => {
  const results = sendRequests(['writeFirmware', 'writeFirmware']);
  await jest.advanceTimersByTimeAsync(2 * SEND_DURATION_MS);

  dispatcher.handleResponse({ id: 2, result: { offset: 20 } });
  dispatcher.handleResponse({ id: 1, result: { offset: 10 } });

  expect(await results).toMatchObject([
    { value: { offset: 10 } },
    { value: { offset: 20 } },
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [undefined, 5000],
  [{ timeoutMs: 15_000 }, 15_000],
])(
  'times out a request with options %j after %i ms',
  async (options, expectedMs) => {
    const onError = jest.fn();
    dispatcher.sendRequest('stopCharging', {}, options).catch(onError);

    await jest.advanceTimersByTimeAsync(expectedMs - 1);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'timeout', mayHaveExecuted: true }),
    );
  },
);

test('never sends a request that timed out in the queue', async () => {
  sendRequests(['getInfo']);

  const error = await captureError(
    dispatcher.sendRequest('stopCharging', {}, { timeoutMs: 50 }),
  );
  await jest.advanceTimersByTimeAsync(1000);

  expect(error).toMatchObject({ code: 'timeout', mayHaveExecuted: false });
  expect(sentMethods).toEqual(['getInfo']);
});

test('does not accept an acknowledgment of a stopCharging that is still queued', async () => {
  sendRequests(['getInfo']);
  const request = dispatcher.sendRequest('stopCharging');

  dispatcher.handleResponse({ id: 2, result: {} });

  expect((await captureError(request)).code).toBe('timeout');
});

test.each([{}, { result: null }, { error: 'failed' }])(
  'rejects the response %j with invalidResponse',
  async response => {
    const request = dispatcher.sendRequest('stopCharging');

    dispatcher.handleResponse({ id: 1, ...response });

    await expect(request).rejects.toMatchObject({
      code: 'invalidResponse',
      mayHaveExecuted: true,
    });
  },
);

test('sets mayHaveExecuted only for sent requests when the connection ends', async () => {
  const results = sendRequests(['changePin', 'writeSettings']);

  dispatcher.failAllRequests(new AdapterError('disconnected'));

  expect(await results).toMatchObject([
    { reason: { code: 'disconnected', mayHaveExecuted: true } },
    { reason: { code: 'disconnected', mayHaveExecuted: false } },
  ]);
});
