import type pg from 'pg';
import { borrowConnection } from './database';
import { openTransaction, send } from './transaction';

/** A piece of SQL with its values kept apart from its text. */
export class Sql {
  constructor(
    readonly texts: readonly string[],
    readonly values: readonly unknown[],
  ) {}
}

/** Each `${value}` becomes a bound parameter, and each nested sql`…` is spliced in. */
export function sql(texts: TemplateStringsArray, ...values: unknown[]): Sql {
  return new Sql(texts, values);
}

export function joinSql(pieces: Sql[], separator: ', ' | ' AND ' | ' OR '): Sql {
  return new Sql([...pieces.map((_, index) => (index === 0 ? '' : separator)), ''], pieces);
}

/**
 * Hides a value from the planner. Seeing it, PostgreSQL would rate a plan made for that value above
 * the prepared one, and plan the statement again on every call.
 */
export function unplanned(typedValue: Sql): Sql {
  return sql`(SELECT ${typedValue})`;
}

function render({ texts, values }: Sql, bound: unknown[]): string {
  let text = texts[0] ?? '';
  values.forEach((value, index) => {
    text += value instanceof Sql ? render(value, bound) : `$${bound.push(value)}`;
    text += texts[index + 1];
  });
  return text;
}

interface Prepared {
  name?: string;
  keys?: string[];
}

// Search filters combine into thousands of texts, and each prepared one holds memory on every
// connection. Past this many, a text is planned afresh each time.
const MOST_PREPARED = 600;
const preparedByText = new Map<string, Prepared>();

function prepare(text: string): Prepared {
  if (!preparedByText.has(text) && preparedByText.size < MOST_PREPARED) {
    preparedByText.set(text, { name: `s${preparedByText.size}` });
  }
  return preparedByText.get(text) ?? {};
}

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

async function run(statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
  const open = openTransaction();
  if (open) return send(open, statement);
  const connection = await borrowConnection();
  try {
    return await connection.query(statement);
  } finally {
    connection.release();
  }
}

/**
 * Runs a prepared statement, in the open transaction if there is one. Column names come back in
 * camelCase. `replan` is for a statement whose best plan depends on its values.
 */
export async function query<Row = never>(statement: Sql, { replan = false } = {}): Promise<Row[]> {
  const values: unknown[] = [];
  const text = render(statement, values);
  const prepared = replan ? {} : prepare(text);
  const { fields, rows } = await run({ name: prepared.name, text, values, rowMode: 'array' });
  const keys = (prepared.keys ??= fields.map(({ name }) => camelCase(name)));
  return rows.map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row as Row;
  });
}

export async function queryOne<Row>(statement: Sql): Promise<Row | undefined> {
  return (await query<Row>(statement))[0];
}

/**
 * Adds a write to the open transaction without waiting for it, which saves a round trip. Later
 * statements see its effect, and if it fails so does the transaction.
 */
export function enqueue(statement: Sql): void {
  const open = openTransaction();
  if (!open) throw new Error('enqueue() needs an open transaction');
  const values: unknown[] = [];
  const text = render(statement, values);
  void send(open, { name: prepare(text).name, text, values });
}

/** Runs statements that take no values, such as a migration. */
export async function runScript(text: string): Promise<void> {
  await run({ text, rowMode: 'array' });
}
