import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { respondToHandshake } from '../../dev/emulator/handshakeResponder';
import { startAuthorization } from '../../src/protocol/secureChannel';
import {
  buildCertificate,
  buildKey,
  ROOT_PUBLIC_KEY,
  SERIAL,
  STATIC_SECRET_KEY,
} from './exampleAdapter';

const CERTIFICATE = buildCertificate();
const MESSAGE = Uint8Array.of(1, 2, 3);

function exchangeHandshake({ phone, adapter } = {}) {
  const { requestFrame, acceptResponse } = startAuthorization({
    serial: SERIAL,
    rootPublicKeys: [ROOT_PUBLIC_KEY],
    ...phone,
  });
  const responder = respondToHandshake({
    request: requestFrame.data,
    staticSecretKey: STATIC_SECRET_KEY,
    payload: CERTIFICATE,
    ...adapter,
  });
  return {
    responder,
    openChannel: (data = responder.response) => acceptResponse({ data }),
  };
}

describe('acceptResponse', () => {
  test('accepts a certificate from any of rootPublicKeys', () => {
    const rootPublicKeys = [ed25519.getPublicKey(buildKey(1)), ROOT_PUBLIC_KEY];

    const channel = exchangeHandshake({
      phone: { rootPublicKeys },
    }).openChannel();

    expect(channel.publicKey).toBe(
      bytesToHex(x25519.getPublicKey(STATIC_SECRET_KEY)),
    );
  });

  test.each([
    [
      'from an unknown root',
      { payload: buildCertificate({ rootSecretKey: buildKey(1) }) },
      'signature',
    ],
    [
      'copied from another adapter',
      { staticSecretKey: buildKey(1) },
      'x25519PublicKey',
    ],
    [
      'for another serial',
      { payload: buildCertificate({ serial: 'VS26-000002' }) },
      'serial',
    ],
    ['of an unknown version', { payload: CERTIFICATE.with(0, 2) }, 'version'],
    ['that is incomplete', { payload: CERTIFICATE.subarray(0, 76) }, 'length'],
  ])('rejects a certificate %s', (_, adapter, fieldName) => {
    const { openChannel } = exchangeHandshake({ adapter });

    expect(() => openChannel()).toThrow(`certificate ${fieldName}`);
  });

  test('rejects every adapter when rootPublicKeys is empty', () => {
    const { openChannel } = exchangeHandshake({
      phone: { rootPublicKeys: [] },
    });

    expect(() => openChannel()).toThrow('none of rootPublicKeys');
  });

  test('rejects the response to an earlier handshake', () => {
    const earlierResponse = exchangeHandshake().responder.response;
    const { openChannel } = exchangeHandshake();

    expect(() => openChannel(earlierResponse)).toThrow('invalid tag');
  });

  test('rejects a response with any altered bit', () => {
    fc.assert(
      fc.property(fc.nat(235), fc.nat(7), (byteIndex, bitIndex) => {
        const { responder, openChannel } = exchangeHandshake();

        responder.response[byteIndex] ^= 1 << bitIndex;

        expect(() => openChannel()).toThrow();
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test.each([0, 31, 32, 80, 235])(
    'rejects a response cut to %i bytes',
    length => {
      const { responder, openChannel } = exchangeHandshake();

      expect(() =>
        openChannel(responder.response.subarray(0, length)),
      ).toThrow();
    },
  );
});

describe('SecureChannel', () => {
  test('encrypts a message that the adapter decrypts', () => {
    const { responder, openChannel } = exchangeHandshake();

    const { data } = openChannel().encryptMessage(MESSAGE);

    expect(responder.receiveCipher.decrypt(data)).toEqual(MESSAGE);
  });

  test('decrypts a frame only once', () => {
    const { responder, openChannel } = exchangeHandshake();
    const channel = openChannel();
    const frame = { data: responder.sendCipher.encrypt(MESSAGE) };

    expect(channel.decryptFrame(frame)).toEqual(MESSAGE);
    expect(() => channel.decryptFrame(frame)).toThrow('invalid tag');
  });
});
