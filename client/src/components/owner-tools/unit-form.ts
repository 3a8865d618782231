import { earliestOpenDay } from '@chalet/core/booking/slots';
import type { City } from '@chalet/core/cities';
import { parseCity } from '@chalet/core/input/city';
import { UNIT_FIELDS } from '@chalet/core/input/unit';
import { toMoney } from '@chalet/core/money';
import { DEFAULT_HOURS } from '@chalet/core/units/hours';
import type { CancelTier, Unit, UnitRequest } from '@chalet/core/wire/units';
import type { UseFormReturn } from 'react-hook-form';
import { now } from '../../lib/clock';
import { valueOf } from '../ui/form';

type Numeric = 'lat' | 'lng' | 'areaM2' | 'capacity';
type TypedTier = Record<keyof CancelTier, string>;

/** A unit as its editor holds it: numbers stay as they were typed. */
export type UnitValues = Omit<
  Required<UnitRequest>,
  Numeric | 'city' | 'cancelTiers' | 'priceUnit'
> &
  Record<Numeric, string> & { city: City | null; cancelTiers: TypedTier[] };

export interface UnitFormProps {
  form: UseFormReturn<UnitValues>;
}

export const NEW_UNIT: UnitValues = {
  category: 'chalet',
  name: '',
  description: '',
  city: null,
  address: '',
  lat: '',
  lng: '',
  areaM2: '',
  capacity: '',
  amenities: [],
  photos: [],
  basePrice: '',
  ...DEFAULT_HOURS.day,
  policyText: '',
  cancelTiers: [
    { hoursBefore: '72', refundPercent: '100' },
    { hoursBefore: '24', refundPercent: '50' },
  ],
  blackoutDates: [],
};

export function toValues(unit: Unit): UnitValues {
  const { category, name, description, city, address, amenities, photos } = unit;
  const { basePrice, opensAt, closesAt, policyText } = unit;
  const earliest = earliestOpenDay(now());
  return {
    ...{ category, name, description, city, address, amenities, photos },
    ...{ basePrice, opensAt, closesAt, policyText },
    lat: String(unit.lat),
    lng: String(unit.lng),
    areaM2: String(unit.areaM2),
    capacity: String(unit.capacity),
    cancelTiers: unit.cancelTiers.map((tier) => ({
      hoursBefore: String(tier.hoursBefore),
      refundPercent: String(tier.refundPercent),
    })),
    blackoutDates: unit.blackoutDates.filter((day) => day >= earliest),
  };
}

/** The tiers that can be read so far. */
export function readTiers(typed: TypedTier[]): CancelTier[] {
  return typed.flatMap((tier) => {
    const hours = UNIT_FIELDS.hoursBefore(tier.hoursBefore);
    const percent = UNIT_FIELDS.refundPercent(tier.refundPercent);
    return hours.ok && percent.ok ? { hoursBefore: hours.value, refundPercent: percent.value } : [];
  });
}

/** For values that have passed their rules. */
export function toRequest(values: UnitValues): UnitRequest {
  return {
    ...values,
    city: valueOf(parseCity(values.city ?? '')),
    lat: valueOf(UNIT_FIELDS.lat(values.lat)),
    lng: valueOf(UNIT_FIELDS.lng(values.lng)),
    areaM2: valueOf(UNIT_FIELDS.areaM2(values.areaM2)),
    capacity: valueOf(UNIT_FIELDS.capacity(values.capacity)),
    basePrice: toMoney(valueOf(UNIT_FIELDS.basePrice(values.basePrice))),
    cancelTiers: readTiers(values.cancelTiers),
  };
}
