import type { Halalas } from '@chalet/core/money';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { adapters } from '../../adapters/adapters';
import { callAdapter } from '../../adapters/call-adapter';
import type { Charge, ChargeResult } from '../../adapters/payment-gateway';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { log } from '../../config/log';
import { query, queryOne, sql } from '../../config/sql';
import { ApiError, conflict } from '../../errors';
import type { Caller } from '../accounts/caller';
import { recordChargeResult } from './charge-result';
import { findBooking, findProgress, type BookingRecord } from './records';
import { cardUnavailable, requireAction } from './refusals';

const FIRST_CHECK_SECONDS = 5;
const CHECKED_FOR_DAYS = 7;
const CHECKS_AT_ONCE = 20;

/** Commits the intent to charge. Until it is refused, every try gets this same charge and key. */
async function openCharge(id: string, customerId: string, total: Halalas): Promise<Charge> {
  const keyed = await queryOne<Pick<Charge, 'key'>>(sql`
    INSERT INTO card_charges AS earlier (id, booking_id, amount, tried_at, check_at)
    VALUES (${newId()}, ${id}, ${total}, ${now()}, ${addSeconds(now(), FIRST_CHECK_SECONDS)})
    ON CONFLICT (booking_id) WHERE NOT refused DO UPDATE SET tried_at = excluded.tried_at,
      check_at = CASE WHEN NOT earlier.captured THEN excluded.check_at END
    RETURNING id AS key`);
  return Object.assign({ bookingId: id, customerId, amount: total }, keyed);
}

/** Anything but a clear yes or no leaves the charge open, to be asked about again. */
async function askGateway(call: () => Promise<ChargeResult | null>): Promise<ChargeResult | null> {
  const reply = await callAdapter('paymentGateway', call);
  const result = reply.answered ? reply.value : null;
  return result?.status === 'captured' || result?.status === 'refused' ? result : null;
}

function whyUnpaid(result: ChargeResult | null): ApiError {
  if (!result) {
    return new ApiError(503, 'card_no_answer', {
      en: 'The payment service did not answer. Try again: you will not be charged twice.',
      ar: 'لم تستجب خدمة الدفع. أعد المحاولة، ولن يُخصم المبلغ مرتين.',
    });
  }
  return result.status === 'refused'
    ? new ApiError(402, 'card_refused', {
        en: 'The card was refused. Try again, or choose another way to pay.',
        ar: 'رُفضت البطاقة. أعد المحاولة أو اختر طريقة دفع أخرى.',
      })
    : conflict('paid_too_late', {
        en: 'The payment came too late for this booking. All of it is in your wallet.',
        ar: 'وصلت الدفعة متأخرة عن هذا الحجز، وأُضيفت كاملة إلى محفظتك.',
      });
}

export async function payByCard(id: string, customer: Caller): Promise<BookingRecord> {
  const booking = await findProgress(id, customer);
  const isPaid = booking.paidBy === 'card' || booking.total === 0;
  if (isPaid && booking.state === 'confirmed') return findBooking(id, customer);
  requireAction(booking, customer, 'pay');
  const gateway = adapters.paymentGateway;
  if (!gateway) throw cardUnavailable();

  const charge = await openCharge(id, customer.id, booking.total);
  const result = await askGateway(() => gateway.charge(charge));
  const charged = await recordChargeResult(charge, result);
  if (charged.paidBy !== 'card') throw whyUnpaid(result);
  return charged;
}

/** Takes some charges that are due a check. The wait for the next one grows with their age. */
function claimDueCharges(at: Date): Promise<(Charge & { isLastCheck: boolean })[]> {
  return query(sql`
    WITH due AS (
      SELECT id FROM card_charges WHERE check_at <= ${at}
      ORDER BY check_at LIMIT ${CHECKS_AT_ONCE} FOR NO KEY UPDATE SKIP LOCKED
    )
    UPDATE card_charges c
    SET check_at = CASE WHEN c.tried_at > ${subDays(at, CHECKED_FOR_DAYS)}
      THEN ${at}::timestamptz + (${at} - c.tried_at) / 2 END
    FROM due, bookings b WHERE c.id = due.id AND b.id = c.booking_id
    RETURNING c.id AS key, c.booking_id, b.customer_id, c.amount,
      c.check_at IS NULL AS is_last_check`);
}

/** Asks the gateway about charges whose end we never heard, through a time-out or a crash. */
export async function reconcileCharges(stopping: AbortSignal): Promise<void> {
  const gateway = adapters.paymentGateway;
  while (gateway && !stopping.aborted) {
    const charges = await claimDueCharges(now());
    await Promise.all(
      charges.map(async ({ isLastCheck, ...charge }) => {
        const result = await askGateway(() => gateway.find(charge));
        if (result) await recordChargeResult(charge, result);
        else if (isLastCheck) log.warn({ charge }, 'gave up asking how a card charge ended');
      }),
    );
    if (charges.length < CHECKS_AT_ONCE) return;
  }
}
