import type { Slot } from '../wire/bookings';
import type { PriceUnit } from '../wire/units';
import { MOST_SLOTS } from './period-problems';
import { countSlots, type Period } from './slots';

/** What is chosen after a tap, and why, if the tap could not lengthen the choice. */
export interface Selection {
  chosen: Period | null;
  limit?: 'too_long' | 'interrupted';
}

const ALTERNATIVES = 3;

export function periodOf({ start, end }: Pick<Slot, 'start' | 'end'>): Period {
  return { start: new Date(start), end: new Date(end) };
}

export function instantsOf({ start, end }: Period): Pick<Slot, 'start' | 'end'> {
  return { start: start.toISOString(), end: end.toISOString() };
}

export function isWithin(slot: Slot, period: Period): boolean {
  const start = Date.parse(slot.start);
  return start >= period.start.getTime() && start < period.end.getTime();
}

/** Counting the slots also catches the hours between closing and opening, which have none. */
function fills(priceUnit: PriceUnit, run: readonly Slot[], period: Period): boolean {
  return run.length === countSlots(priceUnit, period) && run.every((slot) => slot.free);
}

function limitOn(priceUnit: PriceUnit, slots: readonly Slot[], period: Period): Selection['limit'] {
  if (countSlots(priceUnit, period) > MOST_SLOTS[priceUnit]) return 'too_long';
  const run = slots.filter((slot) => isWithin(slot, period));
  return fills(priceUnit, run, period) ? undefined : 'interrupted';
}

/** One tap is one day, a later second tap is the last day, and a third starts again. */
function tapDay(slots: readonly Slot[], chosen: Period, day: Period): Selection {
  if (countSlots('day', chosen) > 1 || day.start < chosen.start) return { chosen: day };
  if (day.start < chosen.end) return { chosen: null };
  const range = { start: chosen.start, end: day.end };
  const limit = limitOn('day', slots, range);
  return limit ? { chosen: day, limit } : { chosen: range };
}

/** Hours grow to reach a tap, and a tap on the first or last lets that hour go. */
function tapHour(slots: readonly Slot[], chosen: Period, hour: Period): Selection {
  const hoursBefore = countSlots('hour', { start: chosen.start, end: hour.start });
  const hoursAfter = countSlots('hour', { start: hour.end, end: chosen.end });
  if (hoursBefore === 0) return { chosen: hoursAfter ? { ...chosen, start: hour.end } : null };
  if (hoursAfter === 0) return { chosen: { ...chosen, end: hour.start } };

  const range = hoursBefore < 0 ? { ...chosen, start: hour.start } : { ...chosen, end: hour.end };
  const limit = limitOn('hour', slots, range);
  if (!limit) return { chosen: range };
  const gap = -Math.min(hoursBefore, hoursAfter) - 1;
  if (gap === 0) return { chosen, limit };
  // A tap far away is a change of mind, which needs no explaining.
  return gap < MOST_SLOTS.hour ? { chosen: hour, limit } : { chosen: hour };
}

/** The choice after a tap on a free slot. */
export function tapSlot(
  priceUnit: PriceUnit,
  slots: readonly Slot[],
  chosen: Period | null,
  tapped: Slot,
): Selection {
  if (!chosen) return { chosen: periodOf(tapped) };
  return (priceUnit === 'day' ? tapDay : tapHour)(slots, chosen, periodOf(tapped));
}

/** The free periods of the same length that start closest to the one wanted, in time order. */
export function nearestFree(
  priceUnit: PriceUnit,
  slots: readonly Slot[],
  wanted: Period,
): Period[] {
  const count = countSlots(priceUnit, wanted);
  const distance = ({ start }: Period): number =>
    Math.abs(start.getTime() - wanted.start.getTime());
  return slots
    .flatMap((first, index) => {
      const last = slots[index + count - 1];
      if (!last) return [];
      const period = periodOf({ start: first.start, end: last.end });
      return fills(priceUnit, slots.slice(index, index + count), period) ? [period] : [];
    })
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, ALTERNATIVES)
    .sort((a, b) => a.start.getTime() - b.start.getTime());
}
