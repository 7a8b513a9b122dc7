import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import packageJson from '../../package.json';
import { fontFamilies } from '../../src/config/theme';
import {
  listNativeFiles,
  PROJECT_ROOT,
  readPlist,
  readText,
} from './nativeFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist('ios/Voltspan/Info.plist');
const sections = xcode
  .project(path.join(PROJECT_ROOT, 'ios/Voltspan.xcodeproj/project.pbxproj'))
  .parseSync().hash.project.objects;
const objectsById = Object.assign({}, ...Object.values(sections));

function resolveReferences(references = []) {
  return references.map(({ value }) => objectsById[value]);
}

function findTarget(name) {
  return Object.values(sections.PBXNativeTarget).find(
    target => target.name === name,
  );
}

/** The path of a file or group is relative to its parent group. */
function resolvePath(id) {
  const [parentId] =
    Object.entries(sections.PBXGroup).find(([, group]) =>
      group.children?.some(({ value }) => value === id),
    ) ?? [];
  const ownPath = objectsById[id].path?.replaceAll('"', '') ?? '';
  return path.join(parentId ? resolvePath(parentId) : 'ios', ownPath);
}

function listPhaseFiles(targetName, phaseType) {
  const phase = resolveReferences(findTarget(targetName).buildPhases).find(
    ({ isa }) => isa === phaseType,
  );
  return resolveReferences(phase.files).map(({ fileRef }) =>
    resolvePath(fileRef),
  );
}

function listBundleIdentifiers(targetName) {
  const { buildConfigurations } =
    objectsById[findTarget(targetName).buildConfigurationList];
  return resolveReferences(buildConfigurations).map(
    ({ buildSettings }) => buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
  );
}

function isMissing(filePath) {
  return !existsSync(path.join(PROJECT_ROOT, filePath));
}

test.each(['Voltspan', 'VoltspanWidgets'])(
  '%s compiles its own and the shared sources',
  targetName => {
    const expectedFiles = listNativeFiles(
      new RegExp(`^ios/(${targetName}|Shared)/.*\\.(swift|mm)$`),
    );

    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase').sort()).toEqual(
      expectedFiles.sort(),
    );
  },
);

test('the app builds and embeds the widget extension', () => {
  const [dependency] = resolveReferences(findTarget('Voltspan').dependencies);

  expect(objectsById[dependency.target].name).toBe('VoltspanWidgets');
  expect(listPhaseFiles('Voltspan', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/VoltspanWidgets.appex',
  ]);
});

test("the URL scheme is the bundle identifier, and prefixes the extension's", () => {
  const [scheme] = info.CFBundleURLTypes[0].CFBundleURLSchemes;

  expect(listBundleIdentifiers('Voltspan')).toEqual([scheme, scheme]);
  expect(new Set(listBundleIdentifiers('VoltspanWidgets'))).toEqual(
    new Set([`${scheme}.widgets`]),
  );
});

test('every resource exists', () => {
  expect(
    listPhaseFiles('Voltspan', 'PBXResourcesBuildPhase').filter(isMissing),
  ).toEqual([]);
});

test.each(Object.values(fontFamilies))(
  'font %s is bundled and registered',
  family => {
    expect(listPhaseFiles('Voltspan', 'PBXResourcesBuildPhase')).toContain(
      `assets/fonts/${family}.ttf`,
    );
    expect(info.UIAppFonts).toContain(`${family}.ttf`);
  },
);

test('Info.plist enables background Bluetooth and Live Activities', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['bluetooth-central'],
    NSSupportsLiveActivities: true,
  });
});

test.each([
  ['Bluetooth', 'NSBluetoothAlwaysUsageDescription'],
  ['LocationWhenInUse', 'NSLocationWhenInUseUsageDescription'],
])(
  'the %s permission has its handler and its purpose string',
  (handler, key) => {
    expect(readText('ios/Podfile')).toMatch(
      new RegExp(`setup_permissions.*'${handler}'`),
    );
    expect(info[key]).toMatch(/^Voltspan /);
  },
);

test('the pods have the deployment target of the app', () => {
  const [, version] = /IPHONEOS_DEPLOYMENT_TARGET = (.+)/.exec(
    readText('ios/Voltspan.xcconfig'),
  );

  expect(readText('ios/Podfile')).toContain(`deployment_target = '${version}'`);
});

test('the privacy manifest declares no tracking', () => {
  const manifest = readPlist('ios/Voltspan/PrivacyInfo.xcprivacy');

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyCollectedDataTypes.filter(
      type => type.NSPrivacyCollectedDataTypeTracking,
    ),
  ).toEqual([]);
});

test('the version is that of package.json', () => {
  expect(readText('ios/Voltspan.xcconfig')).toContain(
    `MARKETING_VERSION = ${packageJson.version}\n`,
  );
});

test.each(listNativeFiles(/(appiconset|imageset)\/Contents\.json$/))(
  'the images of %s exist',
  filePath => {
    const imagePaths = JSON.parse(readText(filePath)).images.map(
      ({ filename }) => path.join(filePath, '..', filename),
    );

    expect(imagePaths.filter(isMissing)).toEqual([]);
  },
);

test('the App Store icon has no alpha channel', () => {
  const [iconPath] = listNativeFiles(/AppIcon\.png$/);

  expect(
    readFileSync(path.join(PROJECT_ROOT, iconPath))[PNG_COLOR_TYPE_OFFSET],
  ).toBe(PNG_COLOR_TYPE_RGB);
});
