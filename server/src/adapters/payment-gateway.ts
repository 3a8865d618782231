import type { Halalas } from '@chalet/core/money';

export interface Charge {
  /** The gateway must take the money at most once for each key. */
  key: string;
  bookingId: string;
  customerId: string;
  amount: Halalas;
}

export type ChargeResult = { status: 'captured'; reference: string } | { status: 'refused' };

export interface PaymentGateway {
  charge(charge: Charge): Promise<ChargeResult>;
  /** How an earlier charge ended, taking no money; null if it never arrived. */
  find(charge: Charge): Promise<ChargeResult | null>;
}

const REFUSED_AMOUNT: Halalas = 1313;

async function decideLocally({ key, amount }: Charge): Promise<ChargeResult> {
  return amount === REFUSED_AMOUNT
    ? { status: 'refused' }
    : { status: 'captured', reference: `local-${key}` };
}

/** Moves no money. It captures any amount at once, except 13.13. */
export const localPaymentGateway: PaymentGateway = { charge: decideLocally, find: decideLocally };
