import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { AdapterError } from '../../src/domain/AdapterError';

const MAX_PIN_FAILURES = 5;
const LOCKOUT_SECONDS = 300;

/** The PIN, its lockout and the issued tokens, kept in `state.access`. */
export function createAccessControl({ state, onChange }) {
  const { access } = state;
  // Counted down by a timer, not read from a clock: it measures uptime.
  let lockoutSeconds = 0;
  let timeoutId;

  function updateAccess(changes) {
    Object.assign(access, changes);
    onChange();
  }

  function countDownLockout(seconds) {
    clearTimeout(timeoutId);
    lockoutSeconds = Math.max(0, seconds);
    if (lockoutSeconds > 0) {
      timeoutId = setTimeout(() => countDownLockout(lockoutSeconds - 1), 1000);
    } else {
      updateAccess({ failureCount: 0 });
    }
  }

  function restartLockout() {
    if (access.failureCount >= MAX_PIN_FAILURES) {
      countDownLockout(LOCKOUT_SECONDS);
    }
  }

  function assertNotLocked() {
    if (lockoutSeconds > 0) {
      throw new AdapterError('pinLocked', { details: { lockoutSeconds } });
    }
  }

  function getPinStatus() {
    const remainingAttempts = MAX_PIN_FAILURES - access.failureCount;
    return { remainingAttempts, lockoutSeconds };
  }

  restartLockout();
  return {
    getPinStatus,
    restartLockout,
    suspendLockout: () => clearTimeout(timeoutId),

    checkPin(pin) {
      assertNotLocked();
      // Counted before the comparison, so that cutting power gains no attempt.
      updateAccess({ failureCount: access.failureCount + 1 });
      if (pin !== access.pin) {
        restartLockout();
        assertNotLocked();
        const { remainingAttempts } = getPinStatus();
        throw new AdapterError('invalidPin', {
          details: { remainingAttempts },
        });
      }
      updateAccess({ failureCount: 0 });
    },

    setFailureCount(failureCount) {
      countDownLockout(0);
      updateAccess({ failureCount });
      restartLockout();
    },

    advanceUptime(seconds) {
      if (lockoutSeconds > 0) {
        countDownLockout(lockoutSeconds - seconds);
      }
    },

    setPin(pin, { keptToken } = {}) {
      updateAccess({
        pin,
        pinRevision: access.pinRevision + 1,
        tokens: access.tokens.filter(token => token === keptToken),
      });
    },

    /** Returns the new token as hexadecimal text. */
    issueToken() {
      const token = bytesToHex(randomBytes(32));
      updateAccess({ tokens: [...access.tokens, token] });
      return token;
    },

    checkToken(token) {
      if (!access.tokens.includes(token)) {
        throw new AdapterError('invalidToken');
      }
    },

    revokeToken(revokedToken) {
      updateAccess({
        tokens: access.tokens.filter(token => token !== revokedToken),
      });
    },
  };
}
