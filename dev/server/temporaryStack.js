import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DATABASE_URL, runDatabaseCommand, startStack } from './stack';

/**
 * Calls `callback` with a stack that has its own database, storage directory
 * and ports, then removes them. `options` go to `startStack`.
 */
export async function runWithTemporaryStack(options, callback) {
  const url = new URL(DATABASE_URL);
  url.pathname = `voltspan_temporary_${randomBytes(4).toString('hex')}`;
  const databaseUrl = url.href;
  await runDatabaseCommand('create', databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'voltspan-'));

  let stack;
  try {
    stack = await startStack({ ...options, databaseUrl, storageDirectory });
    return await callback(stack);
  } finally {
    await stack?.stop();
    await runDatabaseCommand('drop', databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }
}
