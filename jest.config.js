const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testTimeout: 30000,
  clearMocks: true,
  setupFiles: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
