import { readSettings } from '../../src/config/settings';
import { STAND_INS } from '../../trial/stand-ins';
import { LIVE_SECRET } from '../support/settings';

const LIVE = {
  DATABASE_URL: 'postgres://127.0.0.1/chalet',
  SESSION_SECRET: LIVE_SECRET,
  AGENT_PHONES: '055 123 4567، ٠٥٥٧٦٥٤٣٢١,',
  ADAPTERS: './adapters.mjs',
};

test('a trial needs no settings and stays on loopback', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: ' ' }, STAND_INS);
  expect(settings).toMatchObject({ PORT: 4000, HOST: '127.0.0.1', TRUST_PROXY: 0 });
  expect(settings.DATABASE_URL).toBeUndefined();
  expect(settings.AGENT_PHONES).toHaveLength(2);
});

test("agents' numbers are read as people type them", () => {
  expect(readSettings(LIVE, null).AGENT_PHONES).toEqual(['+966551234567', '+966557654321']);
});

test('the sample numbers are never agents in live mode', () => {
  expect(readSettings({ ...LIVE, AGENT_PHONES: '' }, null).AGENT_PHONES).toEqual([]);
});

test.each(['DATABASE_URL', 'SESSION_SECRET', 'ADAPTERS'])('live mode needs %s', (name) => {
  for (const missing of [undefined, '']) {
    expect(() => readSettings({ ...LIVE, [name]: missing }, null)).toThrow(
      `${name} is required in live mode`,
    );
  }
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://here'],
  ['DATABASE_URL', 'mysql://root:hunter2@127.0.0.1/chalet'],
  ['SESSION_SECRET', 'hunter2'],
  ['SESSION_SECRET', 'changeme'.repeat(8)],
  ['AGENT_PHONES', '0551234567,+971501234567'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_FACTOR', '-1'],
])('%s=%s is refused by name, without showing the value', (name, value) => {
  const read = () => readSettings({ ...LIVE, [name]: value }, null);
  expect(read).toThrow(new RegExp(`^${name} [^\n]+$`));
  expect(read).not.toThrow(value);
});
