import { capitalizeText } from './formatText';

// An acronym, a word or a number.
const WORD_PATTERN = /[A-Z][A-Z\d]+(?![a-z])|[A-Z]?[a-z]+|[A-Z]|\d+/g;

/** Derives a label from a feature key or a fault code: `useCANFilter` gives "Use CAN filter". */
export function formatIdentifier(identifier) {
  const label = (identifier.match(WORD_PATTERN) ?? [identifier])
    .map(word => (/[a-z]/.test(word) ? word.toLowerCase() : word))
    .join(' ');
  return capitalizeText(label);
}
