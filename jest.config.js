const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN];

const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/react-native-skia',
  'image-dimensions',
  'p-timeout',
  'uuid',
];

// No fixture uses this zone, so a value that depends on the device's zone fails its test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/jestSetup.ts',
  ],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/unit/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Jest runs CommonJS, so `import()` is compiled to `require`, as Metro does for a phone.
  transform: {
    [SOURCE_PATTERN]: [transformer, { ...babelOptions, plugins: ['dynamic-import-node'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  testTimeout: 60_000,
};
