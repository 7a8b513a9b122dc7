import { v4 as createUuid } from 'uuid';
import { buildSessionKey } from '../../domain/session/sessionKey';
import { buildSessionSnapshot } from '../../domain/uploads/sessionSnapshot';
import { NEWLY_QUEUED } from '../../domain/uploads/upload';
import { ignoreError } from '../../utils/promises';
import { selectAccountId } from '../slices/accountSlice';
import { enqueueUpload, updateUpload } from './uploadThunks';

/**
 * Resolves `{sessionSnapshot, draft}` for the report form. Never rejects.
 *
 * @param session A StoredSession or a live summary.
 */
export function prepareReport(session) {
  return async (
    dispatch,
    getState,
    { sessionRepository, uploadRepository },
  ) => {
    const sessionKey = buildSessionKey(session);
    const location =
      session.location ??
      (await sessionRepository.readLocation(sessionKey).catch(() => null));
    return {
      sessionSnapshot: buildSessionSnapshot(session, location),
      draft: await uploadRepository.readDraft(sessionKey).catch(() => null),
    };
  };
}

/**
 * Queues a report for the signed-in account and resolves its id, or null when
 * it cannot be stored.
 */
export function submitReport({ sessionSnapshot, description, contactBack }) {
  return async (dispatch, getState) => {
    const report = {
      id: createUuid(),
      kind: 'report',
      accountId: selectAccountId(getState()),
      sessionKey: sessionSnapshot.key,
      sessionSnapshot,
      description,
      contactBack,
    };
    try {
      await dispatch(enqueueUpload(report));
    } catch {
      return null;
    }
    await dispatch(deleteDraft(report.sessionKey));
    return report.id;
  };
}

/** Keeps the id, so a request that did arrive earlier is not stored twice. */
export function retryReport(id) {
  return updateUpload(id, NEWLY_QUEUED);
}

/** Best effort: the open form still holds the text. */
export function storeDraft(sessionKey, draft) {
  return (dispatch, getState, { uploadRepository }) =>
    uploadRepository.writeDraft(sessionKey, draft).catch(ignoreError);
}

/** Best effort: a draft that remains only fills the form again. */
export function deleteDraft(sessionKey) {
  return (dispatch, getState, { uploadRepository }) =>
    uploadRepository.deleteDraft(sessionKey).catch(ignoreError);
}
