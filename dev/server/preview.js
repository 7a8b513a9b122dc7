import {
  findFreePort,
  LOOPBACK_HOST,
  startNodeTool,
  waitForResponse,
} from './processes';

/** Starts the browser preview with its proxy to `stack`. */
export async function startPreview({ stack, port }) {
  const freePort = await findFreePort(port);
  const url = `http://${LOOPBACK_HOST}:${freePort}`;
  const preview = startNodeTool(
    'vite',
    [
      '--config=dev/vite.config.mjs',
      '--logLevel=warn',
      `--port=${freePort}`,
      '--strictPort',
    ],
    {
      PREVIEW_SERVER_URL: stack.serverUrl,
      PREVIEW_MAILBOX_URL: stack.mailbox.url,
      PREVIEW_NETWORK_URL: stack.network.url,
    },
  );
  await waitForResponse(preview, url);
  return { ...preview, url };
}
