import type { Wording } from '@chalet/core/language';
import { toMoney, type Halalas } from '@chalet/core/money';
import type { WalletEntry, WalletReason } from '@chalet/core/wire/wallet';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, sql } from '../../config/sql';
import type { BookingRow } from '../../models/booking';
import { publishChanges } from '../../realtime/bus';
import { recordActivity } from '../activity/record';
import { withReason, wordSum } from '../wording';

interface EntryRule {
  reason: WalletReason;
  text: (sum: Wording) => Wording;
}

/** Every way in which a wallet changes, by the type of its activity event. */
const ENTRY_RULES = {
  wallet_payment: {
    reason: 'booking_payment',
    text: ({ en, ar }) => ({ en: `${en} was paid from the wallet.`, ar: `دُفع ${ar} من المحفظة.` }),
  },
  refund: {
    reason: 'cancel_refund',
    text: ({ en, ar }) => ({
      en: `${en} was refunded to the wallet.`,
      ar: `أُعيد ${ar} إلى المحفظة.`,
    }),
  },
  surplus_refund: {
    reason: 'cancel_refund',
    text: ({ en, ar }) => ({
      en: `${en} arrived when it was no longer owed, and went to the wallet in full.`,
      ar: `وصل مبلغ ${ar} ولم يعد مستحقًا، فأُضيف كاملًا إلى المحفظة.`,
    }),
  },
  breach_credit: {
    reason: 'breach_credit',
    text: ({ en, ar }) => ({
      en: `Support credited ${en} to the wallet.`,
      ar: `أضاف الدعم تعويضًا قدره ${ar} إلى المحفظة.`,
    }),
  },
  wallet_part_refund: {
    reason: 'booking_payment',
    text: ({ en, ar }) => ({
      en: `Support gave back ${en} that had been paid from the wallet.`,
      ar: `أعاد الدعم ${ar} مما دُفع من المحفظة.`,
    }),
  },
} satisfies Record<string, EntryRule>;

export interface WalletChange {
  type: keyof typeof ENTRY_RULES;
  /** Negative for a debit. */
  amount: Halalas;
  actorId: string | null;
  note?: string;
  threadId?: string;
}

/** The only way money enters or leaves a wallet. Each entry has one event, so the log adds up. */
export function changeWallet(booking: BookingRow, change: WalletChange): WalletEntry {
  const { type, amount, actorId, note, threadId } = change;
  const { reason, text } = ENTRY_RULES[type];
  const entry: WalletEntry = {
    id: newId(),
    userId: booking.customerId,
    amount: toMoney(amount),
    reason,
    note: note ?? null,
    bookingId: booking.id,
    bookingReference: booking.reference,
    unitName: booking.unitSnapshot.name,
    createdAt: now().toISOString(),
  };
  enqueue(sql`
    INSERT INTO wallet_entries (id, user_id, amount, reason, note, booking_id, created_at)
    VALUES (
      ${entry.id}, ${entry.userId}, ${amount}, ${reason}, ${note}, ${booking.id}, ${entry.createdAt}
    )`);
  recordActivity({
    type,
    text: withReason(text(wordSum(Math.abs(amount))), note),
    actorId,
    customerId: booking.customerId,
    ownerId: booking.ownerId,
    bookingId: booking.id,
    threadId,
    amount: Math.abs(amount),
    data: { walletChange: entry.amount, reason: note },
  });
  publishChanges([booking.customerId], [{ kind: 'wallet' }]);
  return entry;
}
