const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch, so that rendered screens can call a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const [packagesPattern, ...otherPatterns] = iosPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  packagesPattern.replace('(?!(', '(?!(@gorhom|@scure|'),
  ...otherPatterns,
];

function createPhoneProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    transformIgnorePatterns,
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/SvgMock.tsx',
      // The source that Metro bundles. Worklets cannot be compiled from the CommonJS build.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    globalSetup: '<rootDir>/test/support/buildServerOnce.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  };
}

const acceptanceTests = ['<rootDir>/test/acceptance/**/*.test.tsx'];

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,test/unit}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPhoneProject('screens', 'ios', ['<rootDir>/{src,test/screens}/**/*.test.tsx']),
    createPhoneProject('ios', 'ios', acceptanceTests),
    createPhoneProject('android', 'android', acceptanceTests),
  ],
};
