import {
  listCaptures,
  listNativeFiles,
  readAndroidManifest,
  readText,
} from './nativeFiles';

const manifest = readAndroidManifest();
const [application] = manifest.application;

function hasResource(reference) {
  const [type, name] = reference.split('/');
  const valuesXml = listNativeFiles(/res\/values\/.*\.xml$/)
    .map(readText)
    .join('');
  return (
    valuesXml.includes(`<${type} name="${name}"`) ||
    listNativeFiles(new RegExp(`res/${type}[^/]*/${name}\\.`)).length > 0
  );
}

test.each([
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'RECEIVE_BOOT_COMPLETED',
])('%s is declared for every Android version', name => {
  const permissionNames = manifest['uses-permission']
    .filter(({ maxSdkVersion, node }) => !maxSdkVersion && node !== 'remove')
    .map(permission => permission.name);

  expect(permissionNames).toContain(`android.permission.${name}`);
});

test("Notifee's foreground service has the connectedDevice type", () => {
  const service = application.service.find(
    ({ name }) => name === 'app.notifee.core.ForegroundService',
  );

  expect(service).toMatchObject({
    foregroundServiceType: 'connectedDevice',
    replace: 'android:foregroundServiceType',
  });
});

test.each(
  [
    application,
    ...application.activity,
    ...application.service,
    ...application.receiver,
  ]
    .map(({ name }) => name)
    .filter(name => name.startsWith('.')),
)('the class of component %s exists', name => {
  const source = readText(
    `android/app/src/main/java/com/voltspan/app${name.replaceAll('.', '/')}.kt`,
  );

  expect(source).toContain(`class ${name.split('.').at(-1)} `);
});

test('the URL scheme is the application id', () => {
  const [{ scheme }] = application.activity[0]['intent-filter'].flatMap(
    ({ data = [] }) => data,
  );

  expect(readText('android/app/build.gradle')).toContain(
    `applicationId "${scheme}"`,
  );
});

test('every referenced resource exists', () => {
  // Names that start with abc_ are AppCompat's.
  const references = listNativeFiles(/^android\/.*\.xml$/).flatMap(filePath =>
    listCaptures(readText(filePath), /@(\w+\/(?!abc_)\w+)/g),
  );

  expect(references).toContain('mipmap/ic_launcher');
  expect(references.filter(reference => !hasResource(reference))).toEqual([]);
});

test('the notification icon that JavaScript names exists', () => {
  const source = readText(
    'src/services/native/notifications/notificationPayloads.js',
  );
  const [iconName] = listCaptures(source, /smallIcon: '(\w+)'/g);

  expect(hasResource(`drawable/${iconName}`)).toBe(true);
});
