import { byteLength } from 'base64-js';

/** Problem reports and diagnostics. A row keeps the size of its log, not the log. */
export function createUploadArea({ state }) {
  state.reports ??= [];
  state.diagnostics ??= [];

  function storeUpload(rows, { account, body: { log, ...fields } }) {
    const existingRow = rows.find(
      row => row.accountId === account.id && row.id === fields.id,
    );
    const receivedAt = existingRow?.receivedAt ?? new Date().toISOString();
    if (!existingRow) {
      const logSizeBytes = byteLength(log);
      rows.push({ ...fields, accountId: account.id, logSizeBytes, receivedAt });
    }
    return {
      status: existingRow ? 200 : 201,
      body: { id: fields.id, receivedAt },
    };
  }

  return {
    handlers: {
      sendReport: request => storeUpload(state.reports, request),
      sendDiagnostics: request => storeUpload(state.diagnostics, request),
    },
  };
}
