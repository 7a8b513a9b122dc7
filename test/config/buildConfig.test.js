import { getBuildConfig } from '../../src/config/buildConfig';

afterEach(() => jest.restoreAllMocks());

test('decodes each root key', () => {
  jest.replaceProperty(process, 'env', {
    VOLTSPAN_ROOT_PUBLIC_KEYS: `${'ab'.repeat(32)}, ${'CD'.repeat(32)}`,
  });

  expect(getBuildConfig('ios').rootPublicKeys).toEqual([
    new Uint8Array(32).fill(0xab),
    new Uint8Array(32).fill(0xcd),
  ]);
});

test('trusts no root key by default', () => {
  jest.replaceProperty(process, 'env', {});

  expect(getBuildConfig('ios').rootPublicKeys).toEqual([]);
});

test('removes a trailing slash from the server address', () => {
  jest.replaceProperty(process, 'env', {
    VOLTSPAN_API_URL: 'https://api.example.com/',
  });

  expect(getBuildConfig('ios').apiUrl).toBe('https://api.example.com');
});

test.each([
  ['ios', '', true],
  ['android', '', false],
  ['android', 'maps-key', true],
])(
  'on %s with Maps key "%s", isMapAvailable is %s',
  (platform, key, expected) => {
    jest.replaceProperty(process, 'env', { VOLTSPAN_GOOGLE_MAPS_API_KEY: key });

    expect(getBuildConfig(platform).isMapAvailable).toBe(expected);
  },
);
