import { deadlineOf, reminderTime } from '@chalet/core/booking/holds';
import type { BankDetails, ReceiptRequest } from '@chalet/core/wire/bookings';
import { now } from '../../config/clock';
import { queryOne, sql } from '../../config/sql';
import type { BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { attachPhotos } from '../photos/attach';
import { actOn, isStillHeld } from './act';
import { applyMove } from './apply-move';
import type { BookingRecord } from './records';
import { transferUnavailable } from './refusals';

/** Those that the customer has been shown, or else the owner's present ones. */
export async function bankDetailsFor(booking: BookingRow): Promise<BankDetails | null> {
  if (booking.bankSnapshot) return booking.bankSnapshot;
  const present = await queryOne<BankDetails>(sql`
    SELECT legal_name AS account_name, bank_name, iban FROM owner_groups
    WHERE id = ${booking.ownerGroupId} AND iban <> ''`);
  return present ?? null;
}

/** Shows the bank details, and lengthens the hold to leave time for the bank. */
export function startTransfer(id: string, customer: Caller): Promise<BookingRecord> {
  return actOn(id, customer, {
    action: 'start_transfer',
    isDone: (booking) => booking.transferStartedAt !== null && isStillHeld(booking),
    async perform(booking) {
      const bankSnapshot = await bankDetailsFor(booking);
      if (!bankSnapshot) throw transferUnavailable();
      const holdUntil = deadlineOf('transfer', booking.createdAt, booking.start);
      const remindAt = reminderTime(now(), holdUntil);
      return applyMove(booking, 'start_transfer', {
        actorId: customer.id,
        change: { bankSnapshot, holdUntil, remindAt, transferStartedAt: now() },
      });
    },
  });
}

/** From here on the slot is held until someone decides the receipt. */
export function sendReceipt(
  id: string,
  customer: Caller,
  { receiptUrl, paymentRef }: ReceiptRequest,
): Promise<BookingRecord> {
  return actOn(id, customer, {
    action: 'send_receipt',
    isDone: (booking) => booking.receiptUrl === receiptUrl && booking.paymentRef === paymentRef,
    async perform(booking) {
      await attachPhotos([receiptUrl], customer.id, 'receiptUrl');
      return applyMove(booking, 'send_receipt', {
        actorId: customer.id,
        change: {
          method: 'transfer',
          receiptUrl,
          paymentRef,
          bankSnapshot: await bankDetailsFor(booking),
          transferStartedAt: booking.transferStartedAt ?? now(),
          verifyBy: deadlineOf('receipt', now(), booking.start),
        },
      });
    },
  });
}
