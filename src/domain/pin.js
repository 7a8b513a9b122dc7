import { object, ref, string } from 'yup';

export const PIN_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);

function createPinSchema(requiredMessage) {
  return string()
    .required(requiredMessage)
    .matches(PIN_PATTERN, {
      message: `A PIN has exactly ${PIN_LENGTH} digits.`,
      excludeEmptyString: true,
    });
}

export const pinChangeSchema = object({
  oldPin: createPinSchema('Enter your current PIN.'),
  newPin: createPinSchema('Enter a new PIN.').test(
    'differsFromOldPin',
    'Choose a PIN that differs from the current one.',
    (newPin, { parent }) =>
      !PIN_PATTERN.test(newPin) || newPin !== parent.oldPin,
  ),
  // oneOf skips undefined, so an empty field is reported as missing.
  confirmation: string()
    .transform(text => text || undefined)
    .required('Enter the new PIN again.')
    .oneOf([ref('newPin')], 'The new PINs don’t match.'),
});

/** Converts the adapter's remaining `lockoutSeconds` to a time, or to null. */
export function getLockoutEndTime(lockoutSeconds, now) {
  return lockoutSeconds > 0 ? now + lockoutSeconds * 1000 : null;
}

/** Converts the AdapterError of verifyPin or changePin to serializable state. */
export function serializePinFailure({ code, details }, now) {
  return {
    errorCode: code,
    remainingAttempts: details.remainingAttempts ?? null,
    lockedUntil: getLockoutEndTime(details.lockoutSeconds, now),
  };
}
