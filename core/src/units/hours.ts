import { accept, refuse, type Parsed } from '../input/parsed';
import type { Category, PriceUnit, Unit } from '../wire/units';

export type Hours = Pick<Unit, 'opensAt' | 'closesAt'>;

export const DEFAULT_HOURS: Record<PriceUnit, Hours> = {
  day: { opensAt: '16:00', closesAt: '12:00' },
  hour: { opensAt: '00:00', closesAt: '00:00' },
};

export function priceUnitOf(category: Category): PriceUnit {
  return category === 'pitch' ? 'hour' : 'day';
}

/** A pitch may keep any hours. A later check-out would run into the next guest's day. */
export function checkHours(category: Category, hours: Hours): Parsed<Hours> {
  return priceUnitOf(category) === 'hour' || hours.closesAt <= hours.opensAt
    ? accept(hours)
    : refuse({
        en: `Check-out is on the next day, and cannot be later than check-in at ${hours.opensAt}.`,
        ar: `الخروج في اليوم التالي، ولا يكون بعد ساعة الدخول ${hours.opensAt}.`,
      });
}
