import { listSlots, type DayRange, type Timetable } from '@chalet/core/booking/slots';
import { atRiyadhHour, daysBetween } from '@chalet/core/riyadh-time';
import { checkLastDay } from '@chalet/core/units/date-range';
import type { Slot } from '@chalet/core/wire/bookings';
import type { PriceUnit } from '@chalet/core/wire/units';
import { now } from '../../config/clock';
import { queryOne, sql } from '../../config/sql';
import { invalid, notFound } from '../../errors';
import { overlaps, takesItsSlot } from './taken-sql';

/** The whole booking horizon of a chalet or hall, or a quarter's hours of a pitch. */
const MOST_DAYS: Record<PriceUnit, number> = { day: 570, hour: 93 };

export async function listAvailability(unitId: string, { from, to }: DayRange): Promise<Slot[]> {
  const lastDay = checkLastDay(from, to);
  if (!lastDay.ok) throw invalid('to', lastDay.problem);
  const at = now();
  // What is listed under the last date can run on into the next one.
  const unit = await queryOne<Timetable & { taken: [number, number][] }>(sql`
    SELECT u.price_unit, u.opens_at, u.closes_at, u.blackout_dates::text[],
      (SELECT coalesce(json_agg(
         ARRAY[date_part('epoch', b.starts_at), date_part('epoch', b.ends_at)]), '[]')
       FROM bookings b
       WHERE b.unit_id = u.id AND ${takesItsSlot(at)}
         AND ${overlaps({ start: atRiyadhHour(from, 0), end: atRiyadhHour(to, 48) })}
      ) AS taken
    FROM units u WHERE u.id = ${unitId} AND u.status = 'active'`);
  if (!unit) throw notFound();

  const mostDays = MOST_DAYS[unit.priceUnit];
  if (daysBetween(from, to) >= mostDays) {
    throw invalid('to', {
      en: `Ask for ${mostDays} days at most.`,
      ar: `اطلب مدة لا تزيد على ${mostDays} يومًا.`,
    });
  }
  const taken = unit.taken.map(([start, end]) => ({
    start: new Date(start * 1000),
    end: new Date(end * 1000),
  }));
  return listSlots(unit, { from, to }, taken, at);
}
