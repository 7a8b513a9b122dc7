import { AdapterError } from '../../domain/AdapterError';
import { describeApiError } from '../../utils/describeApiError';

const NOT_GENUINE_MESSAGE =
  'We couldn’t verify that this is a genuine Voltspan adapter. Contact support.';

const PROOF_ERRORS = {
  challengeExpired: 'That took too long. Try again.',
  invalidCertificate: NOT_GENUINE_MESSAGE,
  invalidSignature: NOT_GENUINE_MESSAGE,
};

export function describeLinkError(error) {
  if (error instanceof AdapterError) {
    return 'The adapter didn’t answer. Plug it in, keep your phone nearby and try again.';
  }
  return PROOF_ERRORS[error.code] ?? describeApiError(error);
}
