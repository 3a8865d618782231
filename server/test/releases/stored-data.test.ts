import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { openEmbeddedDatabase } from '../../src/config/embedded-database';
import { readSettings } from '../../src/config/settings';
import { startServer } from '../../src/server';
import { STAND_INS } from '../../trial/stand-ins';
import { signIn } from '../support/accounts';
import { balanceOf, book, daysAhead } from '../support/bookings';
import { ok } from '../support/client';
import { TEST_SETTINGS } from '../support/settings';
import { createStorage } from '../support/storage';

const FOLDER = 'server/test/releases';
const RELEASES = readdirSync(FOLDER).flatMap((file) => /^(.+)\.sql$/.exec(file)?.[1] ?? []);

let storage, running;
afterEach(async () => {
  await running?.stop();
  await storage.remove();
});

async function restore({ DATABASE_URL, DATA_DIR }, dump) {
  const embedded = DATABASE_URL ? undefined : await openEmbeddedDatabase(DATA_DIR);
  const client = new pg.Client(DATABASE_URL ?? { stream: embedded.stream, user: 'postgres' });
  await client.connect();
  await client.query(dump).finally(() => client.end());
  await embedded?.close();
}

test.each(RELEASES)('data stored by %s opens whole, and carries on', async (release) => {
  const { at, readers } = JSON.parse(readFileSync(`${FOLDER}/${release}.json`, 'utf8'));
  storage = await createStorage();
  await restore(storage.env, readFileSync(`${FOLDER}/${release}.sql`, 'utf8'));
  const now = () => new Date(at);
  running = await startServer(readSettings({ ...TEST_SETTINGS, ...storage.env }, STAND_INS), {
    clock: now,
  });
  const server = { url: `http://127.0.0.1:${running.port}`, clock: { now } };

  for (const { phone, answers } of readers) {
    const reader = await signIn(server, { phone });
    const read = {};
    for (const path of Object.keys(answers)) read[path] = ok(await reader.get(path));
    expect(read).toMatchObject(answers);
  }

  const customer = await signIn(server, readers[0]);
  const [listed] = ok(await customer.get('/units')).items;
  const unit = ok(await customer.get(`/units/${listed.id}`));
  expect(await balanceOf(customer)).toBe('400.00');
  const booking = await book(customer, unit, { day: daysAhead(server, 11), useWallet: true });
  expect(booking).toMatchObject({ state: 'confirmed', walletUsed: '400.00' });
});
