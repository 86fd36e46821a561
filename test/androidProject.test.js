const snakeCase = require('lodash/snakeCase');
const {
  findCaptures,
  listDirectory,
  readAdapters,
  readText,
} = require('./projectFiles');

const readXml = relativePath =>
  readText(`android/app/src/${relativePath}`).replace(/<!--.*?-->/gs, '');

const manifest = readXml('main/AndroidManifest.xml');
const adapters = readAdapters();

describe('permissions', () => {
  const declaredPermissions = findCaptures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)" \/>/g,
  );
  const requestedPermissions = findCaptures(
    adapters,
    /PERMISSIONS\.(?:ANDROID\.|(?!IOS\.))([A-Z_]+)/g,
  );
  const serviceTypes = findCaptures(
    manifest,
    /android:foregroundServiceType="(.+?)"/g,
  ).flatMap(types => types.split('|'));

  test.each([...requestedPermissions, 'POST_NOTIFICATIONS'])(
    'declares %s',
    name => {
      expect(declaredPermissions).toContain(name);
    },
  );

  test.each(serviceTypes)('allows a foreground service of type %s', type => {
    expect(declaredPermissions).toContain(
      `FOREGROUND_SERVICE_${snakeCase(type).toUpperCase()}`,
    );
  });
});

describe('cleartext traffic', () => {
  test('is off in the main manifest', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
  });

  test('has no network security configuration, which would override that', () => {
    expect(manifest).not.toContain('android:networkSecurityConfig');
  });

  test('is overridden by no source set but debug', () => {
    expect(listDirectory('android/app/src')).toEqual(['debug', 'main']);
  });
});

describe('app data', () => {
  test('stays out of cloud backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('follows the extraction rules', () => {
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['root', 'file', 'database'])(
    'in the %s domain stays out of device transfers',
    domain => {
      expect(readXml('main/res/xml/data_extraction_rules.xml')).toContain(
        `<exclude domain="${domain}" />`,
      );
    },
  );
});

test.each(findCaptures(adapters, /(?:smallIcon|notificationIcon): '(\w+)'/g))(
  'has the notification icon %s as a mipmap, where callkeep and notifee both look',
  name => {
    expect(listDirectory('android/app/src/main/res/mipmap-anydpi')).toContain(
      `${name}.xml`,
    );
  },
);
