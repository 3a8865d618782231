import { AsyncLocalStorage } from 'node:async_hooks';
import type pg from 'pg';
import { borrowConnection, databaseCause } from './database';

interface OpenTransaction {
  connection: pg.PoolClient;
  /** The first statement to fail. PostgreSQL refuses all later ones without naming the cause. */
  failure?: unknown;
  keepsWrites?: true;
  afterCommit: (() => void)[];
}

const storage = new AsyncLocalStorage<{ open?: OpenTransaction }>();

export function openTransaction(): OpenTransaction | undefined {
  return storage.getStore()?.open;
}

/** Statements issued in the same tick leave in one packet. */
export function send(
  open: OpenTransaction,
  statement: pg.QueryConfig,
): Promise<pg.QueryArrayResult> {
  const { stream } = open.connection.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  const answer = open.connection.query(statement);
  answer.catch((error: unknown) => (open.failure ??= error));
  return answer;
}

const ALREADY_FAILED = '25P02';

/**
 * Runs `work` in a transaction, which every query and model call inside it joins by itself.
 * A nested call joins the outer transaction.
 */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (openTransaction()) return work();
  const open: OpenTransaction = { connection: await borrowConnection(), afterCommit: [] };
  const context: { open?: OpenTransaction } = { open };
  let result: Result;
  try {
    void send(open, { text: 'BEGIN' });
    // Anything that `work` left running must not reach a connection that has moved on.
    result = await storage.run(context, work).finally(() => (context.open = undefined));
    await send(open, { text: 'COMMIT' });
    if (open.failure) throw open.failure;
  } catch (error) {
    await Promise.allSettled([send(open, { text: open.keepsWrites ? 'COMMIT' : 'ROLLBACK' })]);
    throw databaseCause(error).code === ALREADY_FAILED ? open.failure : error;
  } finally {
    open.connection.release();
  }
  for (const effect of open.afterCommit) effect();
  return result;
}

/** Runs `effect` once the open transaction has committed, or now if there is none. */
export function afterCommit(effect: () => void): void {
  const open = openTransaction();
  if (open) open.afterCommit.push(effect);
  else effect();
}

/** Refuses without undoing what the open transaction wrote, such as a count of failed tries. */
export function commitAndThrow(refusal: Error): never {
  const open = openTransaction();
  if (open) open.keepsWrites = true;
  throw refusal;
}
