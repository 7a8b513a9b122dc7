import fc from 'fast-check';
import { reportSchema } from '../../../src/domain/uploads/problemReport';

function isValidDescription(description) {
  return reportSchema.isValidSync({ description, contactBack: false });
}

function normalizeDescription(description) {
  return reportSchema.cast({ description, contactBack: false }).description;
}

test.each([
  ['9 letters', false, 'a'.repeat(9)],
  ['10 letters', true, 'a'.repeat(10)],
  ['2000 letters', true, 'a'.repeat(2000)],
  ['2001 letters', false, 'a'.repeat(2001)],
  ['9 letters between spaces', false, `  ${'a'.repeat(9)}\n\n`],
  ['9 letters and U+0085, which Python trims', false, `${'a'.repeat(9)}\u0085`],
  ['2000 letters between spaces', true, ` ${'a'.repeat(2000)} `],
  ['5 emoji of 10 code units', false, '🔌'.repeat(5)],
  ['2000 emoji of 4000 code units', true, '🔌'.repeat(2000)],
])('a description of %s has validity %s', (title, isValid, description) => {
  expect(isValidDescription(description)).toBe(isValid);
});

test('keeps line breaks, markup and other scripts', () => {
  const description = '<b>Błąd</b> "308"\n\t充电失败 🔌';

  expect(normalizeDescription(description)).toBe(description);
});

test('removes the null characters and unpaired surrogates that the server rejects', () => {
  const unit = fc.constantFrom('a', ' ', '\0', '\ud83d', '\udd0c');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const description = normalizeDescription(text);

      expect(description).not.toContain('\0');
      expect(description.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});
