import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Shared',
  'ios/Voltspan',
  'ios/VoltspanWidgets',
];

/** Every path here is relative to the project root. */
export function listNativeFiles(pattern) {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true }).map(
      name => path.join(directory, name),
    ),
  ).filter(filePath => pattern.test(filePath));
}

export function readText(filePath) {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Attributes and children become properties, without their namespace prefix. */
export function readAndroidManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, jPath, isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText('android/app/src/main/AndroidManifest.xml'))
    .manifest[0];
}

/** The first capture group of each match of `pattern`. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
