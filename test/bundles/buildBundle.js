import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../..');

// It is constant so that Metro's cache serves repeated runs.
export const THROWAWAY_ROOT_KEY = 'ab'.repeat(32);

const RELEASE_VARIABLES = {
  VOLTSPAN_API_URL: 'https://api.example.com',
  VOLTSPAN_ROOT_PUBLIC_KEYS: THROWAWAY_ROOT_KEY,
  VOLTSPAN_GOOGLE_MAPS_API_KEY: '',
};

/** Runs the command that Gradle and Xcode run. Resolves the bundle's path. */
export async function buildBundle({
  platform = 'ios',
  entryFile = 'index.js',
  isDev = false,
  variables,
}) {
  const fileName = `${entryFile.replaceAll('/', '_')}.${platform}.bundle`;
  const bundlePath = path.join(PROJECT_ROOT, 'build/bundles', fileName);
  await promisify(execFile)(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--dev=${isDev}`,
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...RELEASE_VARIABLES, ...variables },
    },
  );
  return bundlePath;
}
