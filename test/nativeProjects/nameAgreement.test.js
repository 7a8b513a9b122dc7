import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import appJson from '../../app.json';
import { createFakeLockScreenLibraries } from '../../dev/phone/fakeLockScreenLibraries';
import { createFakePhone } from '../../dev/phone/createFakePhone';
import { charging } from '../../dev/scenarios/baseScenarios';
import packageJson from '../../package.json';
import { LIVE_SCREEN_URL } from '../../src/config/routeNames';
import { selectDisplayContent } from '../../src/store/selectors/lockScreenSelectors';
import { advanceTimers } from '../support/launchStore';
import { launchAndLock } from '../support/lockScreenSupport';
import {
  listCaptures,
  listNativeFiles,
  PROJECT_ROOT,
  readText,
} from './nativeFiles';

const outputDirectory = mkdtempSync(
  path.join(os.tmpdir(), 'voltspan-codegen-'),
);

function readSource(fileName) {
  return readText(listNativeFiles(new RegExp(`/${fileName}$`))[0]);
}

function readGeneratedFile(fileName) {
  const filePath = readdirSync(outputDirectory, { recursive: true }).find(
    name => name.endsWith(fileName),
  );
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

/** Objective-C method signatures, each on one line. `prefix` is + or -. */
function listSignatures(source, prefix) {
  return listCaptures(
    source,
    new RegExp(`^\\${prefix} \\(void\\)([^;{]+)`, 'gm'),
  ).map(signature => signature.replace(/\s+/g, ' ').trim());
}

function listSpecMethods(moduleName) {
  return listCaptures(
    readText(`src/services/native/specs/Native${moduleName}.js`),
    /^ {2}(\w+)\(/gm,
  );
}

beforeAll(() => {
  execFileSync(
    'npx',
    [
      'react-native',
      'codegen',
      '--platform',
      'all',
      '--outputPath',
      outputDirectory,
    ],
    { cwd: PROJECT_ROOT, stdio: 'pipe' },
  );
}, 180_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('LiveActivity', () => {
  const moduleSource = readSource('LiveActivityModule.mm');

  test('the module implements the generated protocol', () => {
    const header = readGeneratedFile('VoltspanSpecs/VoltspanSpecs.h');
    const [protocol] = listCaptures(
      header,
      /@protocol NativeLiveActivitySpec(.*?)@end/gs,
    );

    expect(listSignatures(protocol, '-')).toHaveLength(
      listSpecMethods('LiveActivity').length,
    );
    expect(listSignatures(moduleSource, '-')).toEqual(
      listSignatures(protocol, '-'),
    );
  });

  test('the generated registry names the class of the module', () => {
    const [className] = listCaptures(moduleSource, /@implementation (\w+)/g);

    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"LiveActivity": @"${className}"`,
    );
  });

  test('Swift exports the selectors that Objective-C declares', () => {
    const declaredSelectors = listSignatures(moduleSource, '+').map(signature =>
      signature.match(/\w+:/g).join(''),
    );

    expect(
      listCaptures(
        readSource('LiveActivityController.swift'),
        /@objc\(([\w:]+:)\)/g,
      ),
    ).toEqual(declaredSelectors);
  });

  test('ContentState has the fields that the store sends', async () => {
    const [structure] = listCaptures(
      readSource('ChargingAttributes.swift'),
      /struct ContentState(.*?)}/gs,
    );
    const expectedFields = listCaptures(structure, /let (\w+):/g);
    const { controls, store } = await launchAndLock({ scenario: charging });

    const liveContent = selectDisplayContent(store.getState());
    controls.endSession();
    await advanceTimers(1000);
    const endedContent = selectDisplayContent(store.getState());

    expect(Object.keys(liveContent)).toEqual(expectedFields);
    expect(Object.keys(endedContent)).toEqual(expectedFields);
  });
});

describe('AdapterDetection', () => {
  test('the module extends the generated class', () => {
    const { javaPackageName } = packageJson.codegenConfig.android;
    const generatedClass = readGeneratedFile('NativeAdapterDetectionSpec.java');
    const moduleSource = readSource('AdapterDetectionModule.kt');

    expect(moduleSource).toContain(
      `import ${javaPackageName}.NativeAdapterDetectionSpec`,
    );
    expect(listCaptures(moduleSource, /override fun (\w+)/g)).toEqual(
      listCaptures(generatedClass, /abstract void (\w+)/g),
    );
  });

  test('the job starts the headless task that JavaScript registers', async () => {
    const { environment } = await launchAndLock({ platform: 'android' });

    expect(Object.keys(environment.phone.appProcess.headlessTasks)).toEqual(
      listCaptures(
        readSource('AdapterDetectedJobService.kt'),
        /TASK_NAME = "(\w+)"/g,
      ),
    );
  });
});

test.each([
  ['LiveActivity', 'ios'],
  ['AdapterDetection', 'android'],
])(
  'the fake of %s has the methods of its specification',
  (moduleName, platform) => {
    const phone = createFakePhone({ platform });
    const libraries = createFakeLockScreenLibraries(
      phone,
      phone.launchProcess(),
    );

    expect(Object.keys(libraries[moduleName]).sort()).toEqual(
      listSpecMethods(moduleName).sort(),
    );
  },
);

test.each(['AppDelegate.swift', 'MainActivity.kt'])(
  '%s names the registered component',
  fileName => {
    expect(readSource(fileName)).toContain(`"${appJson.name}"`);
  },
);

test('the Live Activity opens LIVE_SCREEN_URL', () => {
  expect(readSource('ChargingActivityWidget.swift')).toContain(
    `"${LIVE_SCREEN_URL}"`,
  );
});
