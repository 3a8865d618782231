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
