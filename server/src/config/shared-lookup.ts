import DataLoader from 'dataloader';
import { query, sql, unplanned, type Sql } from './sql';

/**
 * Finds one row by its key, outside any transaction. Callers in the same turn of the event loop
 * share a statement. Nothing is cached: each row is read after it was asked for.
 */
export function sharedLookup<Key, Row>(
  keyType: Sql,
  select: (key: Sql) => Sql,
): (key: Key) => Promise<Row | undefined> {
  async function findAll(keys: readonly Key[]): Promise<(Row | undefined)[]> {
    const rows = await query<Row & { place: number }>(sql`
      SELECT place, found.*
      FROM unnest(${unplanned(sql`${keys}::${keyType}[]`)}) WITH ORDINALITY AS wanted (key, place),
        LATERAL (${select(sql`wanted.key`)} LIMIT 1) AS found`);
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return keys.map((_, index) => byPlace.get(index + 1));
  }
  const loader = new DataLoader(findAll, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
