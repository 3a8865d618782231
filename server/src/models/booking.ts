import type { Progress } from '@chalet/core/booking/actions';
import type { BookingSums } from '@chalet/core/booking/ledger';
import type { Halalas } from '@chalet/core/money';
import type { BankDetails, Booking, EndReason, UnitSnapshot } from '@chalet/core/wire/bookings';
import type { CancelTier } from '@chalet/core/wire/units';
import { enqueue, queryOne, sql } from '../config/sql';

/** A row of `bookings`. Each use of it is on a busy path, so it goes through prepared SQL. */
export interface BookingRow extends Progress, BookingSums {
  id: string;
  reference: string;
  unitId: string;
  customerId: string;
  ownerGroupId: string;
  /** The user behind the owner group. */
  ownerId: string;
  end: Date;
  price: Halalas;
  discount: Halalas;
  lateTransfer: Halalas;
  endReason: EndReason | null;
  endNote: string | null;
  cardProblem: Booking['cardProblem'];
  paymentRef: string | null;
  receiptUrl: string | null;
  policySnapshot: string;
  cancelTiersSnapshot: CancelTier[];
  unitSnapshot: UnitSnapshot;
  bankSnapshot: BankDetails | null;
  remindAt: Date | null;
  confirmedAt: Date | null;
  cashReceivedAt: Date | null;
  cancelledAt: Date | null;
  createdAt: Date;
}

/** The columns of a booking to which nothing has happened yet. */
export const UNTOUCHED = {
  paidBy: null,
  refunded: 0,
  credited: 0,
  lateTransfer: 0,
  endReason: null,
  endNote: null,
  cardProblem: null,
  paymentRef: null,
  receiptUrl: null,
  bankSnapshot: null,
  remindAt: null,
  verifyBy: null,
  transferStartedAt: null,
  cashReceivedAt: null,
  cancelledAt: null,
} satisfies Partial<BookingRow>;

/** What a list shows, read from `bookings b`. */
export const SUMMARY_COLUMNS = sql`
  b.id, b.reference, b.unit_id, b.customer_id, b.starts_at AS start, b.ends_at AS "end",
  b.price, b.discount, b.wallet_used, b.total, b.method, b.state, b.end_reason,
  b.hold_until, b.verify_by, b.cash_received_at, b.cancelled_at, b.created_at, b.payment_ref, b.receipt_url`;

export const BOOKING_COLUMNS = sql`${SUMMARY_COLUMNS},
  b.owner_group_id, b.owner_id, b.paid_by, b.refunded, b.credited, b.late_transfer,
  b.end_note, b.card_problem,   b.policy_snapshot, b.cancel_tiers_snapshot, b.unit_snapshot, b.bank_snapshot,
  b.remind_at, b.transfer_started_at, b.confirmed_at`;

/** The database gives it its reference. */
export async function insertBooking(row: Omit<BookingRow, 'reference'>): Promise<BookingRow> {
  const given = await queryOne<Pick<BookingRow, 'reference'>>(sql`
    INSERT INTO bookings (
      id, unit_id, customer_id, owner_group_id, owner_id, starts_at, ends_at,
      price, discount, wallet_used, total, method, state,
      policy_snapshot, cancel_tiers_snapshot, unit_snapshot, hold_until, confirmed_at, created_at
    ) VALUES (
      ${row.id}, ${row.unitId}, ${row.customerId}, ${row.ownerGroupId}, ${row.ownerId},
      ${row.start}, ${row.end},
      ${row.price}, ${row.discount}, ${row.walletUsed}, ${row.total}, ${row.method}, ${row.state},
      ${row.policySnapshot}, ${JSON.stringify(row.cancelTiersSnapshot)}, ${row.unitSnapshot},
      ${row.holdUntil}, ${row.confirmedAt}, ${row.createdAt}
    ) RETURNING reference`);
  return Object.assign(row, given);
}

/** Writes every column that can change. The caller holds the row's lock. */
export function saveBooking(row: BookingRow): void {
  enqueue(sql`
    UPDATE bookings SET
      state = ${row.state}, end_reason = ${row.endReason}, end_note = ${row.endNote},
      method = ${row.method}, paid_by = ${row.paidBy}, card_problem = ${row.cardProblem},
      refunded = ${row.refunded}, credited = ${row.credited}, late_transfer = ${row.lateTransfer},
      payment_ref = ${row.paymentRef}, receipt_url = ${row.receiptUrl},
      bank_snapshot = ${row.bankSnapshot},
      hold_until = ${row.holdUntil}, remind_at = ${row.remindAt}, verify_by = ${row.verifyBy},
      transfer_started_at = ${row.transferStartedAt}, confirmed_at = ${row.confirmedAt},
      cash_received_at = ${row.cashReceivedAt}, cancelled_at = ${row.cancelledAt}
    WHERE id = ${row.id}`);
}
