import { hexToBytes } from '@noble/hashes/utils.js';
import { encodeMessage } from '../../src/protocol/messages';

/** Makes the adapter send arbitrary input to the phone, at each protocol layer. */
export function createFrameControls({ adapter }) {
  function getChannel() {
    const channel = adapter.getConnection()?.channel;
    if (!channel?.getLastEncryptedFrame()) {
      throw new Error('No phone has exchanged a message with the adapter');
    }
    return channel;
  }

  return {
    /** Encrypts any CBOR value. Sample fields are in wire units (tenths). */
    sendMessage: message => getChannel().sendPlaintext(encodeMessage(message)),

    /** Encrypts any bytes. */
    sendPlaintext: hex => getChannel().sendPlaintext(hexToBytes(hex)),

    sendFrame: ({ kind, dataHex }) =>
      getChannel().sendFrame({ kind, data: hexToBytes(dataHex) }),

    sendPacket: hex => getChannel().sendPacket(hexToBytes(hex)),

    replayLastFrame: () =>
      getChannel().sendFrame(getChannel().getLastEncryptedFrame()),
  };
}
