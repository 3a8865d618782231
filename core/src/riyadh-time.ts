import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A Gregorian date in Riyadh: "2027-02-10". Such strings sort in date order. */
export type Day = string;
/** A time of day on the hour: "16:00". */
export type HourOfDay = string;
/** An ISO 8601 instant with its offset. */
export type Instant = string;

// Riyadh has no daylight saving, so a fixed offset is exact and needs no Intl, which Hermes
// only partly has.
const OFFSET_HOURS = 3;

/** A date whose fields read as a clock in Riyadh does, for date-fns to format. Not an instant. */
export function riyadhClock(instant: Date | Instant): Date {
  return new UTCDateMini(addHours(instant, OFFSET_HOURS).getTime());
}

function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}

// Several times quicker than toISOString(), and a schedule holds hundreds of dates.
function dayOfClock(clock: Date): Day {
  const year = String(clock.getUTCFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(clock.getUTCMonth() + 1)}-${twoDigits(clock.getUTCDate())}`;
}

/** What toISOString() gives for a moment that is on the hour. */
export function wholeHourInstant(moment: Date): Instant {
  return `${dayOfClock(moment)}T${twoDigits(moment.getUTCHours())}:00:00.000Z`;
}

export function riyadhDay(instant: Date | Instant): Day {
  return dayOfClock(riyadhClock(instant));
}

export function riyadhHour(instant: Date | Instant): number {
  return riyadhClock(instant).getHours();
}

/** The instant of an hour of a Riyadh day. Hours from 24 on fall on the following dates. */
export function atRiyadhHour(day: Day, hour: number): Date {
  return addHours(Date.parse(day), hour - OFFSET_HOURS);
}

export function plusDays(day: Day, days: number): Day {
  return dayOfClock(new Date(Date.parse(day) + days * millisecondsInDay));
}

export function plusMonths(day: Day, months: number): Day {
  return dayOfClock(addMonths(new UTCDateMini(day), months));
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Every day from the first to the last, both included. */
export function eachDay(first: Day, last: Day): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => plusDays(first, index));
}

export function hourNumber(time: HourOfDay): number {
  return Number(time.slice(0, 2));
}

export function hourOfDay(hour: number): HourOfDay {
  return `${twoDigits(hour % 24)}:00`;
}
