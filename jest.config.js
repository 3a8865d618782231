export default {
  testEnvironment: 'node',
  roots: ['core', 'server'],
  testMatch: ['**/test/**/*.test.ts'],
  transform: {
    '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { ignoreDynamic: true } }],
  },
  testTimeout: 120_000,
};
