/** Gives a screen reader the equivalent of a dimmed reading. */
export function describeReading(text, isStale) {
  return isStale ? `Not live. ${text}` : text;
}
