export const SERIAL_BYTES = 11;

/** Printable ASCII without the space. */
export const SERIAL_PATTERN = /^[!-~]{11}$/;

/** Returns the serial as text, or null when `bytes` is not a serial. */
export function decodeSerialBytes(bytes) {
  const serial = String.fromCharCode(...bytes);
  return SERIAL_PATTERN.test(serial) ? serial : null;
}
