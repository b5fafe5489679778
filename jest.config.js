process.env.TZ = 'Asia/Tokyo';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/output/', '<rootDir>/dev/app/dist/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|gifted-charts-core|standard-navigation|@exodus/bytes)/)',
  ],
};

/** Tests named `*.test.tsx` or `*.device.test.ts` run once per platform preset. */
const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/{src,test}/**/*.device.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/platformSetup.ts'],
});

module.exports = {
  // The first route test of each platform compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.device\\.test\\.ts$'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
