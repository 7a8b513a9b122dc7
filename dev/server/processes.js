import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 90_000;

/** Returns `{child, exited, stop}`; `exited` resolves to the exit code. */
function startProcess(command, args, { cwd, environment, stdio }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
  });
  const killChild = () => child.kill();
  process.on('exit', killChild);
  const exited = once(child, 'exit').then(([exitCode]) => {
    process.off('exit', killChild);
    return exitCode;
  });

  async function stop() {
    killChild();
    await exited;
  }

  return { child, exited, stop };
}

/** Starts an executable of node_modules/.bin in the repository root. */
export function startNodeTool(name, args, environment) {
  const toolPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
  return startProcess(toolPath, args, { cwd: ROOT_DIRECTORY, environment });
}

/** Starts the server's Python in server/, whose packages it can import. */
export function startPython(args, environment, stdio) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return startProcess(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    environment: { PYTHONPATH: SERVER_DIRECTORY, ...environment },
    stdio,
  });
}

/** Resolves to the standard output, or rejects with the standard error. */
export async function runPython(args, environment) {
  const { child, exited } = startPython(args, environment, 'pipe');
  child.stdin.end();
  const [output, errorOutput, exitCode] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    exited,
  ]);
  if (exitCode !== 0) {
    throw new Error(errorOutput.trim());
  }
  return output;
}

/** Runs Python `source` with every model imported; resolves to its output. */
export function runInDjangoShell(source, environment) {
  return runPython(
    ['manage.py', 'shell', '--verbosity=0', '--command', source],
    environment,
  );
}

/** Returns `port` if it is free, or any free port for `port` 0. */
export async function findFreePort(port = 0, host = LOOPBACK_HOST) {
  const server = createServer().listen(Number(port), host);
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

/** Polls until `getResult` resolves to a truthy value, and returns it. */
export async function waitUntil(getResult, description) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No ${description} within ${WAIT_TIMEOUT_MS} ms`);
}

/** Waits until the started process answers `url`; rejects if it exits first. */
export function waitForResponse({ child }, url) {
  return waitUntil(() => {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The process for ${url} exited before it responded`);
    }
    return fetch(url).then(
      response => response.ok,
      () => false,
    );
  }, `response from ${url}`);
}
