import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listNativeFiles, readText } from './nativeFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node or an empty token. */
function listErrorLines(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(listErrorLines);
}

describe.each([
  { language: 'swift', pattern: /\.swift$/ },
  { language: 'kotlin', pattern: /\.kt$/ },
])('$language', ({ language, pattern }) => {
  test.each(listNativeFiles(pattern))('%s has no syntax error', filePath => {
    const root = parse(language, readText(filePath)).root();

    expect(listErrorLines(root)).toEqual([]);
  });

  test('a missing brace is detected', () => {
    const root = parse(language, 'class Example {').root();

    expect(listErrorLines(root)).toEqual([1]);
  });
});

test.each(listNativeFiles(/\.(xml|plist|xcprivacy|entitlements|storyboard)$/))(
  '%s is well-formed XML',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);
