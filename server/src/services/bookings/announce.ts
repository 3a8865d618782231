import type { Wording } from '@chalet/core/language';
import type { Halalas } from '@chalet/core/money';
import { publishChanges } from '../../realtime/bus';
import { recordActivity } from '../activity/record';
import { notify } from '../notifications/notify';
import { withReason } from '../wording';
import { AFTER_STAY, bookingNotice, HEADLINES, withRefund } from './notices';
import type { BookingRecord } from './records';
import { STEP_WORDS, type Step } from './step-words';

/** Who took a step, and why. */
export interface Cause {
  /** Null for a deadline. */
  actorId: string | null;
  reason?: string;
  threadId?: string;
}

export function publishBooking({ id, customerId, ownerId, disputed }: BookingRecord): void {
  publishChanges([customerId, ownerId], [{ kind: 'booking', id }]);
  if (disputed) publishChanges('agents', [{ kind: 'booking', id }]);
}

/** An owner is not troubled with a hold that ended before anything was paid or asked of them. */
function concernsOwner({ confirmedAt, method, transferStartedAt }: BookingRecord): boolean {
  return confirmedAt !== null || method === 'cash' || transferStartedAt !== null;
}

function tellParties(
  booking: BookingRecord,
  step: Step,
  reason: string | undefined,
  toWallet: Halalas,
): void {
  const { type, text } = STEP_WORDS[step];
  const tell = (userIds: string[], title: Wording, body: Wording): void =>
    notify(userIds, bookingNotice(booking, { type, title, body: withReason(body, reason) }));

  const toCustomer = HEADLINES[step].customer;
  const toOwner = concernsOwner(booking) ? HEADLINES[step].owner : undefined;
  if (toOwner && toOwner === toCustomer && toWallet === 0) {
    return tell([booking.customerId, booking.ownerId], toOwner, text);
  }
  const customersText = step === 'complete' ? AFTER_STAY : withRefund(text, toWallet);
  if (toCustomer) tell([booking.customerId], toCustomer, customersText);
  if (toOwner) tell([booking.ownerId], toOwner, text);
}

/** Logs a step and tells the parties, in the open transaction. */
export function announce(
  booking: BookingRecord,
  step: Step,
  { actorId, reason, threadId }: Cause,
  toWallet: Halalas = 0,
): void {
  const { id: bookingId, customerId, ownerId, state, method, total } = booking;
  const { type, text, ofTotal } = STEP_WORDS[step];
  recordActivity({
    type,
    text: withReason(text, reason),
    actorId,
    customerId,
    ownerId,
    bookingId,
    threadId,
    amount: ofTotal && total > 0 ? total : undefined,
    data: { state, method, reason },
  });

  tellParties(booking, step, reason, toWallet);
  publishBooking(booking);
}
