import { ignoreError } from '../../utils/promises';
import { selectDiagnosticsJoinedAt } from '../selectors/diagnosticsSelectors';
import { selectAllUploads } from '../selectors/uploadSelectors';
import { setDiagnosticsOptIn } from './diagnosticsThunks';
import { deleteUpload } from './uploadThunks';

/**
 * Deletes the uploads of a deleted account. It leaves the diagnostics program
 * first, because sessions without an upload would be queued for the next account.
 */
export function deleteAccountUploads(accountId) {
  return async (dispatch, getState, { uploadRepository }) => {
    await uploadRepository.writeDeletedAccountId(accountId).catch(ignoreError);
    const hasLeftProgram =
      selectDiagnosticsJoinedAt(getState()) === null ||
      (await dispatch(setDiagnosticsOptIn(false)));
    const uploads = selectAllUploads(getState())
      .filter(upload => upload.accountId === accountId)
      .filter(upload => upload.kind === 'report' || hasLeftProgram);
    try {
      await Promise.all(uploads.map(({ id }) => dispatch(deleteUpload(id))));
      if (hasLeftProgram) {
        await uploadRepository.clearDeletedAccountId();
      }
    } catch {
      // resumeUploadDeletion repeats it at the next launch.
    }
  };
}

/** Completes a `deleteAccountUploads` that an earlier process left unfinished. */
export function resumeUploadDeletion() {
  return async (dispatch, getState, { uploadRepository }) => {
    const accountId = await uploadRepository
      .readDeletedAccountId()
      .catch(() => null);
    if (accountId) {
      await dispatch(deleteAccountUploads(accountId));
    }
  };
}
