const plist = require('@expo/plist').default;
const capitalize = require('lodash/capitalize');
const {
  findCaptures,
  listDirectory,
  readAdapters,
  readText,
} = require('./projectFiles');

const infoPlist = plist.parse(readText('ios/Ringwell/Info.plist'));
const appDelegate = readText('ios/Ringwell/AppDelegate.swift');
const xcodeProject = readText('ios/Ringwell.xcodeproj/project.pbxproj');

describe('permissions', () => {
  const requestedPermissions = findCaptures(
    readAdapters(),
    /PERMISSIONS\.IOS\.([A-Z_]+)/g,
  ).map(capitalize);

  test.each(requestedPermissions)('explains %s', name => {
    expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Ringwell /);
  });

  test.each([...requestedPermissions, 'Notifications'])(
    'builds the handler of %s',
    name => {
      const [setupCall] = readText('ios/Podfile').match(
        /^setup_permissions\(.*\)/m,
      );

      expect(setupCall).toContain(`'${name}'`);
    },
  );
});

describe('cleartext traffic', () => {
  test('is off in Info.plist', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('is allowed by no build script outside Debug', () => {
    const scripts = findCaptures(xcodeProject, /shellScript = (".*");/g)
      .map(literal => JSON.parse(literal))
      .filter(script => script.includes('NSAppTransportSecurity'));

    expect(scripts).toEqual([
      expect.stringMatching(
        /^if \[ "\$CONFIGURATION" = Debug \]; then\n.*\nfi\n$/,
      ),
    ]);
  });
});

describe('backup exclusion', () => {
  test('covers the directories of the cache and the outbox', () => {
    expect(appDelegate).toMatch(
      /isExcludedFromBackup = true\s+for .* in \[\.applicationSupportDirectory, \.documentDirectory\]/,
    );
  });

  test('runs at launch', () => {
    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions[^{]+{\s+excludeUserDataFromBackup\(\)/,
    );
  });
});

describe('a press in the system’s recents', () => {
  test('is an activity type that the app continues', () => {
    expect(infoPlist.NSUserActivityTypes).toContain('INStartCallIntent');
  });

  test('goes to callkeep', () => {
    expect(appDelegate).toContain(
      'RNCallKeep.application(application, continue: userActivity',
    );
  });
});

test.each([...listDirectory('assets/ringtones'), ...infoPlist.UIAppFonts])(
  'bundles %s',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  },
);
