/** Packages that publish ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@dr.pogodin/react-native-fs',
  '@exodus/bytes',
  '@noble/hashes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'ensure-string',
  'entities',
  'fast-check',
  'jotai',
  'lucide-react-native',
  'nativewind',
  'p-limit',
  'pure-rand',
  'react-error-boundary',
  'uuid',
  'yocto-queue',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: [
    '<rootDir>/(android|build|e2e|ios|server|vendor)/',
  ],
  moduleNameMapper: {'\\.css$': '<rootDir>/test/emptyStyleSheet.ts'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setupTimers.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // With a cold cache, the first render transforms React Native's lazy modules.
  testTimeout: 180_000,
};
