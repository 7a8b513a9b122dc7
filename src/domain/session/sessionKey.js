/** A session's identity: session numbers are unique only within one adapter. */
export function buildSessionKey({ serial, sessionNumber }) {
  return `${serial}/${sessionNumber}`;
}
