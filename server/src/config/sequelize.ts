import type pg from 'pg';
import { Sequelize } from 'sequelize';
import { borrowConnection } from './database';
import { openTransaction } from './transaction';

/** Use `transaction()`, never `sequelize.transaction()` or `findOrCreate()`, which opens one. */
export const sequelize = new Sequelize({
  dialect: 'postgres',
  logging: false,
  define: { underscored: true, timestamps: false },
});

// Models share the pool and the open transaction with prepared SQL. On a pool of their own, a
// model call made inside a transaction could wait for ever on that transaction's locks.
sequelize.connectionManager.getConnection = async () =>
  openTransaction()?.connection ?? borrowedForModel();
sequelize.connectionManager.releaseConnection = (connection) => {
  if (borrowed.delete(connection)) (connection as pg.PoolClient).release();
};

const borrowed = new Set<object>();

async function borrowedForModel(): Promise<pg.PoolClient> {
  const connection = await borrowConnection();
  borrowed.add(connection);
  return connection;
}
