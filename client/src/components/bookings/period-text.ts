import { countSlots, type Period } from '@chalet/core/booking/slots';
import { riyadhDay } from '@chalet/core/riyadh-time';
import type { PriceUnit } from '@chalet/core/wire/units';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';

/** "Thu 11 Feb – Sat 13 Feb", or for a pitch "Thu 11 Feb · 18:00–20:00". */
export function periodText(format: Format, priceUnit: PriceUnit, { start, end }: Period): string {
  return priceUnit === 'day'
    ? format.dayRange(riyadhDay(start), riyadhDay(end))
    : `${format.date(start)} · ${format.timeRange(start, end)}`;
}

/** "2 days", "1 hour" */
export function lengthText(t: TFunction, priceUnit: PriceUnit, period: Period): string {
  return t(`common.${priceUnit}s`, { count: countSlots(priceUnit, period) });
}
