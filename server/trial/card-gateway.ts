import type { Halalas } from '@chalet/core/money';
import type { Charge, ChargeResult, PaymentGateway } from '../src/adapters/payment-gateway';

const REFUSED_AMOUNT: Halalas = 1313;

async function decideLocally({ key, amount }: Charge): Promise<ChargeResult> {
  return amount === REFUSED_AMOUNT
    ? { status: 'refused' }
    : { status: 'captured', reference: `local-${key}` };
}

/** Moves no money. It captures any amount at once, except 13.13. */
export const localPaymentGateway: PaymentGateway = { charge: decideLocally, find: decideLocally };
