import { subHours } from 'date-fns/subHours';
import { now } from '../../config/clock';
import { query, sql } from '../../config/sql';

const KEPT_HOURS = 30 * 24;

/** Each broadcast leaves a row for every customer, so they are cleared, a batch a sweep. */
export async function clearOldNews(): Promise<void> {
  await query(sql`
    DELETE FROM notifications WHERE id = ANY(ARRAY(
      SELECT id FROM notifications
      WHERE type IN ('new_unit', 'offer') AND created_at < ${subHours(now(), KEPT_HOURS)}
      ORDER BY created_at LIMIT 5000 FOR UPDATE SKIP LOCKED))`);
}
