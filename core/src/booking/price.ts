import { percentOf, toHalalas, type Halalas } from '../money';
import { riyadhDay, type Day } from '../riyadh-time';
import type { Offer, Unit } from '../wire/units';
import { countSlots, type Period } from './slots';

export type OfferTerms = Pick<Offer, 'percentOff' | 'startsOn' | 'endsOn'>;

export interface PriceRequest {
  basePrice: Halalas;
  /** Days or hours. */
  count: number;
  start: Date;
  offers: readonly OfferTerms[];
  /** What the wallet may pay: its balance, or 0 when the customer keeps it. */
  walletBalance: Halalas;
}

export interface Quote {
  price: Halalas;
  percentOff: number;
  discount: Halalas;
  /** Price less discount. */
  cost: Halalas;
  walletUsed: Halalas;
  /** What is left for the card, transfer or cash. */
  total: Halalas;
}

/** The highest offer running on a date, or 0. An offer's first and last dates both count. */
export function bestPercentOff(offers: readonly OfferTerms[], day: Day): number {
  return offers.reduce(
    (best, { percentOff, startsOn, endsOn }) =>
      startsOn <= day && day <= endsOn ? Math.max(best, percentOff) : best,
    0,
  );
}

/** Both what the app previews and what the server charges. The start's offer covers it all. */
export function quoteBooking(request: PriceRequest): Quote {
  const price = request.basePrice * request.count;
  const percentOff = bestPercentOff(request.offers, riyadhDay(request.start));
  const discount = percentOf(price, percentOff);
  const cost = price - discount;
  const walletUsed = Math.min(request.walletBalance, cost);
  return { price, percentOff, discount, cost, walletUsed, total: cost - walletUsed };
}

/** The same, for a unit as the app receives it. */
export function quotePeriod(
  unit: Pick<Unit, 'basePrice' | 'priceUnit' | 'offers'>,
  period: Period,
  walletBalance: Halalas = 0,
): Quote {
  return quoteBooking({
    basePrice: toHalalas(unit.basePrice),
    count: countSlots(unit.priceUnit, period),
    start: period.start,
    offers: unit.offers,
    walletBalance,
  });
}
