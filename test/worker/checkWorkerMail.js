// Delivers one sign-in mail through a Celery worker on the Redis at REDIS_URL.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { startPython, waitUntil } from '../../dev/server/processes';
import { runWithTemporaryStack } from '../../dev/server/temporaryStack';

const EMAIL = 'driver@example.com';
const WORKER_COMMAND =
  '-m celery --app config --quiet worker --concurrency 1 --without-mingle --without-gossip';

const settings = {
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  CELERY_QUEUE: `voltspan-check-${randomUUID()}`,
};

async function checkWorkerMail({ serverUrl, mailbox, environment }) {
  const client = axios.create({ baseURL: serverUrl, proxy: false });
  await client.post('/auth/code', { email: EMAIL });
  assert.deepEqual(mailbox.listMessages(), [], 'Mail left without a worker');

  const worker = startPython(WORKER_COMMAND.split(' '), {
    ...environment,
    DJANGO_DEBUG: 'false',
  });
  try {
    const { code } = await waitUntil(() => mailbox.listMessages()[0], 'mail');
    const { data } = await client.post('/auth/verify', { email: EMAIL, code });
    assert.equal(data.account.email, EMAIL);
  } finally {
    await worker.stop();
  }
}

runWithTemporaryStack({ settings }, checkWorkerMail).then(
  () => console.log('The worker delivered a valid sign-in code.'),
  error => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
