import { ed25519 } from '@noble/curves/ed25519.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { TEST_PIN } from '../../../dev/emulator/adapterEmulator';
import {
  advanceUntilSettled,
  authenticateLink,
  captureError,
  createAuthenticatedFixture,
  createLinkFixture,
} from './linkFixture';

describe('authorization challenge', () => {
  test('resolves with the public key when pairing', async () => {
    const { link, target } = createLinkFixture();
    const { deviceId, serial, publicKey } = target;

    const result = await advanceUntilSettled(
      link.connect({ deviceId, serial }),
    );

    expect(result).toEqual({ publicKey });
  });

  test.each([
    ['another serial', { serial: 'VS26-999999' }],
    ['another key than the stored one', { publicKey: 'ab'.repeat(32) }],
  ])('rejects a genuine adapter with %s', async (_, overrides) => {
    const { link, target } = createLinkFixture();

    const error = await captureError(link.connect({ ...target, ...overrides }));

    expect(error.code).toBe('unsupportedAdapter');
  });

  test('writes only the handshake to a counterfeit, whenever secrets are submitted', async () => {
    const { link, controls, target, token, getManager } = createLinkFixture();
    const writePacket = jest.spyOn(
      getManager(),
      'writeCharacteristicWithoutResponseForDevice',
    );
    controls.setFault('counterfeitCertificate');
    setInterval(
      () =>
        Promise.allSettled([link.verifyPin(TEST_PIN), link.verifyToken(token)]),
      5,
    );

    const error = await captureError(link.connect(target));
    await jest.advanceTimersByTimeAsync(100);

    expect(error.code).toBe('unsupportedAdapter');
    expect(writePacket).toHaveBeenCalledTimes(1);
    expect(controls.getAdapterState().isConnected).toBe(false);
  });
});

describe('PIN and token', () => {
  test('returns a token from verifyPin that authenticates the next connection', async () => {
    const { link, controls, target } = createLinkFixture();
    await advanceUntilSettled(link.connect(target));

    const token = await advanceUntilSettled(link.verifyPin(TEST_PIN));
    await authenticateLink({ link, target, token });

    expect(token).toMatch(/^[0-9a-f]{64}$/);
    expect(controls.getAdapterState().isAuthenticated).toBe(true);
  });

  test.each([
    [0, { code: 'invalidPin', details: { remainingAttempts: 4 } }],
    [4, { code: 'pinLocked', details: { lockoutSeconds: 300 } }],
  ])(
    'rejects a wrong PIN after %i failures with %j',
    async (failureCount, expectedError) => {
      const { link, controls, target } = createLinkFixture();
      controls.setPinFailureCount(failureCount);
      await advanceUntilSettled(link.connect(target));

      expect(await captureError(link.verifyPin('000000'))).toMatchObject(
        expectedError,
      );
    },
  );

  test('keeps the leading zeros of a new PIN', async () => {
    const { link, controls } = await createAuthenticatedFixture();

    await advanceUntilSettled(
      link.changePin({ oldPin: TEST_PIN, newPin: '000123' }),
    );

    expect(controls.getAdapterState().pin).toBe('000123');
  });

  test('rejects a revoked token with invalidToken', async () => {
    const { link, target, token } = await createAuthenticatedFixture();
    await advanceUntilSettled(link.revokeToken());
    await advanceUntilSettled(link.connect(target));

    const error = await captureError(link.verifyToken(token));

    expect(error.code).toBe('invalidToken');
  });
});

test('returns a link proof that the certified Ed25519 key verifies', async () => {
  const { link } = await createAuthenticatedFixture();
  const nonce = new Uint8Array(32).fill(9);

  const { certificate, signature } = await advanceUntilSettled(
    link.signLinkChallenge(nonce),
  );

  const signedBytes = concatBytes(utf8ToBytes('voltspan-link'), nonce);
  const certifiedKey = certificate.subarray(44, 76);
  expect(ed25519.verify(signature, signedBytes, certifiedKey)).toBe(true);
});
