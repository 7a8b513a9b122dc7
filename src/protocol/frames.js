export const FrameKind = {
  HANDSHAKE_REQUEST: 1,
  HANDSHAKE_RESPONSE: 2,
  ENCRYPTED_MESSAGE: 3,
};

export const MAX_FRAME_BYTES = 4096;

const FRAME_KINDS = Object.values(FrameKind);
const FIRST_HEADER_BYTES = 3;
const CONTINUATION_MARKER = 0;

/**
 * @typedef {object} Frame
 * @property {number} kind A value of FrameKind.
 * @property {Uint8Array} data
 */

/**
 * Splits a frame into packets of at most `packetSize` bytes.
 *
 * @param {Frame} frame
 * @param {number} packetSize
 * @returns {Uint8Array[]}
 */
export function splitFrame({ kind, data }, packetSize) {
  if (data.length > MAX_FRAME_BYTES) {
    throw new RangeError(
      `frameLength ${data.length} exceeds MAX_FRAME_BYTES ${MAX_FRAME_BYTES}`,
    );
  }
  const packets = [];
  let header = [kind, data.length >> 8, data.length & 0xff];
  let offset = 0;
  do {
    const body = data.subarray(offset, offset + packetSize - header.length);
    const packet = new Uint8Array(header.length + body.length);
    packet.set(header);
    packet.set(body, header.length);
    packets.push(packet);
    offset += body.length;
    header = [CONTINUATION_MARKER];
  } while (offset < data.length);
  return packets;
}

/**
 * Reassembles frames from packets. `addPacket` returns the frame that the
 * packet completes, or null. It drops malformed input and never throws: the
 * secure channel detects a missing frame when the next one fails to decrypt.
 *
 * @returns {{addPacket: (packet: Uint8Array) => Frame | null}}
 */
export function createFrameAssembler() {
  let partialFrame = null;
  let receivedBytes = 0;

  function appendBody(body) {
    const frame = partialFrame;
    if (!frame || receivedBytes + body.length > frame.data.length) {
      partialFrame = null;
      return null;
    }
    frame.data.set(body, receivedBytes);
    receivedBytes += body.length;
    if (receivedBytes < frame.data.length) {
      return null;
    }
    partialFrame = null;
    return frame;
  }

  function addPacket(packet) {
    if (packet[0] === CONTINUATION_MARKER) {
      return appendBody(packet.subarray(1));
    }
    partialFrame = allocateFrame(packet);
    receivedBytes = 0;
    return appendBody(packet.subarray(FIRST_HEADER_BYTES));
  }

  return { addPacket };
}

/** Returns an empty frame for a first packet, or null for an invalid header. */
function allocateFrame(firstPacket) {
  const kind = firstPacket[0];
  const frameLength = (firstPacket[1] << 8) | firstPacket[2];
  const isValid =
    firstPacket.length >= FIRST_HEADER_BYTES &&
    FRAME_KINDS.includes(kind) &&
    frameLength <= MAX_FRAME_BYTES;
  return isValid ? { kind, data: new Uint8Array(frameLength) } : null;
}
