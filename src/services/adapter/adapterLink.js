/**
 * @typedef {'idle'|'handshake'|'precharge'|'charging'|'stopping'|'ended'|'fault'} SessionState
 *
 * @typedef {object} Sample
 * @property {number} t Milliseconds since the session started.
 * @property {?number} soc Percent.
 * @property {number} pkw Kilowatts.
 * @property {number} v Volts.
 * @property {number} a Amperes; may be slightly negative.
 * @property {?number} vReq Volts that the car requests.
 * @property {?number} aReq Amperes that the car requests.
 * @property {?number} remMin The car's estimate, 0 to 600 minutes.
 * @property {SessionState} state
 *
 * @typedef {object} Status
 * @property {SessionState} state
 * @property {null|'start'|'payment'|'cableCheck'} pendingStep
 * @property {?object} session See "status" in docs/protocol.md.
 *
 * @typedef {object} Settings
 * @property {'auto'|'manual'} chargingMode
 * @property {boolean} voltageMatching
 * @property {number} powerLimitKw
 * @property {Record<string, boolean>} features
 *
 * @typedef {{deviceId: string, name: string, serial: string, rssi: number}} ScannedAdapter
 * @typedef {{sessionNumber: number, sizeBytes: number, isComplete: boolean}} LogListing
 * @typedef {() => void} Unsubscribe
 */

/**
 * The app's only interface to an adapter. Every failure is a rejection with an
 * AdapterError. Keys, tokens and hashes are hexadecimal text. The link never
 * retries or reconnects by itself.
 *
 * @typedef {object} AdapterLink
 *
 * @property {(listener: (state: 'on'|'off'|'unauthorized'|'unsupported'|'unknown') => void) => Unsubscribe} onBluetoothState
 *   Also reports the current state.
 * @property {(callbacks: {onAdapter: (adapter: ScannedAdapter) => void, onError: (error: Error) => void}) => Unsubscribe} scan
 *   Reports every advertisement. An error or a new scan ends the scan.
 * @property {(target: {deviceId: string, serial: string, publicKey?: string, isPending?: boolean}) => Promise<{publicKey: string}>} connect
 *   Ends any earlier connection or attempt, connects and runs the authorization
 *   challenge. With `publicKey`, only that key is accepted. With `isPending`, it
 *   waits for the adapter without a timeout.
 * @property {() => Promise<void>} disconnect Also cancels `connect`. Never rejects.
 * @property {(listener: () => void) => Unsubscribe} onDisconnect
 *   Called once for each connection that `connect` resolved, whoever ended it.
 * @property {(listener: (status: Status) => void) => Unsubscribe} onStatus
 *   Called after authentication and on every change.
 * @property {(listener: (sample: Sample) => void) => Unsubscribe} onSample
 *   Never called before the connection's first status.
 *
 * @property {() => Promise<{remainingAttempts: number, lockoutSeconds: number}>} getPinStatus
 * @property {(pin: string) => Promise<string>} verifyPin Resolves with a token.
 * @property {(token: string) => Promise<void>} verifyToken
 * @property {() => Promise<void>} revokeToken
 * @property {(pins: {oldPin: string, newPin: string}) => Promise<void>} changePin
 *
 * @property {() => Promise<{serial: string, name: string, firmwareVersion: string, isFirmwareConfirmed: boolean, maxPowerKw: number, pinRevision: number}>} getInfo
 * @property {(unixTimeMs: number) => Promise<void>} setClock
 * @property {() => Promise<Status>} getStatus
 * @property {() => Promise<Settings>} readSettings
 * @property {(changes: Partial<Settings>) => Promise<void>} writeSettings
 * @property {(sessionNumber: number) => Promise<void>} startCharging
 * @property {(sessionNumber: number, options?: {timeoutMs?: number}) => Promise<void>} stopCharging
 *   Resolves on the acknowledgment. Only a status says that charging has ended.
 *
 * @property {(afterSessionNumber: number) => Promise<LogListing[]>} listLogEntries
 * @property {(options: {sessionNumber: number, offset?: number, sizeBytes: number, onData?: (chunk: Uint8Array) => void, signal?: AbortSignal}) => Promise<Uint8Array>} readLogEntry
 *   Resolves with the bytes from `offset` to `sizeBytes`; `onData` receives them in order.
 * @property {(options: {image: Uint8Array, sha256: string, onProgress?: (sentBytes: number) => void, signal?: AbortSignal}) => Promise<void>} sendFirmware
 *   Resumes an interrupted transfer of the same image.
 * @property {() => Promise<void>} installFirmware The adapter then reboots.
 * @property {() => Promise<void>} confirmFirmware
 * @property {(nonce: Uint8Array) => Promise<{certificate: Uint8Array, signature: Uint8Array}>} signLinkChallenge
 */

export {};
