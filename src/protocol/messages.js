import { decode, encode } from 'cborg';
import { decodeMap, decodeUint32, discardInvalid } from './fieldDecoders';
import { decodeSample } from './sample';
import { decodeState, decodeStatus } from './status';

const IGNORED_MESSAGE = { type: 'ignored' };

const decodeSampleEvent = discardInvalid(data =>
  decodeSample(data, decodeState(data.state, 'state')),
);

/** Encodes a request, response or event. Undefined properties are omitted. */
export function encodeMessage(message) {
  return encode(message, { ignoreUndefinedProperties: true });
}

/** Decodes one CBOR map without validating its fields. */
export function decodeMessage(bytes) {
  return decodeMap(decode(bytes), 'message');
}

/**
 * Decodes a message from the adapter. Unknown events and invalid samples are
 * ignored. Throws for an invalid status and for bytes that could have been
 * one, because the previous status is then outdated. The fields of a response
 * depend on its request: see decodeResult and decodeError.
 *
 * @returns {{type: 'response', id: number, result: unknown, error: unknown}
 *   | {type: 'status', status: object}
 *   | {type: 'sample', sample: object}
 *   | {type: 'ignored'}}
 */
export function decodeAdapterMessage(bytes) {
  const { event, data, id, result, error } = decodeMessage(bytes);
  switch (event) {
    case undefined:
      return { type: 'response', id: decodeUint32(id, 'id'), result, error };
    case 'status':
      return { type: 'status', status: decodeStatus(data) };
    case 'sample': {
      const sample = decodeSampleEvent(data);
      return sample ? { type: 'sample', sample } : IGNORED_MESSAGE;
    }
    default:
      return IGNORED_MESSAGE;
  }
}
