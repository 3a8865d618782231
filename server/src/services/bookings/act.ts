import type { BookingAction } from '@chalet/core/wire/bookings';
import { now } from '../../config/clock';
import { transaction } from '../../config/transaction';
import type { Caller } from '../accounts/caller';
import { lockBooking, type BookingRecord } from './records';
import { requireAction } from './refusals';

interface Act {
  action: BookingAction;
  /** Whether the booking already shows the act's result, as after a double tap or a lost reply. */
  isDone: (booking: BookingRecord) => boolean;
  perform: (booking: BookingRecord) => BookingRecord | Promise<BookingRecord>;
}

/** Runs a person's act under the booking's lock. A repeat changes nothing and answers the same. */
export function actOn(id: string, caller: Caller, act: Act): Promise<BookingRecord> {
  return transaction(async () => {
    const booking = await lockBooking(id, caller);
    if (act.isDone(booking)) return booking;
    requireAction(booking, caller, act.action);
    return act.perform(booking);
  });
}

export function isStillHeld({ holdUntil }: BookingRecord): boolean {
  return holdUntil !== null && holdUntil > now();
}
