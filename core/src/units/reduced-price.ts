import { percentOf, type Halalas } from '../money';

/** The price on a unit's card: one day or hour, less its offer. */
export function reducedPrice(basePrice: Halalas, percentOff: number): Halalas {
  return basePrice - percentOf(basePrice, percentOff);
}
