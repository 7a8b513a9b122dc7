import { hexToBytes } from '@noble/hashes/utils.js';

const HEX_PATTERN = /^([0-9A-F]{2})+$/;
// DIN 70121 packs one digit per nibble. A stands for "*" and F is padding.
const DIN_PATTERN = /^(\d{1,3}A\d{2,6}A[\dA]+)F*$/;
const ASCII_ID_PATTERN = /^[\w*+.:-]+$/;
// DIN 70121's dummy id is 00 and ISO 15118-2's is ZZ00000.
const PLACEHOLDER_PATTERN = /^(ZZ)?0*$/;

/**
 * Converts the EVSEID that the adapter reports to the text printed on the
 * charger. Returns null when the id is missing or a placeholder.
 */
export function decodeChargerId(chargerId) {
  const reportedId = (chargerId ?? '').trim().toUpperCase();
  const decodedId = HEX_PATTERN.test(reportedId)
    ? decodeHexId(reportedId)
    : reportedId;
  return PLACEHOLDER_PATTERN.test(decodedId) ? null : decodedId;
}

export function formatChargerId(chargerId) {
  return decodeChargerId(chargerId) ?? 'Not provided';
}

function decodeHexId(hexId) {
  const dinMatch = DIN_PATTERN.exec(hexId);
  if (dinMatch) {
    return dinMatch[1].replace(/A/g, '*');
  }
  const asciiId = String.fromCharCode(...hexToBytes(hexId));
  return ASCII_ID_PATTERN.test(asciiId) ? asciiId.toUpperCase() : hexId;
}
