import pg from 'pg';
import { StartError } from '../errors';
import { openEmbeddedDatabase, type EmbeddedDatabase } from './embedded-database';
import { log } from './log';
import { settings } from './settings';

const OLDEST_POSTGRES = 15;
const DATE_ARRAY = 1182;
const CONNECT_TIMEOUT_MS = 5000;

/** No connection could be had. The same request may well succeed in a moment. */
export class DatabaseUnavailable extends Error {}

/** PostgreSQL's own error, whether it came through a model or a query. */
export function databaseCause(error: unknown): Partial<pg.DatabaseError> {
  const { original = error } = Object(error) as { original?: unknown };
  return Object(original) as Partial<pg.DatabaseError>;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, (days) => days.match(/[\d-]+/g) ?? []);

// JIT compilation costs more than it saves on queries as short as ours.
const SESSION_SETUP = "SET TIME ZONE 'UTC'; SET DateStyle = ISO; SET jit = off";

let pool: pg.Pool;
let embedded: EmbeddedDatabase | undefined;

export function serverConnection(): pg.ClientConfig {
  return {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
}

export async function borrowConnection(): Promise<pg.PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseUnavailable(message || code);
  }
}

async function checkVersion(): Promise<void> {
  const connection = await borrowConnection().catch(({ message }: Error) => {
    throw new StartError(`Cannot reach the database in DATABASE_URL: ${message}`);
  });
  const { rows } = await connection.query<{ server_version: string }>('SHOW server_version');
  connection.release();
  if (parseInt(rows[0]?.server_version ?? '') < OLDEST_POSTGRES) {
    throw new StartError(`DATABASE_URL must lead to PostgreSQL ${OLDEST_POSTGRES} or later.`);
  }
}

/** Returns the way to close it. */
export async function openDatabase(): Promise<() => Promise<void>> {
  embedded = settings.DATABASE_URL ? undefined : await openEmbeddedDatabase(settings.DATA_DIR);
  // The embedded database is a single session, so its one connection is kept for good.
  const target: pg.PoolConfig = embedded
    ? { stream: embedded.stream, user: 'postgres', ssl: false, max: 1, idleTimeoutMillis: 0 }
    : { ...serverConnection(), max: settings.DATABASE_POOL_SIZE, idleTimeoutMillis: 300_000 };
  pool = new pg.Pool({
    ...target,
    types,
    pipeline: true,
    onConnect: (connection) => {
      connection.on('error', (err) => log.warn({ err }, 'database connection lost'));
      return connection.query(SESSION_SETUP);
    },
  });
  pool.on('error', () => {}); // Logged by the connection itself, which the pool then replaces.
  await checkVersion();
  return async () => {
    await pool.end();
    await embedded?.close();
  };
}
