const ES_MODULES =
  '.*react-native|@?expo|@react-navigation|standard-navigation|nativewind|sonner-native|immer|@reduxjs|react-redux';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`, '/(plugin|babel-preset)/'],
  // Node's build of axios, so that the app's calls reach the real server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/phone.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './test/support/before-all.js',
  globalTeardown: './test/support/after-all.js',
  testTimeout: 180_000,
};
