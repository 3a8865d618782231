import type { Day } from '@chalet/core/riyadh-time';
import { sql, type Sql } from '../../config/sql';

/** A column of the highest offer that the unit `u` has on a date, or null with none. */
export function bestOfferSql(column: Sql, day: Day): Sql {
  return sql`CASE WHEN u.deepest_offer > 0 THEN (
    SELECT ${column} FROM offers
    WHERE unit_id = u.id AND ${day}::date BETWEEN starts_on AND ends_on
    ORDER BY percent_off DESC, id LIMIT 1) END`;
}

/** The offers of the unit `u` that have not ended before a date, as `Offer[]`. */
export function offersSql(from: Day): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'unitId', unit_id, 'percentOff', percent_off,
      'startsOn', starts_on, 'endsOn', ends_on) ORDER BY starts_on, id), '[]')
    FROM offers WHERE unit_id = u.id AND ends_on >= ${from})`;
}
