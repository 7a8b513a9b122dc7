import fc from 'fast-check';
import { parseLinkRedirect } from '../../src/domain/linkRedirect';

const REDIRECT_URI = 'com.voltspan.app://autocharge/test-network';

test('decodes any code', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1, unit: 'grapheme' }), code => {
      const url = `${REDIRECT_URI}?code=${encodeURIComponent(code)}&state=s1`;
      expect(parseLinkRedirect(url)).toEqual({
        networkId: 'test-network',
        state: 's1',
        code,
        error: null,
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['?code=YWI=', 'YWI='],
  ['/?error_code=7&code=a#fragment', 'a'],
  ['?code=%E0%A4%A', null],
  ['?code=&state=s1', null],
])('reads the code of %s as %s', (suffix, expectedCode) => {
  expect(parseLinkRedirect(REDIRECT_URI + suffix).code).toBe(expectedCode);
});

test.each([
  null,
  'com.voltspan.app://live',
  'https://example.com/autocharge/test-network?code=a&state=s1',
])('ignores %s', url => {
  expect(parseLinkRedirect(url)).toBeNull();
});
