import {
  findFreePort,
  LOOPBACK_HOST,
  startNodeTool,
  waitForResponse,
} from './processes';

/**
 * Starts the browser preview with its proxy to `stack`. `viteCommand` is `dev`,
 * or `preview` to serve an existing build.
 */
export async function startPreview({ stack, viteCommand, port }) {
  const freePort = await findFreePort(port);
  const url = `http://${LOOPBACK_HOST}:${freePort}`;
  const preview = startNodeTool(
    'vite',
    [
      viteCommand, '--config=dev/vite.config.mjs', '--logLevel=warn',
      `--port=${freePort}`, '--strictPort',
    ],
    {
      PREVIEW_SERVER_URL: stack.serverUrl,
      PREVIEW_MAILBOX_URL: stack.mailbox.url,
    },
  );
  await waitForResponse(preview, url);
  return { ...preview, url };
}
