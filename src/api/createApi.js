import { createAccountApi } from './accountApi';
import { createAutoChargeApi } from './autoChargeApi';
import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The server's routes. Each function rejects with an ApiError. */
export function createApi({ axios, WebSocket, baseUrl, fileStore }) {
  const client = createHttpClient({ axios, baseUrl });

  return {
    /** @type {(body: Schemas['CodeRequest']) => Promise<Schemas['IssuedCode']>} */
    requestSignInCode: body => client.post('/auth/code', body),

    /** @type {(body: Schemas['VerificationRequest']) => Promise<Schemas['SignIn']>} */
    verifySignInCode: body => client.post('/auth/verify', body),

    /** Returns the routes that need an account. See `callAsAccount`. */
    bindToken: token => ({
      ...createAccountApi({ axios, baseUrl, fileStore, token }),
      ...createAutoChargeApi({ axios, WebSocket, baseUrl, token }),
    }),
  };
}
