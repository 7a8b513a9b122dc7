import { ApiError } from '../../domain/ApiError';
import { serializeSession } from '../../domain/uploads/sessionSnapshot';
import { getFailureChanges, NEWLY_QUEUED } from '../../domain/uploads/upload';
import { ignoreError } from '../../utils/promises';
import { selectSendableUploads } from '../selectors/uploadSelectors';
import { selectSessionByKey } from '../slices/historySlice';
import { selectIsOnline } from '../slices/phoneSlice';
import {
  selectUploadById,
  sendingIdChanged,
  uploadChanged,
  uploadRemoved,
  uploadsLoaded,
  uploadsLoadFailed,
} from '../slices/uploadsSlice';
import { callAsAccount } from './accountRequestThunks';

export function loadUploads() {
  return async (dispatch, getState, { uploadRepository }) => {
    try {
      const { records } = await uploadRepository.readUploads();
      dispatch(uploadsLoaded(records));
    } catch {
      dispatch(uploadsLoadFailed());
    }
  };
}

/** Rejects, with nothing queued, when the record cannot be written. */
export function enqueueUpload(fields) {
  return async (dispatch, getState, { clock, uploadRepository }) => {
    const upload = { ...fields, ...NEWLY_QUEUED, createdAt: clock.now() };
    await uploadRepository.writeUpload(upload);
    dispatch(uploadChanged(upload));
  };
}

/** Does nothing for a deleted upload. */
export function updateUpload(id, changes) {
  return async (dispatch, getState, { uploadRepository }) => {
    const previous = selectUploadById(getState(), id);
    if (previous) {
      const upload = { ...previous, ...changes };
      dispatch(uploadChanged(upload));
      // An outdated record only repeats an idempotent request after a restart.
      await uploadRepository.writeUpload(upload).catch(ignoreError);
    }
  };
}

/** Rejects, and keeps the upload, when its record cannot be deleted. */
export function deleteUpload(id) {
  return async (dispatch, getState, { uploadRepository }) => {
    const upload = selectUploadById(getState(), id);
    // Removed first, so that a response in flight cannot write it back.
    dispatch(uploadRemoved(id));
    try {
      await uploadRepository.deleteUpload(id);
    } catch (error) {
      dispatch(uploadChanged(upload));
      throw error;
    }
  };
}

/** Sends one request for `upload` and records the outcome. */
export function sendUpload(upload) {
  return async (dispatch, getState, { sessionRepository }) => {
    const { id, accountId, sessionKey, sessionSnapshot } = upload;
    dispatch(sendingIdChanged(id));
    const session =
      selectSessionByKey(getState(), sessionKey) ?? sessionSnapshot;
    const log = await readLogOrEmpty(sessionRepository, session.logBlobRef);
    const body = { id, session: serializeSession(session), log };

    function sendRequest(accountApi) {
      // The driver may have withdrawn it while the log and the token were read.
      const isSendable = selectSendableUploads(getState()).some(
        candidate => candidate.id === id,
      );
      return isSendable ? postUpload(accountApi, upload, body) : null;
    }

    try {
      if (await dispatch(callAsAccount(sendRequest, { accountId }))) {
        const changes = { status: 'sent', hasLog: log !== '', lastError: null };
        await dispatch(updateUpload(id, changes));
      }
    } catch (error) {
      await dispatch(recordFailure(upload, error));
    }
    dispatch(sendingIdChanged(null));
  };
}

/** A summary and a description are worth sending without their log. */
async function readLogOrEmpty(sessionRepository, logBlobRef) {
  return logBlobRef
    ? sessionRepository.readLogAsBase64(logBlobRef).catch(() => '')
    : '';
}

/** Resolves true once the server has accepted the upload. */
async function postUpload(
  accountApi,
  { kind, description, contactBack },
  body,
) {
  const receipt = await (kind === 'report'
    ? accountApi.sendReport({ ...body, description, contactBack })
    : accountApi.sendDiagnostics(body));
  // A proxy's success response does not mean that the server has it.
  if (receipt?.id !== body.id) {
    throw new ApiError('server');
  }
  return true;
}

function recordFailure(upload, error) {
  return async (dispatch, getState, { clock }) => {
    // The upload stays as it is until its account signs in again.
    if (error.kind === 'unauthorized') {
      return;
    }
    const isConnectionLost =
      error.kind === 'timeout' && !selectIsOnline(getState());
    const cause = isConnectionLost ? new ApiError('offline') : error;
    const changes = getFailureChanges(upload, cause, clock.now());
    await dispatch(updateUpload(upload.id, changes));
  };
}
