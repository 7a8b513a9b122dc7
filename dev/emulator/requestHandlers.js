import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { AdapterError } from '../../src/domain/AdapterError';
import { findCommandErrorCode } from '../../src/services/simulation/sessionCommands';

/** One function per protocol method. Each returns its result or throws an AdapterError. */
export function createRequestHandlers(adapter) {
  const { access, clock, faults, firmware, log, sessions, settings } = adapter;

  function assertCommandAccepted(method, sessionNumber) {
    const status = sessions.getStatus();
    const errorCode = findCommandErrorCode({ method, sessionNumber, status });
    if (errorCode) {
      throw new AdapterError(errorCode);
    }
  }

  function assertNoActiveSession() {
    if (sessions.isActive()) {
      throw new AdapterError('invalidState');
    }
  }

  function applyTransferFault(faultName, { endOffset, sizeBytes }) {
    if (endOffset > sizeBytes / 2 && faults.consumeFault(faultName)) {
      adapter.getConnection().close();
      throw new AdapterError('internalError');
    }
  }

  return {
    getPinStatus: access.getPinStatus,

    verifyPin({ pin }, caller) {
      access.checkPin(pin);
      caller.token = access.issueToken();
      return { token: hexToBytes(caller.token) };
    },

    verifyToken({ token }, caller) {
      access.checkToken(bytesToHex(token));
      caller.token = bytesToHex(token);
    },

    revokeToken: (_, caller) => access.revokeToken(caller.token),

    changePin({ oldPin, newPin }, caller) {
      access.checkPin(oldPin);
      access.setPin(newPin, { keptToken: caller.token });
    },

    getInfo: adapter.getInfo,

    setClock({ unixTimeMs }) {
      clock.setTime(unixTimeMs);
      sessions.fillInStartedAt();
    },

    getStatus: sessions.getStatus,

    startCharging({ sessionNumber }) {
      assertCommandAccepted('startCharging', sessionNumber);
      sessions.getMachine().confirmStart();
    },

    stopCharging({ sessionNumber }) {
      assertCommandAccepted('stopCharging', sessionNumber);
      if (
        sessions.isActive() &&
        !faults.consumeFault('keepChargingAfterStop')
      ) {
        sessions.getMachine().beginShutdown({ endReason: 'user' });
      }
    },

    readSettings: settings.readSettings,

    writeSettings(changes) {
      if (faults.consumeFault('rejectSettingsWrite')) {
        throw new AdapterError('internalError');
      }
      if (!faults.consumeFault('ignoreSettingsWrite')) {
        settings.writeSettings(changes);
      }
    },

    listLogEntries: ({ afterSessionNumber }) =>
      log.listEntryPage(afterSessionNumber),

    readLogEntry({ sessionNumber, offset, length }) {
      const bytes = log.readEntry(sessionNumber);
      const endOffset = offset + length;
      applyTransferFault('failLogTransfer', {
        endOffset,
        sizeBytes: bytes.length,
      });
      return { data: bytes.subarray(offset, endOffset) };
    },

    beginFirmware(params) {
      assertNoActiveSession();
      return firmware.beginTransfer(params);
    },

    writeFirmware({ offset, data }) {
      assertNoActiveSession();
      applyTransferFault('failTransfer', {
        endOffset: offset + data.length,
        sizeBytes: firmware.getProgress().sizeBytes,
      });
      return firmware.writeChunk({ offset, data });
    },

    installFirmware() {
      assertNoActiveSession();
      firmware.installStagedImage();
      adapter.power.scheduleReboot();
    },

    confirmFirmware: firmware.confirmImage,

    signLinkChallenge({ nonce }) {
      const { certificate, signLinkChallenge } = adapter.getIdentity();
      return { certificate, signature: signLinkChallenge(nonce) };
    },
  };
}
