import fs from 'node:fs';
import pg from 'pg';
import { openEmbeddedDatabase } from '../../src/config/embedded-database';
import { createStorage } from '../support/storage';

test('the embedded database flushes a commit to disk before it answers', async () => {
  const storage = await createStorage('');
  const { stream, close } = await openEmbeddedDatabase(storage.env.DATA_DIR);
  const client = new pg.Client({ stream, user: 'postgres' });
  await client.connect();
  await client.query('BEGIN; CREATE TABLE kept AS SELECT 1');

  const fsync = jest.spyOn(fs, 'fsyncSync');
  await client.query('COMMIT');
  const flushes = fsync.mock.calls.length;
  await client.end();
  await close();
  await storage.remove();
  expect(flushes).toBeGreaterThan(0);
});
