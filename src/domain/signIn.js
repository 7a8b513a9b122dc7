import { object, string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_INTERVAL_MS = 30_000;
export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';

const MAX_EMAIL_LENGTH = 254;
// Adds to yup's rule what the server requires: no empty label, and a domain suffix.
const EMAIL_PATTERN = /^[^.@]+(\.[^.@]+)*@([^.@]+\.)+[^.@]{2,}$/;

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email.')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    .matches(EMAIL_PATTERN, {
      message: INVALID_EMAIL_MESSAGE,
      excludeEmptyString: true,
    }),
});
