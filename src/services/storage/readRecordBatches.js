import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

export const RECORD_BATCH_SIZE = 50;

/**
 * Reads every record whose key starts with `prefix`. It yields to the event
 * loop before each batch, so that parsing never delays a frame, and skips the
 * records that are unreadable or fail `isValid`.
 *
 * @returns {Promise<{records: object[], unreadableCount: number}>}
 */
export async function readRecordBatches({
  recordStore,
  clock,
  prefix,
  isValid,
}) {
  const keys = await recordStore.listKeys(prefix);
  const records = [];
  for (let index = 0; index < keys.length; index += RECORD_BATCH_SIZE) {
    await yieldToEventLoop(clock);
    const results = await Promise.allSettled(
      keys.slice(index, index + RECORD_BATCH_SIZE).map(recordStore.readRecord),
    );
    for (const { value } of results) {
      if (value && isValid(value)) {
        // Redux would otherwise walk and freeze all records in one action.
        records.push(Object.freeze(value));
      }
    }
  }
  return { records, unreadableCount: keys.length - records.length };
}
