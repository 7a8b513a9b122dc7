import { yieldToEventLoop } from '../../utils/timers';

export const RECORD_BATCH_SIZE = 50;

/**
 * Reads every record whose key starts with `prefix`. It yields to the event
 * loop before each batch, so that parsing never delays a frame, and skips the
 * records that are unreadable or fail `isValid`. `unreadableKeys` omit `prefix`.
 *
 * @returns {Promise<{records: object[], unreadableKeys: string[]}>}
 */
export async function readRecordBatches({
  recordStore,
  clock,
  prefix,
  isValid,
}) {
  const keys = await recordStore.listKeys(prefix);
  const records = [];
  const unreadableKeys = [];
  for (let index = 0; index < keys.length; index += RECORD_BATCH_SIZE) {
    await yieldToEventLoop(clock);
    const batchKeys = keys.slice(index, index + RECORD_BATCH_SIZE);
    const results = await Promise.allSettled(
      batchKeys.map(recordStore.readRecord),
    );
    for (const [batchIndex, { value }] of results.entries()) {
      if (value && isValid(value)) {
        // Redux would otherwise walk and freeze all records in one action.
        records.push(Object.freeze(value));
      } else {
        unreadableKeys.push(batchKeys[batchIndex].slice(prefix.length));
      }
    }
  }
  return { records, unreadableKeys };
}
