/** The faults that can be injected into an adapter, and what each one does. */
export const ADAPTER_FAULTS = {
  ignoreStop: 'stopCharging is neither executed nor answered',
  keepChargingAfterStop: 'stopCharging is acknowledged but not executed',
  ignoreRequest: 'A request is neither executed nor answered',
  rejectRequest: 'A request fails with internalError',
  loseResponse: 'A request is executed but not answered',
  losePacket: 'A notification is lost, so the next frame fails to decrypt',
  stopSamples: 'Samples are logged but not sent',
  stopNotifying: 'Nothing is sent, although the connection stays open',
  rejectSettingsWrite: 'writeSettings fails with internalError',
  ignoreSettingsWrite: 'writeSettings is acknowledged but not executed',
  failLogTransfer: 'The connection drops in the second half of a log entry',
  failTransfer: 'The connection drops in the second half of a firmware image',
  corruptFirmware: 'installFirmware fails with checksumMismatch',
  revertFirmware: 'An installed image fails to boot, so the previous one runs',
  counterfeitCertificate: 'The certificate is signed by an unknown root',
};
