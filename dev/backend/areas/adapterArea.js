import { ed25519 } from '@noble/curves/ed25519.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import {
  decodeCertificate,
  isSignedByRoot,
} from '../../../src/protocol/certificate';
import { LINK_CHALLENGE_PREFIX } from '../../emulator/adapterIdentity';
import { buildErrorResponse } from '../responses';

function serializeLink({ id, serial, linkedAt }) {
  return { id, serial, linkedAt };
}

/** Adapter links, with the same proof as the server requires. */
export function createAdapterArea({ state, saveState, config }) {
  /** `[{id, accountId, serial, linkedAt}]`, newest first. */
  state.adapterLinks ??= [];
  /** Maps an unused nonce to the id of the account that requested it. */
  state.linkChallenges ??= {};

  function addAdapterLink({ accountId, serial }) {
    const linkedAt = new Date().toISOString();
    const link = { id: createUuid(), accountId, serial, linkedAt };
    state.adapterLinks = [
      link,
      ...state.adapterLinks.filter(other => other.serial !== serial),
    ];
    saveState();
    return serializeLink(link);
  }

  function listAccountLinks(account) {
    return state.adapterLinks.filter(link => link.accountId === account.id);
  }

  const handlers = {
    listLinkedAdapters: ({ account }) => ({
      status: 200,
      body: listAccountLinks(account).map(serializeLink),
    }),

    createLinkChallenge({ account }) {
      const nonce = fromByteArray(randomBytes(32));
      state.linkChallenges[nonce] = account.id;
      return { status: 201, body: { nonce } };
    },

    linkAdapter({ account, body: { nonce, certificate, signature } }) {
      const certificateBytes = toByteArray(certificate);
      if (!isSignedByRoot(certificateBytes, config.rootPublicKeys)) {
        return buildErrorResponse(400, 'invalidCertificate');
      }
      const { serial, ed25519PublicKey } = decodeCertificate(certificateBytes);
      const message = concatBytes(LINK_CHALLENGE_PREFIX, toByteArray(nonce));
      if (!ed25519.verify(toByteArray(signature), message, ed25519PublicKey)) {
        return buildErrorResponse(400, 'invalidSignature');
      }
      if (state.linkChallenges[nonce] !== account.id) {
        return buildErrorResponse(400, 'challengeExpired');
      }
      delete state.linkChallenges[nonce];
      const link = addAdapterLink({ accountId: account.id, serial });
      return { status: 200, body: link };
    },

    unlinkAdapter({ account, params }) {
      if (!listAccountLinks(account).some(({ id }) => id === params.id)) {
        return buildErrorResponse(404, 'notFound');
      }
      state.adapterLinks = state.adapterLinks.filter(
        ({ id }) => id !== params.id,
      );
      return { status: 204 };
    },
  };

  return { handlers, controls: { addAdapterLink } };
}
