// Worker processes inherit this time zone; it observes daylight saving, unlike UTC.
process.env.TZ = 'Europe/Berlin';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@badrap/valita',
  '@gorhom',
  '@exodus/bytes',
  'd3-',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-native-modules.ts'],
  };
}

module.exports = {
  // The first render of a test file loads every route, which is slow with a cold transform cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testEnvironment: '<rootDir>/tests/support/time-zone-environment.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-property-tests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
