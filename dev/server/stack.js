import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildFirmwareImage } from '../emulator/firmwareImage';
import developmentRoot from '../keys/developmentRoot.json';
import { startTestNetwork } from '../network/testNetwork';
import { startMailbox } from './mailbox';
import {
  findFreePort,
  LOOPBACK_HOST,
  runPython,
  startPython,
  waitForResponse,
} from './processes';
import seedData from './seedData.json';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/voltspan';

export function runDatabaseCommand(command, databaseUrl) {
  return runPython([path.join(__dirname, 'database.py'), command], {
    DATABASE_URL: databaseUrl,
  });
}

async function seedDatabase(environment, networkUrl) {
  const imagePath = path.join(environment.STORAGE_DIRECTORY, 'seedImage.bin');
  await mkdir(environment.STORAGE_DIRECTORY, { recursive: true });
  await writeFile(imagePath, buildFirmwareImage(seedData.firmware));
  await runPython(
    [path.join(__dirname, 'seed.py'), imagePath, networkUrl],
    environment,
  );
}

/**
 * Migrates and seeds the existing database at `databaseUrl`, and starts the
 * server with the services that it calls. An omitted port means any free one.
 * `settings` overrides the server's environment variables.
 */
export async function startStack({
  databaseUrl,
  storageDirectory,
  host = LOOPBACK_HOST,
  ports = {},
  settings = {},
  uvicornArgs = [],
}) {
  const services = [];

  async function stop() {
    for (const service of services.toReversed()) {
      await service.stop();
    }
  }

  try {
    const mailbox = await startMailbox(ports.mailbox);
    services.push(mailbox);
    const network = await startTestNetwork(ports.network);
    services.push(network);

    const serverPort = await findFreePort(ports.server, host);
    const serverUrl = `http://${host}:${serverPort}`;
    const environment = {
      DJANGO_SETTINGS_MODULE: 'config.settings',
      DJANGO_DEBUG: 'true',
      SECRET_KEY: 'development-secret-key',
      NETWORK_SECRET_KEYS: 'development-network-secret-key-000000000000=',
      PUBLIC_URL: serverUrl,
      // 10.0.2.2 is this computer's address inside an Android emulator.
      ALLOWED_HOSTS: `${host},${LOOPBACK_HOST},localhost,10.0.2.2`,
      DATABASE_URL: databaseUrl,
      REDIS_URL: '',
      STORAGE_DIRECTORY: storageDirectory,
      EMAIL_URL: mailbox.smtpUrl,
      DEFAULT_FROM_EMAIL: 'Voltspan <no-reply@voltspan.test>',
      SUPPORT_EMAIL: seedData.supportLogin.email,
      ADAPTER_ROOT_PUBLIC_KEYS: developmentRoot.publicKey,
      ...settings,
    };
    await runPython(['manage.py', 'migrate'], environment);
    await seedDatabase(environment, network.url);

    const server = startPython(
      [
        '-m',
        'uvicorn',
        'config.asgi:application',
        '--lifespan=off',
        '--log-level=warning',
        `--host=${host}`,
        `--port=${serverPort}`,
        ...uvicornArgs,
      ],
      environment,
    );
    services.push(server);
    await waitForResponse(server, `${serverUrl}/health`);

    return {
      serverUrl,
      mailbox,
      network,
      environment,
      exited: server.exited,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
