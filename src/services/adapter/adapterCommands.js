import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { sendFirmware } from './firmwareTransfer';
import { listLogEntries, readLogEntry } from './logTransfer';

// The adapter hashes the image and verifies its signature before it responds.
const INSTALL_FIRMWARE_TIMEOUT_MS = 30_000;

/**
 * The AdapterLink methods that need a connection. `getConnection` throws
 * notConnected when there is none, which every method turns into a rejection.
 */
export function createAdapterCommands(getConnection) {
  async function sendRequest(method, params, options) {
    return getConnection().sendRequest(method, params, options);
  }

  async function verifyPin(pin) {
    const { token } = await sendRequest('verifyPin', { pin });
    return bytesToHex(token);
  }

  async function getStatus() {
    const connection = getConnection();
    try {
      return await connection.sendRequest('getStatus');
    } catch (error) {
      // As with an invalid status event, the previous status is outdated.
      if (error.code === 'invalidResponse') {
        connection.close();
      }
      throw error;
    }
  }

  return {
    getPinStatus: () => sendRequest('getPinStatus'),
    verifyPin,
    verifyToken: async token =>
      sendRequest('verifyToken', { token: hexToBytes(token) }),
    revokeToken: () => sendRequest('revokeToken'),
    changePin: ({ oldPin, newPin }) =>
      sendRequest('changePin', { oldPin, newPin }),
    getInfo: () => sendRequest('getInfo'),
    setClock: unixTimeMs => sendRequest('setClock', { unixTimeMs }),
    getStatus,
    readSettings: () => sendRequest('readSettings'),
    writeSettings: changes => sendRequest('writeSettings', changes),
    startCharging: sessionNumber =>
      sendRequest('startCharging', { sessionNumber }),
    stopCharging: (sessionNumber, options) =>
      sendRequest('stopCharging', { sessionNumber }, options),
    listLogEntries: async afterSessionNumber =>
      listLogEntries(getConnection(), afterSessionNumber),
    readLogEntry: async options => readLogEntry(getConnection(), options),
    sendFirmware: async options => sendFirmware(getConnection(), options),
    installFirmware: () =>
      sendRequest(
        'installFirmware',
        {},
        { timeoutMs: INSTALL_FIRMWARE_TIMEOUT_MS },
      ),
    confirmFirmware: () => sendRequest('confirmFirmware'),
    signLinkChallenge: nonce => sendRequest('signLinkChallenge', { nonce }),
  };
}
