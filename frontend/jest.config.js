const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@rapideditor',
  'twrnc',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
  'suncalc',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/reset-between-tests.ts'],
  };
}

// Screens and adapters run under both presets. The remaining tests do not depend on the platform.
module.exports = {
  testTimeout: 120_000,
  // Each screen test file retains a copy of the app's modules, so a worker is restarted when it has grown.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['<rootDir>/**/__tests__/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/__tests__/*.test.tsx', '<rootDir>/src/adapters/**/__tests__/*.test.ts']),
  ],
};
