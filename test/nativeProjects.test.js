const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const readText = relativePath =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
const listDirectory = relativePath =>
  fs.readdirSync(path.join(ROOT_DIRECTORY, relativePath));

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = plist.parse(readText('ios/Ringwell/Info.plist'));

const runAutolinking = (command, platform) =>
  JSON.parse(
    execFileSync(
      'node',
      [
        require.resolve('expo/bin/autolinking'),
        command,
        '--json',
        `--platform=${platform}`,
      ],
      {cwd: ROOT_DIRECTORY},
    ),
  );

const listLinkedPackages = platform => [
  ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
  ...runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules.map(({packageName}) => packageName),
];

const hasNativeCode = name =>
  name !== 'react-native' &&
  listDirectory(`node_modules/${name}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

/** Returns the first capture group of each match of pattern in the native adapters. */
const findInAdapters = pattern =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'src/services'), {recursive: true})
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .flatMap(name => [...readText(`src/services/${name}`).matchAll(pattern)])
    .map(match => match[1]);

test.each(['android', 'ios'])(
  'autolinks every native dependency on %s',
  platform => {
    const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

    expect(listLinkedPackages(platform)).toEqual(
      expect.arrayContaining(nativePackages),
    );
  },
);

describe('Android', () => {
  const requestedPermissions = findInAdapters(
    /PERMISSIONS\.(?:ANDROID\.|(?!IOS\.))([A-Z_]+)/g,
  );

  test.each([...new Set([...requestedPermissions, 'POST_NOTIFICATIONS'])])(
    'declares the permission %s',
    name => {
      expect(manifest).toContain(
        `<uses-permission android:name="android.permission.${name}" />`,
      );
    },
  );

  test('allows no cleartext traffic in a release build', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
  });

  test('keeps app data out of cloud backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test.each(['root', 'file', 'database'])(
    'keeps the %s domain out of device transfers',
    domain => {
      expect(
        readText('android/app/src/main/res/xml/data_extraction_rules.xml'),
      ).toContain(`<exclude domain="${domain}" />`);
    },
  );
});

describe('iOS', () => {
  const requestedPermissions = findInAdapters(
    /PERMISSIONS\.IOS\.([A-Z_]+)/g,
  ).map(name => name[0] + name.slice(1).toLowerCase());

  test.each(requestedPermissions)('explains the permission %s', name => {
    expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Ringwell /);
  });

  test.each([...requestedPermissions, 'Notifications'])(
    'builds the handler of the permission %s',
    name => {
      expect(
        readText('ios/Podfile').match(/setup_permissions\(.*\)/)[0],
      ).toContain(`'${name}'`);
    },
  );

  test('allows no cleartext traffic in a release build', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('keeps the cache directories out of backups', () => {
    expect(readText('ios/Ringwell/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true\s+for .* in \[\.applicationSupportDirectory, \.documentDirectory\]/,
    );
  });

  test.each([...listDirectory('assets/ringtones'), ...infoPlist.UIAppFonts])(
    'bundles %s',
    fileName => {
      expect(readText('ios/Ringwell.xcodeproj/project.pbxproj')).toContain(
        `/* ${fileName} in Resources */,`,
      );
    },
  );
});
