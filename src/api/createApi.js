import { createAccountApi } from './accountApi';
import { createAutoChargeApi } from './autoChargeApi';
import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The server's routes. Each function rejects with an ApiError. */
export function createApi({ axios, WebSocket, baseUrl, fileStore }) {
  const publicClient = createHttpClient({ axios, baseUrl });

  return {
    /** @type {(body: Schemas['CodeRequest']) => Promise<Schemas['IssuedCode']>} */
    requestSignInCode: body => publicClient.post('/auth/code', body),

    /** @type {(body: Schemas['VerificationRequest']) => Promise<Schemas['SignIn']>} */
    verifySignInCode: body => publicClient.post('/auth/verify', body),

    /** Returns the routes that need an account. See `callAsAccount`. */
    bindToken(token) {
      const headers = { Authorization: `Bearer ${token}` };
      const client = createHttpClient({ axios, baseUrl, headers });
      return {
        ...createAccountApi({ client, baseUrl, headers, fileStore }),
        ...createAutoChargeApi({ client, baseUrl, token, WebSocket }),
      };
    },
  };
}
