import {
  daysBetween,
  firstOfMonth,
  plusDays,
  plusMonths,
  riyadhDay,
  type Day,
} from '../riyadh-time';
import type { Slot } from '../wire/bookings';
import { MOST_SLOTS } from './period-problems';
import { lastBookableDay, listedDay, periodOfDay, type DayRange, type Timetable } from './slots';

/** Where someone is in a unit's schedule. */
export interface Place {
  view: 'month' | 'week';
  day: Day;
}

export interface SchedulePage extends Place {
  bookable: DayRange;
  shown: DayRange;
  /** Wider than what is shown, since a booking can run over the edge of a page. */
  needed: DayRange;
}

function within({ from, to }: DayRange, day: Day): Day {
  if (day < from) return from;
  return day > to ? to : day;
}

/** Just after midnight, a pitch may still have hours of yesterday evening to sell. */
function bookableDays(unit: Timetable, now: Date): DayRange {
  const running = listedDay(unit, now);
  const stillOpen = unit.priceUnit === 'hour' && now < periodOfDay(unit, running).end;
  return { from: stillOpen ? running : riyadhDay(now), to: lastBookableDay(now) };
}

export function openingPlace(unit: Timetable, wanted: Day | undefined, now: Date): Place {
  return {
    view: unit.priceUnit === 'day' ? 'month' : 'week',
    day: wanted ?? bookableDays(unit, now).from,
  };
}

function shownDays({ view, day }: Place, firstBookable: Day): DayRange {
  if (view === 'month') {
    const from = firstOfMonth(day);
    return { from, to: plusDays(plusMonths(from, 1), -1) };
  }
  const from = plusDays(day, -(daysBetween(firstBookable, day) % 7));
  return { from, to: plusDays(from, 6) };
}

export function schedulePage(unit: Timetable, { view, day }: Place, now: Date): SchedulePage {
  const bookable = bookableDays(unit, now);
  const place = { view, day: within(bookable, day) };
  const shown = shownDays(place, bookable.from);
  const reach = unit.priceUnit === 'day' ? MOST_SLOTS.day - 1 : 1;
  const needed = {
    from: within(bookable, plusDays(shown.from, -reach)),
    to: within(bookable, plusDays(shown.to, reach)),
  };
  return { ...place, bookable, shown, needed };
}

const BEST_FIRST: Slot['status'][] = ['free', 'taken', 'blackout', 'closed'];

/** A day is as open as its best slot. Unknown until its slots are there. */
export function dayStatus(slots: readonly Slot[], day: Day): Slot['status'] | undefined {
  const ofDay = slots.filter((slot) => slot.day === day);
  return BEST_FIRST.find((status) => ofDay.some((slot) => slot.status === status));
}
