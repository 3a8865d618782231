import { TEST_AGENT_PHONES } from './accounts';

export const TEST_SETTINGS = {
  PORT: '0',
  AGENT_PHONES: TEST_AGENT_PHONES.join(),
  RATE_LIMIT_FACTOR: '1000',
  LOG_LEVEL: 'error',
};

export const LIVE_SECRET = '9f2c1e7ab4d08365c7e1f09a2b6d4c83';
