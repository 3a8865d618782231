import fs from 'node:fs';
import { Session } from 'node:inspector/promises';
import pg from 'pg';
import { openEmbeddedDatabase } from '../../src/config/embedded-database';
import { createStorage } from '../support/storage';

let storage, database, client;
beforeAll(async () => {
  storage = await createStorage('');
  database = await openEmbeddedDatabase(storage.env.DATA_DIR);
  client = new pg.Client({ stream: database.stream, user: 'postgres' });
  await client.connect();
});
afterAll(async () => {
  await client.end();
  await database.close();
  await storage.remove();
});

async function liveMegabytes() {
  const inspector = new Session();
  inspector.connect();
  await inspector.post('HeapProfiler.collectGarbage');
  return process.memoryUsage().heapUsed / 2 ** 20;
}

test('the embedded database flushes a commit to disk before it answers', async () => {
  await client.query('BEGIN; CREATE TABLE kept AS SELECT 1');
  const fsync = jest.spyOn(fs, 'fsyncSync');
  await client.query('COMMIT');
  expect(fsync).toHaveBeenCalled();
});

test('it keeps nothing of the rows that it has answered with', async () => {
  const before = await liveMegabytes();
  for (let megabytes = 0; megabytes < 100; megabytes++) {
    await client.query("SELECT repeat('x', 1024) FROM generate_series(1, 1024)");
  }
  expect((await liveMegabytes()) - before).toBeLessThan(30);
});
