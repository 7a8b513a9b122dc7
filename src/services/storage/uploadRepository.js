import { readRecordBatches } from './readRecordBatches';

const UPLOAD_PREFIX = 'upload/';
const DRAFT_PREFIX = 'reportDraft/';
const DELETED_ACCOUNT_KEY = 'deletedAccountId';

function isUpload({ id, accountId, sessionKey }) {
  return [id, accountId, sessionKey].every(value => typeof value === 'string');
}

/** The upload queue, and the text of reports that are still being written. */
export function createUploadRepository({ recordStore }, clock) {
  return {
    readUploads: () =>
      readRecordBatches({
        recordStore,
        clock,
        prefix: UPLOAD_PREFIX,
        isValid: isUpload,
      }),
    writeUpload: upload =>
      recordStore.writeRecord(UPLOAD_PREFIX + upload.id, upload),
    deleteUpload: id => recordStore.deleteRecord(UPLOAD_PREFIX + id),

    /** The account whose uploads are not all deleted yet, or null. */
    readDeletedAccountId: () => recordStore.readRecord(DELETED_ACCOUNT_KEY),
    writeDeletedAccountId: accountId =>
      recordStore.writeRecord(DELETED_ACCOUNT_KEY, accountId),
    clearDeletedAccountId: () => recordStore.deleteRecord(DELETED_ACCOUNT_KEY),

    readDraft: sessionKey => recordStore.readRecord(DRAFT_PREFIX + sessionKey),
    writeDraft: (sessionKey, draft) =>
      recordStore.writeRecord(DRAFT_PREFIX + sessionKey, draft),
    deleteDraft: sessionKey =>
      recordStore.deleteRecord(DRAFT_PREFIX + sessionKey),
  };
}
