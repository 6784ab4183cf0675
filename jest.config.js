const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/bench/peers/'],
};

function createScreenProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // SQLite and the in-memory server run on real microtasks.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-screens.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|expo|@expo|@shopify/flash-list|standard-navigation))',
    ],
  };
}

module.exports = {
  // The first test of a screen suite pays for transforming the app.
  testTimeout: 120_000,
  projects: [
    { ...common, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
