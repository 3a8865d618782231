import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from '../../src/config/settings';
import { query, sql } from '../../src/config/sql';
import { UserModel } from '../../src/models/user';
import { startServer, type RunningServer } from '../../src/server';
import { enrol } from '../../src/services/accounts/users';
import { STAND_INS } from '../../trial/stand-ins';
import { newPhone } from '../support/accounts';
import { TEST_SETTINGS } from '../support/settings';
import { createStorage, type Storage } from '../support/storage';

let storage: Storage;
let running: RunningServer | undefined;
beforeEach(async () => (storage = await createStorage()));
afterEach(async () => {
  await running?.stop();
  await storage.remove();
});

async function startIn(mode: 'local' | 'live', addSampleData?: () => Promise<unknown>) {
  await running?.stop();
  const ADAPTERS = path.join(storage.env.DATA_DIR, 'adapters.mjs');
  writeFileSync(ADAPTERS, 'export const otpSender = { send() {} };');
  const settings = readSettings({ ...TEST_SETTINGS, ...storage.env, ADAPTERS }, STAND_INS);
  running = await startServer(mode === 'live' ? { ...settings, trial: null } : settings, {
    addSampleData,
  });
}

test.each([
  ['local', 'live'],
  ['live', 'local'],
] as const)('a database made in %s mode refuses %s mode', async (first, second) => {
  await startIn(first);
  await expect(startIn(second)).rejects.toThrow(`made in ${first} mode`);
});

test('a database from a newer release is refused', async () => {
  await startIn('local');
  await query(sql`INSERT INTO migrations VALUES ('999-future')`);
  await expect(startIn('local')).rejects.toThrow(/newer release.*999-future/);
});

test('sample data is added whole or not at all, and only once', async () => {
  const addUser = () => enrol(newPhone(), 'ar');
  const interrupted = () => addUser().then(() => Promise.reject(new Error('interrupted')));
  await expect(startIn('local', interrupted)).rejects.toThrow('interrupted');
  await startIn('local', addUser);
  await startIn('local', addUser);
  expect(await UserModel.count()).toBe(1);
});
