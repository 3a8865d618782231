import { actionsOf } from '@chalet/core/booking/actions';
import { ledgerOf } from '@chalet/core/booking/ledger';
import { isCalledOff } from '@chalet/core/booking/moves';
import { toMoney } from '@chalet/core/money';
import { isReviewWindowOpen } from '@chalet/core/units/reviews';
import type { Booking, BookingAction, BookingSummary } from '@chalet/core/wire/bookings';
import { now } from '../../config/clock';
import type { Caller } from '../accounts/caller';
import type { BookingRecord } from './records';

export type SummaryRow = Pick<BookingRecord, Exclude<keyof BookingSummary, 'unit'>>;

export function toSummary(row: SummaryRow, unit: BookingSummary['unit']): BookingSummary {
  return {
    id: row.id,
    reference: row.reference,
    unitId: row.unitId,
    customerId: row.customerId,
    unit,
    customerName: row.customerName,
    start: row.start.toISOString(),
    end: row.end.toISOString(),
    price: toMoney(row.price),
    discount: toMoney(row.discount),
    walletUsed: toMoney(row.walletUsed),
    total: toMoney(row.total),
    method: row.method,
    paymentRef: row.paymentRef,
    receiptUrl: row.receiptUrl,
    state: row.state,
    endReason: row.endReason,
    holdUntil: row.holdUntil?.toISOString() ?? null,
    verifyBy: row.verifyBy?.toISOString() ?? null,
    cashReceivedAt: row.cashReceivedAt?.toISOString() ?? null,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

function actionsFor(booking: BookingRecord, { role }: Caller): BookingAction[] {
  const awaitsReview = booking.state === 'completed' && booking.reviewStars === null;
  return role === 'customer' && awaitsReview && isReviewWindowOpen(booking.end, now())
    ? ['review']
    : actionsOf(booking, role, now());
}

/** Once the booking is confirmed or awaits the owner, its parties may need to call each other. */
function showsPhones({ state, verifyBy }: BookingRecord, viewer: Caller): boolean {
  if (viewer.role === 'agent' || verifyBy) return true;
  return state !== 'pending_payment' && !isCalledOff(state);
}

export function toBooking(booking: BookingRecord, viewer: Caller): Booking {
  const { name, category, city, photos } = booking.unitSnapshot;
  const { cost, paid, returned } = ledgerOf(booking);
  const withPhones = showsPhones(booking, viewer);
  return {
    ...toSummary(booking, { name, category, city, photo: photos[0] ?? null }),
    ownerGroupId: booking.ownerGroupId,
    cost: toMoney(cost),
    paid: toMoney(paid),
    returned: toMoney(returned),
    policySnapshot: booking.policySnapshot,
    cancelTiersSnapshot: booking.cancelTiersSnapshot,
    unitSnapshot: booking.unitSnapshot,
    bank: booking.bankSnapshot,
    cardProblem: booking.cardProblem,
    endNote: booking.endNote,
    customer: {
      id: booking.customerId,
      name: booking.customerName,
      phone: withPhones ? booking.customerPhone : null,
    },
    owner: {
      id: booking.ownerId,
      name: booking.ownerName,
      phone: withPhones ? booking.ownerPhone : null,
    },
    reviewStars: booking.reviewStars,
    complaint: booking.complaint,
    actions: actionsFor(booking, viewer),
  };
}
