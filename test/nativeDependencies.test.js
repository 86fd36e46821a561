const {execFileSync} = require('node:child_process');
const {dependencies} = require('../package.json');
const {ROOT_DIRECTORY, listDirectory} = require('./projectFiles');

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

test.each(['android', 'ios'])(
  'autolinks every native dependency on %s',
  platform => {
    const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

    expect(listLinkedPackages(platform)).toEqual(
      expect.arrayContaining(nativePackages),
    );
  },
);

// patch-package only warns about a patch that was made for another version.
test.each(listDirectory('patches'))(
  '%s is for the version that the app depends on',
  fileName => {
    const [name] = fileName.split('+');

    expect(fileName).toBe(`${name}+${dependencies[name]}.patch`);
  },
);
