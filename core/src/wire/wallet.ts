import type { Money } from '../money';
import type { Instant } from '../riyadh-time';
import type { Page } from './common';

export type WalletReason = 'cancel_refund' | 'breach_credit' | 'booking_payment';

export interface WalletEntry {
  id: string;
  userId: string;
  amount: Money;
  reason: WalletReason;
  /** The agent's words, on a credit. */
  note: string | null;
  bookingId: string | null;
  bookingReference: string | null;
  unitName: string | null;
  createdAt: Instant;
}

/** GET /wallet */
export interface Wallet extends Page<WalletEntry> {
  balance: Money;
}

/** A row of GET /owners/:id/statement, for that owner and agents. */
export interface StatementMonth {
  /** "2027-02": the month in which the bookings start. */
  month: string;
  bookings: number;
  /** Card payments and wallet parts, which the platform holds. */
  collected: Money;
  /** Refunds and credits, which the platform paid into wallets. */
  returned: Money;
  /** Transfers that reached the owner after the booking ended, and were repaid into wallets. */
  lateTransfers: Money;
  /** What the platform owes the owner; below zero, what the owner owes. */
  owed: Money;
}
