const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(dev/)?dist/'];

const nodeProject = {
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: ['node_modules/(?!(d3-.*|internmap|expo/virtual)/)'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/(src|dev)/**/*.test.ts', '<rootDir>/test/faults/*.test.ts'],
    },
    {
      displayName: 'services',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/native/**/*.test.ts?(x)'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      ...nodeProject,
      displayName: 'native-build',
      globalSetup: '<rootDir>/test/native-build/globalSetup.ts',
      testMatch: ['<rootDir>/test/native-build/**/*.test.ts'],
    },
  ],
};
