import { hasPassed } from '@chalet/core/booking/holds';
import { canMove } from '@chalet/core/booking/moves';
import type { Charge, ChargeResult } from '../../adapters/payment-gateway';
import { now } from '../../config/clock';
import { queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { saveBooking, type BookingRow } from '../../models/booking';
import { recordActivity } from '../activity/record';
import { notify } from '../notifications/notify';
import { changeWallet } from '../wallet/entries';
import { publishBooking } from './announce';
import { applyMove } from './apply-move';
import { bookingNotice, withRefund } from './notices';
import { lockBooking, type BookingRecord } from './records';

/** Not so once a receipt is in, or a cash booking has begun: that money may have changed hands. */
function isStillOwed({ state, paidBy, receiptUrl, holdUntil, start }: BookingRow): boolean {
  const owedUntil = holdUntil ?? start;
  return canMove(state, 'capture_card') && !paidBy && !receiptUrl && !hasPassed(owedUntil, now());
}

function returnSurplus(booking: BookingRecord, { amount }: Charge): BookingRecord {
  const type = 'surplus_refund';
  changeWallet(booking, { type, amount, actorId: null });
  const title = { en: 'A late payment is in your wallet', ar: 'دفعة متأخرة أُضيفت إلى محفظتك' };
  const cause = {
    en: 'Your card payment arrived when the booking no longer needed it.',
    ar: 'وصلت دفعة البطاقة ولم يعد الحجز بحاجة إليها.',
  };
  const body = withRefund(cause, amount);
  notify([booking.customerId], bookingNotice(booking, { type, title, body }));
  publishBooking(booking);
  return booking;
}

function showCardProblem(
  booking: BookingRecord,
  cardProblem: BookingRow['cardProblem'],
): BookingRecord {
  if (booking.state !== 'pending_payment' || booking.method !== 'card') return booking;
  const shown = { ...booking, cardProblem };
  saveBooking(shown);
  publishBooking(shown);
  return shown;
}

function recordRefusal(booking: BookingRecord, { amount, customerId }: Charge): BookingRecord {
  recordActivity({
    type: 'card_refused',
    text: {
      en: 'The card was refused. Nothing was charged.',
      ar: 'رُفضت البطاقة، ولم يُخصم أي مبلغ.',
    },
    actorId: customerId,
    customerId,
    bookingId: booking.id,
    amount,
  });
  return showCardProblem(booking, 'refused');
}

/** False when a retry or the reconciling job has recorded it already. */
async function closeCharge({ key }: Charge, result: ChargeResult): Promise<boolean> {
  const closed = await queryOne(
    result.status === 'captured'
      ? sql`UPDATE card_charges SET captured = true, gateway_ref = ${result.reference}, check_at = NULL
            WHERE id = ${key} AND NOT captured RETURNING id`
      : sql`UPDATE card_charges SET refused = true, check_at = NULL
            WHERE id = ${key} AND NOT captured AND NOT refused RETURNING id`,
  );
  return closed !== undefined;
}

/** Acts once on the gateway's word about a charge. Null is a gateway that gave no answer. */
export function recordChargeResult(
  charge: Charge,
  result: ChargeResult | null,
): Promise<BookingRecord> {
  return transaction(async () => {
    const [booking, isNews] = await Promise.all([
      lockBooking(charge.bookingId, { id: charge.customerId, role: 'customer' }),
      result && closeCharge(charge, result),
    ]);
    if (!result) return showCardProblem(booking, 'no_answer');
    if (!isNews) return booking;
    if (result.status !== 'captured') return recordRefusal(booking, charge);
    if (!isStillOwed(booking)) return returnSurplus(booking, charge);
    return applyMove(booking, 'capture_card', {
      actorId: charge.customerId,
      change: { method: 'card', paidBy: 'card', paymentRef: result.reference },
    });
  });
}
