// `npm run dev`: starts the server, the mailbox, the test network, the preview
// and Metro.
import path from 'node:path';
import { startPreview } from './preview';
import {
  findFreePort,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  startNodeTool,
  waitForResponse,
} from './processes';
import seedData from './seedData.json';
import { DATABASE_URL, runDatabaseCommand, startStack } from './stack';

const {
  DEV_HOST = LOOPBACK_HOST,
  SERVER_PORT = 8000,
  PREVIEW_PORT = 5173,
  METRO_PORT = 8081,
  MAILBOX_PORT = 8025,
  NETWORK_PORT = 8030,
} = process.env;

const services = [];
let isStopping = false;

async function stopAndExit(error) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (error) {
    console.error(`\n${error.message}`);
  }
  if (error?.code === 'EADDRINUSE') {
    console.error('Free that port, or set another: see docs/server.md.');
  }
  await Promise.all(services.map(service => service.stop()));
  process.exit(error ? 1 : 0);
}

async function startMetro() {
  const port = await findFreePort(METRO_PORT, DEV_HOST);
  const url = `http://${DEV_HOST}:${port}`;
  const metro = startNodeTool('react-native', [
    'start',
    '--no-interactive',
    `--host=${DEV_HOST}`,
    `--port=${port}`,
  ]);
  await waitForResponse(metro, `${url}/status`);
  return { ...metro, url };
}

function printAddresses({ stack, preview, metro }) {
  const { adminLogin, supportLogin } = seedData;
  console.log(`
  Preview   ${preview.url}
  Server    ${stack.serverUrl}
  Admin     ${stack.serverUrl}/admin/
              ${supportLogin.email}, password "${supportLogin.password}" (read-only)
              ${adminLogin.email}, password "${adminLogin.password}"
  Mailbox   ${stack.mailbox.url}/messages
  Network   ${stack.network.url} (a test network for Auto Charge)
  Metro     ${metro.url}

  Press Ctrl-C to stop.
`);
}

async function runServices() {
  await runDatabaseCommand('create', DATABASE_URL);
  const stack = await startStack({
    databaseUrl: DATABASE_URL,
    storageDirectory: path.join(ROOT_DIRECTORY, 'server/storage'),
    host: DEV_HOST,
    ports: {
      server: SERVER_PORT,
      mailbox: MAILBOX_PORT,
      network: NETWORK_PORT,
    },
    uvicornArgs: ['--reload'],
  });
  services.push(stack);
  const preview = await startPreview({
    stack,
    port: PREVIEW_PORT,
  });
  services.push(preview);
  const metro = await startMetro();
  services.push(metro);
  printAddresses({ stack, preview, metro });

  const exitCode = await Promise.race(services.map(({ exited }) => exited));
  throw new Error(`A service exited with code ${exitCode}; stopping the rest.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit());
}
runServices().catch(stopAndExit);
