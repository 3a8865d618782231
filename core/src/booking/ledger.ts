import { percentOf, type Halalas } from '../money';
import type { PaymentMethod } from '../wire/bookings';

/** The recorded sums of one booking. Every other figure about its money follows from them. */
export interface BookingSums {
  walletUsed: Halalas;
  total: Halalas;
  /** How `total` was paid; null while it is still owed. */
  paidBy: PaymentMethod | null;
  /** Refunds, with any wallet part that a settlement gave back. */
  refunded: Halalas;
  /** Breach credits. */
  credited: Halalas;
}

export interface Ledger {
  cost: Halalas;
  paid: Halalas;
  returned: Halalas;
}

/** The two ways in which a settlement gives money back. */
export interface CreditParts {
  breach: Halalas;
  walletPart: Halalas;
}

export interface Creditable extends CreditParts {
  total: Halalas;
}

export function ledgerOf(sums: BookingSums): Ledger {
  return {
    cost: sums.walletUsed + sums.total,
    paid: sums.walletUsed + (sums.paidBy ? sums.total : 0),
    returned: sums.refunded + sums.credited,
  };
}

/** A percent of what was paid, cut so that no more goes back than came in. */
export function cappedRefund({ paid, returned }: Omit<Ledger, 'cost'>, percent: number): Halalas {
  return Math.max(0, Math.min(percentOf(paid, percent), paid - returned));
}

export function refundOf(sums: BookingSums, percent: number): Halalas {
  return cappedRefund(ledgerOf(sums), percent);
}

/** What a settlement can still give: breach credits stop at `total`, and everything at the cost. */
export function creditableOf(sums: BookingSums): Creditable {
  const { cost, returned } = ledgerOf(sums);
  const total = cost - returned;
  const breach = Math.min(sums.total - sums.credited, total);
  return { breach, walletPart: total - breach, total };
}

/** Splits the one sum that an agent enters: breach credit first, the rest from the wallet part. */
export function splitCredit(sum: Halalas, creditable: Pick<CreditParts, 'breach'>): CreditParts {
  const breach = Math.min(sum, creditable.breach);
  return { breach, walletPart: sum - breach };
}

/** By how much a credit would take what is returned above what is recorded as paid. */
export function beyondPaid(sum: Halalas, { paid, returned }: Omit<Ledger, 'cost'>): Halalas {
  return Math.max(0, returned + sum - paid);
}
