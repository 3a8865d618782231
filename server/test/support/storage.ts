import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { openEmbeddedDatabase } from '../../src/config/embedded-database';

export interface Storage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** Runs SQL on a PostgreSQL over a connection of its own. */
export async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/**
 * Creating an embedded database takes seconds, so it is done once and copied. The copy has no
 * tables yet: each test server runs the real migrations, and the snapshot never goes stale.
 */
async function emptyEmbeddedDatabase() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const snapshot = path.resolve('.cache', `pglite-${dependencies['@electric-sql/pglite']}`);
  if (!existsSync(snapshot)) {
    const unfinished = `${snapshot}-${randomUUID()}`;
    await mkdir(unfinished, { recursive: true });
    await (await openEmbeddedDatabase(unfinished)).close();
    // The rename fails if another test process got there first.
    await rename(unfinished, snapshot).catch(() => removeFolder(unfinished));
  }
  return snapshot;
}

/** A data folder and an empty database: on the given PostgreSQL, or else embedded. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL): Promise<Storage> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'chalet-test-'));
  if (!postgresUrl) {
    await cp(await emptyEmbeddedDatabase(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(postgresUrl, `CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href },
    async remove() {
      await runSql(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder(DATA_DIR);
    },
  };
}
