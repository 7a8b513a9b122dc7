import { boolean, object, string } from 'yup';
import { formatCount } from '../../utils/formatText';

export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 2000;

// Excludes unpaired surrogates, and control characters except tab and line feed.
// The server rejects some of those, and trims others that JavaScript does not.
const TEXT_CHARACTER_PATTERN =
  /[\t\n -~\u00a0-\ud7ff\ue000-\uffff]|[\ud800-\udbff][\udc00-\udfff]/g;

function normalizeDescription(text) {
  return (text.match(TEXT_CHARACTER_PATTERN) ?? []).join('').trim();
}

/** The length that the server checks: code points, after trimming. */
export function countDescriptionLength(text) {
  return Array.from(normalizeDescription(text)).length;
}

export function describeExcessLength(length) {
  const excessCount = length - MAX_DESCRIPTION_LENGTH;
  return `Too long. Remove ${formatCount(excessCount, 'character')}.`;
}

export const reportSchema = object({
  description: string()
    .transform(normalizeDescription)
    .test(
      'minLength',
      `Write at least ${MIN_DESCRIPTION_LENGTH} characters.`,
      text => countDescriptionLength(text) >= MIN_DESCRIPTION_LENGTH,
    )
    .test(
      'maxLength',
      ({ value }) => describeExcessLength(countDescriptionLength(value)),
      text => countDescriptionLength(text) <= MAX_DESCRIPTION_LENGTH,
    ),
  contactBack: boolean().required(),
});
