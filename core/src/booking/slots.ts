import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  atRiyadhHour,
  daysBetween,
  eachDay,
  hourNumber,
  plusDays,
  plusMonths,
  riyadhDay,
  riyadhHour,
  wholeHourInstant,
  type Day,
} from '../riyadh-time';
import type { Slot } from '../wire/bookings';
import type { Unit } from '../wire/units';
import {
  HORIZON_MONTHS,
  MOST_SLOTS,
  periodProblem,
  type PeriodProblem,
  type PeriodProblemCode,
} from './period-problems';

/** The part of a unit that says when it can be booked. */
export type Timetable = Pick<Unit, 'priceUnit' | 'opensAt' | 'closesAt' | 'blackoutDates'>;
type Hours = Omit<Timetable, 'blackoutDates'>;

/** Covers [start, end), so two periods that touch do not overlap. */
export interface Period {
  start: Date;
  end: Date;
}

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** `count` is the number of days or hours to charge for. */
export type PeriodCheck = { ok: true; count: number } | ({ ok: false } & PeriodProblem);

/** The earliest date that can still have a slot: yesterday's hours may run past midnight. */
export function earliestOpenDay(now: Date): Day {
  return plusDays(riyadhDay(now), -1);
}

export function lastBookableDay(now: Date): Day {
  return plusMonths(riyadhDay(now), HORIZON_MONTHS);
}

/** Hours from opening to closing, or from check-in to the next day's check-out. */
function hoursOpen({ opensAt, closesAt }: Hours): number {
  return (hourNumber(closesAt) - hourNumber(opensAt) + 24) % 24 || 24;
}

/** All the time that is listed under one date. */
export function periodOfDay(unit: Hours, day: Day): Period {
  const opens = hourNumber(unit.opensAt);
  return { start: atRiyadhHour(day, opens), end: atRiyadhHour(day, opens + hoursOpen(unit)) };
}

/** The date a moment is listed under: until the unit opens, the one before. */
export function listedDay(unit: Pick<Hours, 'opensAt'>, moment: Date): Day {
  return riyadhDay(new Date(moment.getTime() - hourNumber(unit.opensAt) * millisecondsInHour));
}

/** The dates that a period takes. A check-out's date is not one of them. */
export function daysOf(unit: Pick<Hours, 'opensAt'>, { start, end }: Period): DayRange {
  return { from: listedDay(unit, start), to: listedDay(unit, new Date(end.getTime() - 1)) };
}

/** One slot for each day, or each open hour, of the dates given. */
export function listSlots(
  unit: Timetable,
  { from, to }: DayRange,
  taken: readonly Period[],
  now: Date,
): Slot[] {
  const slotsPerDay = unit.priceUnit === 'hour' ? hoursOpen(unit) : 1;
  const slotLength = (hoursOpen(unit) / slotsPerDay) * millisecondsInHour;
  const firstOpening = periodOfDay(unit, from).start.getTime();
  const lastDay = lastBookableDay(now);
  const blackouts = new Set(unit.blackoutDates);

  function statusOf(day: Day, start: number, end: number): Slot['status'] {
    if (start < now.getTime() || day > lastDay) return 'closed';
    if (blackouts.has(day)) return 'blackout';
    return taken.some((held) => held.start.getTime() < end && start < held.end.getTime())
      ? 'taken'
      : 'free';
  }

  const slots: Slot[] = [];
  eachDay(from, to).forEach((day, dayIndex) => {
    for (let index = 0; index < slotsPerDay; index += 1) {
      const start = firstOpening + dayIndex * millisecondsInDay + index * slotLength;
      const status = statusOf(day, start, start + slotLength);
      slots.push({
        start: wholeHourInstant(new Date(start)),
        end: wholeHourInstant(new Date(start + slotLength)),
        free: status === 'free',
        day,
        status,
      });
    }
  });
  return slots;
}

/** How many days or hours a well-formed period lasts. */
export function countSlots(priceUnit: Unit['priceUnit'], { start, end }: Period): number {
  return priceUnit === 'hour'
    ? (end.getTime() - start.getTime()) / millisecondsInHour
    : daysBetween(riyadhDay(start), riyadhDay(end));
}

function keepsHours(unit: Hours, { start, end }: Period): boolean {
  if (unit.priceUnit === 'hour') {
    return hoursOpen(unit) === 24 || end <= periodOfDay(unit, listedDay(unit, start)).end;
  }
  return (
    riyadhHour(start) === hourNumber(unit.opensAt) && riyadhHour(end) === hourNumber(unit.closesAt)
  );
}

function findProblem(unit: Timetable, period: Period, now: Date): PeriodProblemCode | null {
  const { start, end } = period;
  if (end <= start) return 'end_before_start';
  if (start < now) return 'start_in_past';
  if (start.getTime() % millisecondsInHour !== 0) return 'start_off_the_hour';
  if (end.getTime() % millisecondsInHour !== 0) return 'end_off_the_hour';
  if (countSlots(unit.priceUnit, period) > MOST_SLOTS[unit.priceUnit]) return 'too_long';
  if (!keepsHours(unit, period)) return 'outside_hours';

  const { from, to } = daysOf(unit, period);
  if (to > lastBookableDay(now)) return 'too_far_ahead';
  return unit.blackoutDates.some((day) => from <= day && day <= to) ? 'blackout' : null;
}

/** Whether a unit offers this period at all. Whether someone holds it is the database's to say. */
export function checkPeriod(unit: Timetable, period: Period, now: Date): PeriodCheck {
  const code = findProblem(unit, period, now);
  return code
    ? { ok: false, ...periodProblem(code, unit) }
    : { ok: true, count: countSlots(unit.priceUnit, period) };
}
