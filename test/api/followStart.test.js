import { createAutoChargeApi } from '../../src/api/autoChargeApi';

function followWithStubSocket() {
  const socket = { close: jest.fn() };
  const WebSocket = jest.fn(() => socket);
  const controller = new AbortController();
  const baseUrl = 'https://api.voltspan.test';
  const api = createAutoChargeApi({ WebSocket, baseUrl, token: 't1' });
  api.followStart({ startId: 's1', signal: controller.signal });
  return { controller, socket, WebSocket };
}

test('sends the token as a subprotocol, not in the URL', () => {
  const { WebSocket } = followWithStubSocket();

  expect(WebSocket).toHaveBeenCalledWith(
    'wss://api.voltspan.test/autocharge/starts/s1',
    ['bearer', 't1'],
  );
});

test('closes a socket again if it opens after the abort', () => {
  const { controller, socket } = followWithStubSocket();
  controller.abort();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(2);
});
