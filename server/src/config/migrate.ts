import { Umzug, type UmzugStorage } from 'umzug';
import { MIGRATIONS } from '../../migrations/list';
import { StartError } from '../errors';
import { query, runScript, sql } from './sql';
import { transaction } from './transaction';

async function appliedNames(): Promise<string[]> {
  const rows = await query<{ name: string }>(sql`SELECT name FROM migrations ORDER BY name`);
  return rows.map(({ name }) => name);
}

const storage: UmzugStorage = {
  executed: appliedNames,
  logMigration: async ({ name }) =>
    void (await query(sql`INSERT INTO migrations VALUES (${name})`)),
  unlogMigration: () => Promise.reject(new Error('Migrations only run forward.')),
};

/** All or nothing. Of two servers starting together, the second waits and finds nothing to do. */
export function migrate(): Promise<void> {
  return transaction(async () => {
    await runScript(`
      SELECT pg_advisory_xact_lock(hashtext('migrations'));
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
    const unknown = (await appliedNames()).find((name) => !(name in MIGRATIONS));
    if (unknown) {
      throw new StartError(
        `This database is from a newer release (it has migration ${unknown}). Upgrade the server.`,
      );
    }
    const migrations = Object.entries(MIGRATIONS).map(([name, script]) => ({
      name,
      up: () => runScript(script),
    }));
    await new Umzug({ migrations, storage, logger: undefined }).up().catch(({ message }: Error) => {
      throw new StartError(`The database was left as it was. ${message}`);
    });
  });
}
