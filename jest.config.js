const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

const ES_MODULES = 'rbush|quickselect';

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|standard-navigation|color|${ES_MODULES}))`,
  ],
});

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seed.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
