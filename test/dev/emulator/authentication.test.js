import { ed25519 } from '@noble/curves/ed25519.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { TEST_PIN } from '../../../dev/emulator/adapterEmulator';
import { FrameKind } from '../../../src/protocol/frames';
import { NOW_MS, createEmulatorFixture } from './emulatorFixture';

const WRONG_PIN = '000000';

let controls, connectClient, authenticateClient;

beforeEach(() => {
  ({ controls, connectClient, authenticateClient } = createEmulatorFixture());
});

function verifyPin(pin) {
  return connectClient().sendRequest('verifyPin', { pin });
}

function verifyToken(token) {
  return connectClient().sendRequest('verifyToken', {
    token: hexToBytes(token),
  });
}

describe('before authentication', () => {
  test('refuses every other method', () => {
    const { error } = connectClient().sendRequest('getInfo');
    expect(error).toEqual({ code: 'notAuthenticated' });
  });

  test('sends no event', () => {
    const client = connectClient();
    controls.plugIn();
    expect(client.receiveMessages()).toEqual([]);
  });

  test('disconnects the phone after 60 s', () => {
    connectClient();
    jest.advanceTimersByTime(59_999);
    expect(controls.getAdapterState().isConnected).toBe(true);
    jest.advanceTimersByTime(1);
    expect(controls.getAdapterState().isConnected).toBe(false);
  });
});

describe('PIN lockout', () => {
  test('counts attempts across connections and locks at the fifth', () => {
    const errors = Array.from({ length: 5 }, () => verifyPin(WRONG_PIN).error);
    expect(errors).toEqual([
      { code: 'invalidPin', remainingAttempts: 4 },
      { code: 'invalidPin', remainingAttempts: 3 },
      { code: 'invalidPin', remainingAttempts: 2 },
      { code: 'invalidPin', remainingAttempts: 1 },
      { code: 'pinLocked', lockoutSeconds: 300 },
    ]);
  });

  test('resets the count on success', () => {
    controls.setPinFailureCount(4);
    verifyPin(TEST_PIN);
    expect(verifyPin(WRONG_PIN).error.remainingAttempts).toBe(4);
  });

  test('refuses the correct PIN for 5 minutes', () => {
    controls.setPinFailureCount(5);
    jest.advanceTimersByTime(299_000);
    expect(verifyPin(TEST_PIN).error.lockoutSeconds).toBe(1);
    jest.advanceTimersByTime(1000);
    expect(verifyPin(TEST_PIN).result.token).toHaveLength(32);
  });

  test('does not expire when the wall clock changes', () => {
    controls.setPinFailureCount(5);
    jest.setSystemTime(NOW_MS + 3_600_000);
    expect(verifyPin(TEST_PIN).error.lockoutSeconds).toBe(300);
  });

  test('restarts on reboot', () => {
    controls.setPinFailureCount(5);
    controls.fastForward(200);
    controls.cutPower();
    controls.restorePower();
    expect(verifyPin(TEST_PIN).error.lockoutSeconds).toBe(300);
  });

  test('does not expire while the adapter has no power', () => {
    controls.setPinFailureCount(5);
    controls.cutPower();
    jest.advanceTimersByTime(600_000);
    controls.restorePower();
    expect(verifyPin(TEST_PIN).error.lockoutSeconds).toBe(300);
  });

  test('keeps accepting tokens', () => {
    const { token } = controls.issuePairing();
    controls.setPinFailureCount(5);
    expect(verifyToken(token).result).toEqual({});
  });
});

describe('after authentication', () => {
  test("changePin revokes every token but the caller's", () => {
    const otherToken = controls.issuePairing().token;
    const { token } = controls.issuePairing();
    authenticateClient(token).sendRequest('changePin', {
      oldPin: TEST_PIN,
      newPin: '000123',
    });
    expect(controls.getAdapterState().info.pinRevision).toBe(1);
    expect(verifyToken(otherToken).error.code).toBe('invalidToken');
    expect(verifyToken(token).result).toEqual({});
  });

  test("revokeToken invalidates the caller's token", () => {
    const { token } = controls.issuePairing();
    authenticateClient(token).sendRequest('revokeToken');
    expect(verifyToken(token).error.code).toBe('invalidToken');
  });

  test('sends the status, then the latest sample', () => {
    controls.plugIn();
    controls.fastForward(60);
    expect(authenticateClient().receiveMessages()).toMatchObject([
      { result: {} },
      { event: 'status', data: { state: 'charging' } },
      { event: 'sample', data: { t: 60_000, a: 2500 } },
    ]);
  });

  test('a new handshake clears the authentication', () => {
    const client = authenticateClient();
    client.performHandshake();
    expect(client.sendRequest('getInfo').error.code).toBe('notAuthenticated');
  });

  test('a frame that fails to decrypt ends the connection', () => {
    authenticateClient().sendFrame(
      FrameKind.ENCRYPTED_MESSAGE,
      new Uint8Array(40),
    );
    expect(controls.getAdapterState().isConnected).toBe(false);
  });

  test.each([
    ['toString', {}, 'unknownMethod'],
    ['changePin', { oldPin: TEST_PIN, newPin: '12345' }, 'invalidParams'],
    [
      'readLogEntry',
      { sessionNumber: 1, offset: 0, length: 2049 },
      'invalidParams',
    ],
  ])('answers %s %j with %s', (method, params, expectedCode) => {
    const { error } = authenticateClient().sendRequest(method, params);
    expect(error.code).toBe(expectedCode);
  });

  test("signs a link challenge with the certificate's Ed25519 key", () => {
    const nonce = new Uint8Array(32).fill(7);
    const { result } = authenticateClient().sendRequest('signLinkChallenge', {
      nonce,
    });
    const message = concatBytes(utf8ToBytes('voltspan-link'), nonce);
    const publicKey = result.certificate.subarray(44, 76);
    expect(ed25519.verify(result.signature, message, publicKey)).toBe(true);
  });

  test('holds no timer while idle', () => {
    authenticateClient();
    expect(jest.getTimerCount()).toBe(0);
  });
});
