import { createHash, randomUUID } from 'node:crypto';
import networkData from './networkData.json';
import {
  buildRedirectUrl,
  isCorrectLogin,
  REDIRECT_URI,
  renderReturnPage,
  renderSignInPage,
} from './signInPage';

const { clientId, clientSecret } = networkData;
const CLIENT_AUTHORIZATION = `Basic ${btoa(`${clientId}:${clientSecret}`)}`;

function buildHtmlResponse(body) {
  return { headers: { 'Content-Type': 'text/html; charset=utf-8' }, body };
}

function buildOAuthError(status, error) {
  return { status, body: { error } };
}

function isValidAuthorizationRequest(query) {
  return (
    query.get('response_type') === 'code' &&
    query.get('client_id') === clientId &&
    query.get('redirect_uri') === REDIRECT_URI &&
    query.get('code_challenge_method') === 'S256'
  );
}

/** An authorization server with PKCE and single-use refresh tokens. */
export function createOAuthRoutes({ accessTokenIssueTimes }) {
  const challengesByCode = new Map();
  const refreshTokens = new Set();

  function handleAuthorization({ method, url: { searchParams }, bodyText }) {
    if (!isValidAuthorizationRequest(searchParams)) {
      return buildOAuthError(400, 'invalid_request');
    }
    const form = new URLSearchParams(bodyText);
    const state = searchParams.get('state');
    if (form.get('decision') === 'deny') {
      return buildHtmlResponse(renderReturnPage(buildRedirectUrl({ state })));
    }
    if (!isCorrectLogin(form)) {
      const isLoginWrong = method === 'POST';
      return buildHtmlResponse(renderSignInPage({ isLoginWrong }));
    }
    const code = randomUUID();
    challengesByCode.set(code, searchParams.get('code_challenge'));
    return buildHtmlResponse(
      renderReturnPage(buildRedirectUrl({ state, code })),
    );
  }

  function consumeCode(form) {
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    return (
      form.get('redirect_uri') === REDIRECT_URI &&
      challengesByCode.get(form.get('code')) === challenge &&
      challengesByCode.delete(form.get('code'))
    );
  }

  function issueTokens({ headers, bodyText, behavior }) {
    if (behavior.isTokenEndpointDown) {
      return buildOAuthError(503, 'temporarily_unavailable');
    }
    if (headers.authorization !== CLIENT_AUTHORIZATION) {
      return buildOAuthError(401, 'invalid_client');
    }
    const form = new URLSearchParams(bodyText);
    const isGranted =
      form.get('grant_type') === 'refresh_token'
        ? refreshTokens.delete(form.get('refresh_token')) &&
          !behavior.isRefreshRejected
        : consumeCode(form);
    if (!isGranted) {
      return buildOAuthError(400, 'invalid_grant');
    }
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    accessTokenIssueTimes.set(tokens.access_token, Date.now());
    refreshTokens.add(tokens.refresh_token);
    return { body: { ...tokens, token_type: 'Bearer' } };
  }

  return {
    'GET /oauth/authorize': handleAuthorization,
    'POST /oauth/authorize': handleAuthorization,
    'POST /oauth/token': issueTokens,
  };
}
