import base from './jest.config.js';

process.env.BAD_INPUT_TRIES ??= '60';

export default {
  ...base,
  testMatch: ['**/test/drills/*.drill.ts', '**/test/platform/bad-input.test.ts'],
  maxWorkers: 1,
  testTimeout: 600_000,
};
