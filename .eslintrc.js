const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'The app must not import development tooling.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-app-auth',
    'react-native-bootsplash',
    'react-native-callkeep',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-incall-manager',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webrtc',
  ],
  message: 'Only src/services imports native libraries.',
};

const UI_IMPORTS = {
  group: [
    '**/screens/**',
    '**/components/**',
    '**/navigation/**',
    '**/hooks/**',
  ],
  message: 'Imports point from screens to stores to api and services.',
};

const STORE_IMPORTS = {...UI_IMPORTS, group: ['**/stores/**']};

const API_IMPORTS = {
  group: ['axios', '**/api/**/*Api'],
  message: 'Screens call store actions, not the API.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/build',
    '/test-results',
    'schema.d.ts',
    '!.*.js',
  ],
  rules: {'no-empty': 'error', 'no-undef': 'error'},
  overrides: [
    {files: ['src/**'], rules: {'no-console': 'error'}},
    restrictImports(['index.js', 'src/**'], [NATIVE_LIBRARY_IMPORTS]),
    restrictImports(
      ['src/{screens,components}/**'],
      [NATIVE_LIBRARY_IMPORTS, API_IMPORTS],
    ),
    restrictImports(
      ['src/{stores,calls}/**'],
      [NATIVE_LIBRARY_IMPORTS, UI_IMPORTS],
    ),
    restrictImports(
      ['src/api/**'],
      [NATIVE_LIBRARY_IMPORTS, UI_IMPORTS, STORE_IMPORTS],
    ),
    restrictImports(['src/services/**'], [UI_IMPORTS, STORE_IMPORTS]),
    {files: ['**/testing/**', 'jest.setup.js'], env: {jest: true}},
    {
      files: ['**/*.test.js'],
      rules: {
        'jest/expect-expect': [
          'error',
          {assertFunctionNames: ['expect*', '**.assert']},
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', '*.config.js', 'test/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['e2e/**'],
      extends: 'plugin:playwright/recommended',
      rules: {
        'jest/valid-expect': 'off',
        'playwright/expect-expect': [
          'error',
          {assertFunctionPatterns: ['^expect', '^capture']},
        ],
        // Playwright reads fixture dependencies from a destructured first parameter.
        'no-empty-pattern': 'off',
      },
    },
  ],
};
