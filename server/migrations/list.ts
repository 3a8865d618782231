import { accounts } from './001-accounts';
import { units } from './002-units';
import { bookings } from './003-bookings';
import { reviews } from './004-reviews';
import { threads } from './005-threads';

/** Applied in this order. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-units': units,
  '003-bookings': bookings,
  '004-reviews': reviews,
  '005-threads': threads,
};
