import { v4 as createUuid } from 'uuid';
import { buildErrorResponse } from '../responses';

const CODE_LIFETIME_SECONDS = 600;
const MAX_CODE_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_WINDOW = 5;
const RATE_WINDOW_MS = 3_600_000;

function generateCode() {
  return String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
}

/** Sign-in, sign-out, account deletion and the mailbox. */
export function createAccountArea({ state, saveState }) {
  state.accounts ??= [];
  /** Maps a token to the id of its account. */
  state.tokens ??= {};
  /** Maps an email to `{code, expiresAt, attemptCount}`. */
  state.codes ??= {};
  /** Newest first. */
  state.mail ??= [];

  function issueToken(email) {
    let account = state.accounts.find(candidate => candidate.email === email);
    if (!account) {
      account = { id: createUuid(), email };
      state.accounts.push(account);
    }
    const token = createUuid();
    state.tokens[token] = account.id;
    saveState();
    return { token, account };
  }

  function requestSignInCode({ body: { email } }) {
    const now = Date.now();
    const oldestCountedMail = state.mail.filter(({ to }) => to === email)[
      MAX_CODES_PER_WINDOW - 1
    ];
    const waitMs = oldestCountedMail
      ? oldestCountedMail.receivedAt + RATE_WINDOW_MS - now
      : 0;
    if (waitMs > 0) {
      return buildErrorResponse(429, 'throttled', Math.ceil(waitMs / 1000));
    }
    const code = generateCode();
    const expiresAt = now + CODE_LIFETIME_SECONDS * 1000;
    state.codes[email] = { code, expiresAt, attemptCount: 0 };
    state.mail.unshift({
      id: createUuid(),
      to: email,
      subject: 'Your Voltspan sign-in code',
      code,
      receivedAt: now,
    });
    return { status: 202, body: { expiresInSeconds: CODE_LIFETIME_SECONDS } };
  }

  function verifySignInCode({ body: { email, code } }) {
    const issuedCode = state.codes[email];
    if (
      !issuedCode ||
      issuedCode.expiresAt <= Date.now() ||
      issuedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT
    ) {
      return buildErrorResponse(400, 'codeExpired');
    }
    if (issuedCode.code !== code) {
      issuedCode.attemptCount += 1;
      return buildErrorResponse(400, 'invalidCode');
    }
    delete state.codes[email];
    return { status: 200, body: issueToken(email) };
  }

  function signOut({ token }) {
    delete state.tokens[token];
    return { status: 204 };
  }

  /** Cascades to the rows of every array in `state` that have an `accountId`. */
  function deleteAccount({ account }) {
    state.accounts = state.accounts.filter(({ id }) => id !== account.id);
    for (const [tableName, rows] of Object.entries(state)) {
      if (Array.isArray(rows)) {
        state[tableName] = rows.filter(row => row.accountId !== account.id);
      }
    }
    return { status: 204 };
  }

  return {
    handlers: { requestSignInCode, verifySignInCode, signOut, deleteAccount },

    controls: {
      /** What a phone holds after signing in, without the code exchange. */
      issueSignIn: issueToken,

      /** `[{id, to, subject, code, receivedAt}]`, newest first. */
      listMail: () => state.mail,

      /** Every signed-in phone gets a 401 on its next request. */
      expireTokens() {
        state.tokens = {};
        saveState();
      },

      expireSignInCodes() {
        state.codes = {};
        saveState();
      },
    },
  };
}
