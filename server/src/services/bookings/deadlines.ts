import { hasPassed } from '@chalet/core/booking/holds';
import { isCalledOff, type Move } from '@chalet/core/booking/moves';
import { now } from '../../config/clock';
import { query, sql, unplanned, type Sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { saveBooking, type BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { notify } from '../notifications/notify';
import { sweep } from '../sweep';
import { wordMoment } from '../wording';
import { applyMove } from './apply-move';
import { bookingNotice } from './notices';
import { findBooking, lockBooking, type BookingRecord } from './records';

function dueMove({ state, holdUntil, end }: BookingRow): Move | null {
  if (hasPassed(holdUntil, now())) return 'expire';
  return state === 'confirmed' && hasPassed(end, now()) ? 'complete' : null;
}

function applyDueMove(booking: BookingRecord): BookingRecord {
  const move = dueMove(booking);
  return move ? applyMove(booking, move, { actorId: null }) : booking;
}

/** Reads a booking as it stands now, without waiting for the sweep to reach it. */
export async function currentBooking(id: string, viewer: Caller): Promise<BookingRecord> {
  const booking = await findBooking(id, viewer);
  if (!dueMove(booking)) return booking;
  return transaction(async () => applyDueMove(await lockBooking(id, viewer)));
}

/** Expires the holds in a new booking's way. False if one was paid at its last moment. */
export async function clearLapsedHolds(ids: string[], newCustomerId: string): Promise<boolean> {
  const locked = await Promise.all(ids.map((id) => lockBooking(id)));
  const holds = locked.filter(({ state }) => !isCalledOff(state));
  if (holds.some((hold) => dueMove(hold) !== 'expire')) return false;
  // Only here does one transaction change several wallets, so it takes them in a fixed order.
  const userIds = [newCustomerId, ...holds.map(({ customerId }) => customerId)];
  await query(
    sql`SELECT FROM wallets WHERE user_id = ANY(${userIds}) ORDER BY user_id FOR NO KEY UPDATE`,
  );
  holds.forEach(applyDueMove);
  return true;
}

function sweepBookings(
  due: Sql,
  handle: (booking: BookingRecord) => void,
  stopping?: AbortSignal,
): Promise<void> {
  return sweep(sql`bookings`, due, async (id) => handle(await lockBooking(id)), stopping);
}

export function expireHolds(stopping?: AbortSignal): Promise<void> {
  return sweepBookings(sql`hold_until <= ${now()}`, applyDueMove, stopping);
}

export function completeStays(stopping?: AbortSignal): Promise<void> {
  // Most bookings have ended, so with a plain bound the planner would read them all every time.
  const hasEnded = sql`ends_at BETWEEN '-infinity' AND ${unplanned(sql`${now()}::timestamptz`)}`;
  return sweepBookings(sql`state = 'confirmed' AND ${hasEnded}`, applyDueMove, stopping);
}

function remind(booking: BookingRecord): void {
  saveBooking({ ...booking, remindAt: null });
  if (!booking.holdUntil || dueMove(booking)) return;
  const { en, ar } = wordMoment(booking.holdUntil);
  notify(
    [booking.customerId],
    bookingNotice(booking, {
      type: 'transfer_reminder',
      title: { en: 'Send your transfer receipt', ar: 'أرسل إيصال التحويل' },
      body: {
        en: `Without a receipt, the booking expires on ${en}.`,
        ar: `إن لم يصل الإيصال تنتهي مهلة الحجز يوم ${ar}.`,
      },
    }),
  );
}

export function remindOfTransfers(stopping?: AbortSignal): Promise<void> {
  return sweepBookings(sql`remind_at <= ${now()}`, remind, stopping);
}
