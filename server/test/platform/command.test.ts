import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../../package.json';
import { freePort } from '../../../scripts/lib/postgres';
import { signInCustomer } from '../support/accounts';
import { ok } from '../support/client';
import { endProcesses, runCommand, startProcess } from '../support/process';
import { LIVE_SECRET } from '../support/settings';
import { createStorage, type Storage } from '../support/storage';

let embedded: Storage;
let other: Storage;
beforeAll(async () => ([embedded, other] = [await createStorage(''), await createStorage()]));
afterAll(async () => {
  await endProcesses();
  await Promise.all([embedded.remove(), other.remove()]);
});

/** The one line with which the start is refused. */
async function refusalOf(env: object, flags?: string[]) {
  const command = runCommand({ ...other.env, ...env }, flags);
  expect(await command.exited).toBe(1);
  expect(command.stderr).toMatch(/^.+\n$/);
  return command.stderr;
}

test.each([
  ['--version', manifest.version],
  ['--help', '--live'],
])('%s answers and exits', async (flag, answer) => {
  const command = runCommand({}, [flag]);
  expect([await command.exited, command.stdout]).toEqual([0, expect.stringContaining(answer)]);
});

test('a mistyped flag is refused, so that it cannot start a trial in place of a live server', async () => {
  expect(await refusalOf({}, ['--lve'])).toContain('--lve');
  expect(await refusalOf({}, ['--live'])).toContain('SESSION_SECRET is required in live mode');
});

test('an unreachable database is named, without its password', async () => {
  const DATABASE_URL = `postgres://chalet:hunter2@127.0.0.1:${await freePort()}/chalet`;
  const line = await refusalOf({ DATABASE_URL });
  expect(line).toContain('Cannot reach the database in DATABASE_URL');
  expect(line).not.toContain('hunter2');
});

test('an adapters module that lacks something is refused', async () => {
  const ADAPTERS = path.join(other.env.DATA_DIR, 'adapters.mjs');
  writeFileSync(ADAPTERS, 'export const otpSender = {};');
  const live = {
    ADAPTERS,
    SESSION_SECRET: LIVE_SECRET,
    DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/chalet`,
  };
  expect(await refusalOf(live, ['--live'])).toMatch(/ADAPTERS.*otpSender.send is required/);
});

test('a running server keeps its port and data folder, and a killed one gives them up', async () => {
  rmSync(embedded.env.DATA_DIR, { recursive: true }); // A true first run.
  const first = await startProcess(embedded.env);
  const PORT = new URL(first.url).port;
  const customer = await signInCustomer(first);
  expect(await refusalOf({ PORT })).toContain(`Port ${PORT} is already in use`);
  expect(await refusalOf({ ...embedded.env, DATABASE_URL: '' })).toContain('locked by another');

  await first.stop('SIGKILL');
  await startProcess({ ...embedded.env, PORT });
  expect(ok(await customer.get('/me'))).toEqual(customer.user);
});
