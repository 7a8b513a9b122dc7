import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import developmentRoot from '../../dev/keys/developmentRoot.json';
import { buildBundle, PROJECT_ROOT, THROWAWAY_ROOT_KEY } from './buildBundle';

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

jest.setTimeout(15 * 60_000);

function listSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function containsText(bundlePath, text) {
  return readFileSync(bundlePath, 'utf8').includes(text);
}

describe.each(['ios', 'android'])('the release bundle for %s', platform => {
  let bundlePath;

  beforeAll(async () => {
    bundlePath = await buildBundle({ platform });
  });

  test('compiles with hermesc', () => {
    const result = spawnSync(
      HERMESC_PATH,
      ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
      { encoding: 'utf8' },
    );

    expect(result).toMatchObject({ status: 0, stderr: '' });
  });

  test('holds nothing from dev/ or test/', () => {
    const sources = listSources(bundlePath);

    expect(sources).toContain('src/createApp.jsx');
    expect(
      sources.filter(source => /^(bench|dev|test)\//.test(source)),
    ).toEqual([]);
  });

  test('holds the configured root key, and not the development one', () => {
    expect(containsText(bundlePath, THROWAWAY_ROOT_KEY)).toBe(true);
    expect(containsText(bundlePath, developmentRoot.publicKey)).toBe(false);
  });
});

test('a release without a root key fails, even with a filled cache', async () => {
  await expect(
    buildBundle({ variables: { VOLTSPAN_ROOT_PUBLIC_KEYS: '' } }),
  ).rejects.toThrow(
    'Cannot build a release: VOLTSPAN_ROOT_PUBLIC_KEYS is not set',
  );
});

test('a release of the development entry fails', async () => {
  await expect(buildBundle({ entryFile: 'dev/index.js' })).rejects.toThrow(
    'Cannot build a release from the entry file',
  );
});

test('a changed root key is not served from the cache', async () => {
  const entryFile = 'src/config/buildConfig.js';
  const changedKey = 'cd'.repeat(32);
  await buildBundle({ entryFile });

  const bundlePath = await buildBundle({
    entryFile,
    variables: { VOLTSPAN_ROOT_PUBLIC_KEYS: changedKey },
  });

  expect(containsText(bundlePath, changedKey)).toBe(true);
  expect(containsText(bundlePath, THROWAWAY_ROOT_KEY)).toBe(false);
});

test('the development entry bundles with the emulator', async () => {
  const bundlePath = await buildBundle({
    entryFile: 'dev/index.js',
    isDev: true,
  });

  expect(listSources(bundlePath)).toContain('dev/emulator/adapterEmulator.js');
});
