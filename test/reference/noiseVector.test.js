import { readFileSync } from 'node:fs';
import path from 'node:path';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { respondToHandshake } from '../../dev/emulator/handshakeResponder';
import { initiateHandshake } from '../../src/protocol/noise';

// Conformance vectors of the Cacophony project (haskell-cryptography/cacophony).
const { vectors } = JSON.parse(
  readFileSync(
    path.join(
      process.env.REFERENCE_DATA_DIRECTORY,
      'noise/handshake_vectors.json',
    ),
    'utf8',
  ),
);
const vector = vectors.find(
  entry => entry.protocol_name === 'Noise_NX_25519_ChaChaPoly_SHA256',
);
const [request, response, ...transportMessages] = vector.messages;

function startInitiator() {
  return initiateHandshake({
    prologue: hexToBytes(vector.init_prologue),
    ephemeralSecretKey: hexToBytes(vector.init_ephemeral),
    requestPayload: hexToBytes(request.payload),
  });
}

test('writes the handshake request of the NX vector', () => {
  expect(bytesToHex(startInitiator().request)).toBe(request.ciphertext);
});

test('reads the handshake response of the NX vector', () => {
  const { payload } = startInitiator().readResponse(
    hexToBytes(response.ciphertext),
  );

  expect(bytesToHex(payload)).toBe(response.payload);
});

test('reproduces the alternating transport messages of the NX vector', () => {
  const { sendCipher, receiveCipher } = startInitiator().readResponse(
    hexToBytes(response.ciphertext),
  );

  const messages = transportMessages.map(({ payload, ciphertext }, index) =>
    index % 2 === 0
      ? {
          payload,
          ciphertext: bytesToHex(sendCipher.encrypt(hexToBytes(payload))),
        }
      : {
          payload: bytesToHex(receiveCipher.decrypt(hexToBytes(ciphertext))),
          ciphertext,
        },
  );

  expect(messages).toHaveLength(4);
  expect(messages).toEqual(transportMessages);
});

test('writes the handshake response of the NX vector in the emulator', () => {
  const responder = respondToHandshake({
    request: hexToBytes(request.ciphertext),
    prologue: hexToBytes(vector.resp_prologue),
    staticSecretKey: hexToBytes(vector.resp_static),
    ephemeralSecretKey: hexToBytes(vector.resp_ephemeral),
    payload: hexToBytes(response.payload),
  });

  expect(bytesToHex(responder.response)).toBe(response.ciphertext);
});
