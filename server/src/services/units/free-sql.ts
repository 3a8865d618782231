import { earliestOpenDay, lastBookableDay } from '@chalet/core/booking/slots';
import { atRiyadhHour, eachDay, type Day } from '@chalet/core/riyadh-time';
import { millisecondsInHour } from 'date-fns/constants';
import { sql, unplanned, type Sql } from '../../config/sql';
import { takesItsSlot } from '../bookings/taken-sql';

// Counted from the midnight that begins a date, as `periodOfDay` in core has them.
const OPENS = sql`u.opens_at::interval`;
const CLOSES = sql`
  (u.closes_at::interval + (u.closes_at <= u.opens_at)::integer * interval '24 hours')`;

/**
 * True of a unit `u` whose schedule has a free slot on each date: the whole day for a chalet or
 * hall, and any one hour for a pitch.
 */
export function freeOnEveryDateSql(from: Day, to: Day, at: Date): Sql {
  if (from < earliestOpenDay(at) || to > lastBookableDay(at)) return sql`false`;
  const days = eachDay(from, to);
  const midnights = days.map((day) => atRiyadhHour(day, 0));
  const midnight = (day: Day): Sql => sql`${atRiyadhHour(day, 0)}::timestamptz`;
  const nextHour = new Date(Math.ceil(at.getTime() / millisecondsInHour) * millisecondsInHour);
  const bookingsBetween = (start: Sql, end: Sql): Sql => sql`
    FROM bookings b
    WHERE b.unit_id = u.id AND b.ends_at > ${start} AND b.starts_at < ${end} AND ${takesItsSlot(at)}`;

  const checkIn = sql`${midnight(from)} + ${OPENS}`;
  const wholeStayIsFree = sql`
    ${checkIn} >= ${at}
    AND NOT EXISTS (SELECT ${bookingsBetween(checkIn, sql`${midnight(to)} + ${CLOSES}`)})`;

  // Bookings never overlap, so a date is full when they add up to all that is left of it.
  const noDateIsFull = sql`NOT EXISTS (
    SELECT FROM (
      SELECT greatest(day + ${OPENS}, ${nextHour}) AS opens, day + ${CLOSES} AS closes
      FROM unnest(${unplanned(sql`${midnights}::timestamptz[]`)}) AS day
    ) AS hours
    WHERE closes - opens <= (
      SELECT coalesce(sum(least(b.ends_at, closes) - greatest(b.starts_at, opens)), '0')
      ${bookingsBetween(sql`opens`, sql`closes`)}))`;

  return sql`
    NOT u.blackout_dates && ${days}::date[]
    AND CASE u.price_unit WHEN 'day' THEN ${wholeStayIsFree} ELSE ${noDateIsFull} END`;
}
