import { readFileSync } from 'node:fs';
import path from 'node:path';
import { hexToBytes } from '@noble/hashes/utils.js';
import { respondToHandshake } from '../../dev/emulator/handshakeResponder';
import {
  createFrameAssembler,
  FrameKind,
  splitFrame,
} from '../../src/protocol/frames';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../src/protocol/gattProfile';
import {
  decodeAdapterMessage,
  encodeMessage,
} from '../../src/protocol/messages';
import { initiateHandshake } from '../../src/protocol/noise';
import { decodeLogEntry } from '../support/decodeLogEntry';
import {
  buildCertificate,
  buildKey,
  ROOT_PUBLIC_KEY,
  STATIC_SECRET_KEY,
} from './exampleAdapter';

const DOCUMENT = readFileSync(
  path.join(__dirname, '../../docs/protocol.md'),
  'utf8',
);
const READINGS = {
  t: 1000,
  soc: 42,
  pkw: 100,
  v: 400,
  a: 250,
  vReq: 426.1,
  aReq: 250.2,
  remMin: 18,
};

/** Returns the bytes of each hexadecimal line below the comment `# label`. */
function readExampleLines(label) {
  const [, text] = DOCUMENT.match(
    new RegExp(`^# ${label}\n((?:[0-9a-f ]+\n)+)`, 'm'),
  );
  return text
    .trim()
    .split('\n')
    .map(line => hexToBytes(line.replaceAll(' ', '')));
}

function readExample(label) {
  return Uint8Array.from(readExampleLines(label).flatMap(line => [...line]));
}

function startHandshake() {
  return initiateHandshake({ ephemeralSecretKey: buildKey(0x44) });
}

function completeHandshake() {
  return startHandshake().readResponse(
    readExample('Handshake response, frame data'),
  );
}

test.each([
  SERVICE_UUID,
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
])('documents the UUID %s', uuid => {
  expect(DOCUMENT).toContain(uuid);
});

test('documents the certificate and its root key', () => {
  expect(readExample('Root public key')).toEqual(ROOT_PUBLIC_KEY);
  expect(readExample('Certificate')).toEqual(buildCertificate());
});

test('documents the packets of the handshake request', () => {
  const frame = {
    kind: FrameKind.HANDSHAKE_REQUEST,
    data: startHandshake().request,
  };

  expect(readExampleLines('Handshake request in 20-byte packets')).toEqual(
    splitFrame(frame, 20),
  );
});

test('documents the handshake response', () => {
  const { response } = respondToHandshake({
    request: startHandshake().request,
    staticSecretKey: STATIC_SECRET_KEY,
    ephemeralSecretKey: buildKey(0x55),
    payload: buildCertificate(),
  });

  expect(readExample('Handshake response, frame data')).toEqual(response);
});

test('documents the first request', () => {
  const message = encodeMessage({
    id: 1,
    method: 'verifyPin',
    params: { pin: '000123' },
  });
  const data = completeHandshake().sendCipher.encrypt(message);

  expect(readExample('Request, CBOR')).toEqual(Uint8Array.from(message));
  expect([readExample('Request, encrypted, in one packet')]).toEqual(
    splitFrame({ kind: FrameKind.ENCRYPTED_MESSAGE, data }, 244),
  );
});

test('documents the first response', () => {
  const { data } = createFrameAssembler().addPacket(
    readExample('Response, encrypted, in one packet'),
  );
  const message = completeHandshake().receiveCipher.decrypt(data);

  expect(message).toEqual(readExample('Response, CBOR'));
  expect(decodeAdapterMessage(message)).toMatchObject({
    id: 1,
    error: { code: 'invalidPin', remainingAttempts: 4 },
  });
});

test('documents a sample event', () => {
  const { sample } = decodeAdapterMessage(readExample('Sample event, CBOR'));

  expect(sample).toEqual({ ...READINGS, state: 'charging' });
});

test('documents a sample log record', () => {
  const { samples } = decodeLogEntry(readExample('Sample log record'));

  expect(samples).toMatchObject([READINGS]);
});
