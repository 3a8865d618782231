import { refundOf } from '@chalet/core/booking/ledger';
import { isUnconfirmed } from '@chalet/core/booking/moves';
import { refundPercent } from '@chalet/core/booking/refund';
import type { Halalas } from '@chalet/core/money';
import { now } from '../../config/clock';
import { conflict } from '../../errors';
import type { BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { wordSum } from '../wording';
import { actOn } from './act';
import { applyMove } from './apply-move';
import { findBooking, type BookingRecord } from './records';
import { requireAction } from './refusals';

export interface Refund {
  percent: number;
  amount: Halalas;
}

function refundNow(booking: BookingRow): Refund {
  const percent = isUnconfirmed(booking.state)
    ? 100
    : refundPercent(booking.cancelTiersSnapshot, booking.start, now());
  return { percent, amount: refundOf(booking, percent) };
}

export async function quoteRefund(id: string, customer: Caller): Promise<Refund> {
  const booking = await findBooking(id, customer);
  requireAction(booking, customer, 'cancel');
  return refundNow(booking);
}

/** `expectedRefund` is the sum that the customer agreed to; a smaller one needs a new yes. */
export function cancelBooking(
  id: string,
  customer: Caller,
  expectedRefund: Halalas = 0,
): Promise<BookingRecord> {
  return actOn(id, customer, {
    action: 'cancel',
    isDone: ({ endReason }) => endReason === 'cancelled' || endReason === 'withdrawn',
    perform(booking) {
      const { percent, amount } = refundNow(booking);
      if (amount < expectedRefund) {
        const { en, ar } = wordSum(amount);
        throw conflict('refund_changed', {
          en: `The refund is now ${en}. Confirm again if you still want to cancel.`,
          ar: `أصبح المبلغ المسترد ${ar}. أكّد من جديد إن كنت ما زلت تريد الإلغاء.`,
        });
      }
      const move = isUnconfirmed(booking.state) ? 'withdraw' : 'cancel';
      return applyMove(booking, move, { actorId: customer.id, refundPercent: percent });
    },
  });
}
