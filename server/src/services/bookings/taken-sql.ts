import { MOST_SLOTS } from '@chalet/core/booking/period-problems';
import type { Period } from '@chalet/core/booking/slots';
import { addHours } from 'date-fns/addHours';
import { sql, type Sql } from '../../config/sql';

/** True of a `bookings b` that keeps others out. A lapsed hold does not, swept or not. */
export function takesItsSlot(now: Date): Sql {
  return sql`(
    b.state NOT IN ('cancelled', 'rejected') AND (b.hold_until IS NULL OR b.hold_until > ${now})
  )`;
}

// The bounds that use this exclude nothing. They tell an index scan where it can stop.
const LONGEST_HOURS = MOST_SLOTS.day * 24;

export function endsAfter(moment: Date): Sql {
  return sql`(b.ends_at > ${moment} AND b.starts_at > ${addHours(moment, -LONGEST_HOURS)})`;
}

export function overlaps({ start, end }: Period): Sql {
  return sql`(
    ${endsAfter(start)} AND b.starts_at < ${end} AND b.ends_at < ${addHours(end, LONGEST_HOURS)}
  )`;
}
