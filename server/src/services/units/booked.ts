import { leftToRight } from '@chalet/core/language';
import { atRiyadhHour, hourNumber, riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { Hours } from '@chalet/core/units/hours';
import { now } from '../../config/clock';
import { queryOne, sql, type Sql } from '../../config/sql';
import { ApiError, conflict } from '../../errors';
import { takesItsSlot } from '../bookings/taken-sql';

function stillToCome(unitId: string): Sql {
  return sql`b.unit_id = ${unitId} AND b.ends_at > ${now()} AND ${takesItsSlot(now())}`;
}

export async function refuseBookedBlackouts(
  unitId: string,
  { opensAt }: Hours,
  days: Day[],
): Promise<void> {
  const openings = days.map((day) => atRiyadhHour(day, hourNumber(opensAt)));
  const clash = await queryOne<{ reference: string; opening: Date }>(sql`
    SELECT b.reference, opening FROM bookings b, unnest(${openings}::timestamptz[]) AS opening
    WHERE ${stillToCome(unitId)}
      AND b.ends_at > opening AND b.starts_at < opening + interval '24 hours'
    ORDER BY opening, b.starts_at LIMIT 1`);
  if (!clash) return;
  const day = riyadhDay(clash.opening);
  const problem = {
    en: `${day} cannot be closed, because booking ${clash.reference} is on that date.`,
    ar: `لا يمكن إغلاق يوم ${leftToRight(day)} لوجود الحجز ${leftToRight(clash.reference)} فيه.`,
  };
  throw new ApiError(409, 'date_booked', problem, { blackoutDates: problem });
}

export async function refuseIfStillBooked(unitId: string): Promise<void> {
  if (await queryOne(sql`SELECT b.id FROM bookings b WHERE ${stillToCome(unitId)} LIMIT 1`)) {
    throw conflict('has_bookings', {
      en: 'This unit has bookings still to come, so it can be hidden but not deleted.',
      ar: 'على هذه الوحدة حجوزات قادمة، فيمكن إخفاؤها ولا يمكن حذفها.',
    });
  }
}
