// Dates in tests read the same on every machine.
process.env.TZ = 'Europe/Paris';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // Lets the real Reanimated run, by resolving the JavaScript version of its worklets.
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
    // Animated keeps an immediate across tests, and Node hangs when asked to clear a fake one.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the modules of its screens.
  testTimeout: 300_000,
};
