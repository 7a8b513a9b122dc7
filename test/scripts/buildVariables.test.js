import developmentRoot from '../../dev/keys/developmentRoot.json';
import { validateReleaseVariables } from '../../scripts/buildVariables';

const ROOT_KEY = 'ab'.repeat(32);

function validateVariables({
  keys = ROOT_KEY,
  url = 'https://api.example.com',
}) {
  validateReleaseVariables({
    VOLTSPAN_ROOT_PUBLIC_KEYS: keys,
    VOLTSPAN_API_URL: url,
  });
}

test('accepts several root keys, with spaces and in either case', () => {
  expect(() =>
    validateVariables({ keys: `${ROOT_KEY}, ${'CD'.repeat(32)}` }),
  ).not.toThrow();
});

test.each([
  ['no root key', { keys: '' }, 'VOLTSPAN_ROOT_PUBLIC_KEYS is not set'],
  ['a list of empty keys', { keys: ',' }, 'not 64 hexadecimal digits'],
  ['a truncated key', { keys: 'abcd' }, '"abcd" is not 64 hexadecimal digits'],
  [
    'the development root',
    { keys: developmentRoot.publicKey },
    'development root key',
  ],
  [
    'the development root in upper case after another key',
    { keys: `${ROOT_KEY}, ${developmentRoot.publicKey.toUpperCase()}` },
    'development root key',
  ],
  ['no server address', { url: '' }, 'VOLTSPAN_API_URL'],
  [
    'an unencrypted server address',
    { url: 'http://api.example.com' },
    'is not an https:// URL',
  ],
])('rejects %s', (description, variables, expectedMessage) => {
  expect(() => validateVariables(variables)).toThrow(expectedMessage);
});
