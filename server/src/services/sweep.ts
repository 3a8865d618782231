import { DatabaseUnavailable } from '../config/database';
import { log } from '../config/log';
import { enqueue, query, queryOne, sql, type Sql } from '../config/sql';
import { transaction } from '../config/transaction';

type Work = (id: string) => Promise<unknown>;

/** Works on each id that the query finds. One that fails holds up none of the others. */
export async function forEachFound(ids: Sql, work: Work, stopping?: AbortSignal): Promise<void> {
  let failure: unknown;
  for (const { id } of await query<{ id: string }>(ids, { replan: true })) {
    if (stopping?.aborted) break;
    try {
      await work(id);
    } catch (err) {
      if (err instanceof DatabaseUnavailable) throw err;
      log.error({ err, id }, 'record left for the next sweep');
      failure ??= err;
    }
  }
  if (failure) throw failure;
}

/** Works on each row that is due, holding its lock in a transaction of its own. */
export function sweep(table: Sql, due: Sql, work: Work, stopping?: AbortSignal): Promise<void> {
  const dueIds = sql`SELECT id FROM ${table} WHERE (${due})`;
  const workIfStillDue: Work = (id) =>
    transaction(async () => {
      enqueue(sql`SELECT FROM ${table} WHERE id = ${id} FOR NO KEY UPDATE`);
      // A statement of its own, so that it sees what a person or another server has just done.
      if (await queryOne(sql`${dueIds} AND id = ${id}`)) await work(id);
    });
  return forEachFound(dueIds, workIfStillDue, stopping);
}
