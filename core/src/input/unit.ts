import { LIMITS } from '../limits';
import { hourOfDay, type HourOfDay } from '../riyadh-time';
import { AMENITIES } from '../wire/units';
import { plainDigits } from './digits';
import { parseAmount, parseDecimal, parseWholeNumber, type Range } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { parseOptionalText, parseText } from './text';

export const UNIT_LIMITS = {
  amenities: 40,
  cancelTiers: 8,
  blackoutDates: 600,
  offers: 50,
} as const;

export function parseHourOfDay(typed: string): Parsed<HourOfDay> {
  const hour = /^([01]?\d|2[0-4]):00$/.exec(plainDigits(typed))?.[1];
  return hour
    ? accept(hourOfDay(Number(hour)))
    : refuse({
        en: 'Write a time on the hour, like 16:00.',
        ar: 'اكتب وقتًا عند رأس الساعة، مثل 16:00.',
      });
}

type NumberParser = (typed: string | number) => Parsed<number>;
type TextParser = (typed: string) => Parsed<string>;

function whole(range: Range): NumberParser {
  return (typed) => parseWholeNumber(typed, range);
}

function decimal(range: Range): NumberParser {
  return (typed) => parseDecimal(typed, range);
}

function text(maxLength: number, parse = parseText): TextParser {
  return (typed) => parse(typed, maxLength);
}

/** "Wi-Fi" and "Prayer room" are the listed amenities. Any other stays as typed. */
function amenityOf(name: string): string {
  const letters = (spelling: string): string => spelling.toLowerCase().replace(/[\s_-]/g, '');
  return AMENITIES.find((listed) => letters(listed) === letters(name)) ?? name.trim();
}

function parseAmenity(typed: string): Parsed<string> {
  const name = parseText(typed, 40);
  return name.ok ? accept(amenityOf(name.value)) : name;
}

/** How each typed field of a unit, its tiers and its offers is read. */
export const UNIT_FIELDS = {
  name: text(LIMITS.nameLength),
  description: text(LIMITS.longTextLength, parseOptionalText),
  address: text(300, parseOptionalText),
  policyText: text(LIMITS.longTextLength),
  amenity: parseAmenity,
  // The Kingdom's bounds, which also catch a swapped pair.
  lat: decimal({ min: 16, max: 33 }),
  lng: decimal({ min: 34, max: 56 }),
  areaM2: whole({ min: 1, max: 1_000_000 }),
  capacity: whole({ min: 1, max: 100_000 }),
  basePrice: (typed: string | number): Parsed<number> => parseAmount(typed),
  hoursBefore: whole({ min: 0, max: 13_000 }),
  refundPercent: whole({ min: 0, max: 100 }),
  percentOff: whole({ min: 1, max: 90 }),
};

function parseAmenities(typed: string): Parsed<string[]> {
  const list = parseOptionalText(typed, LIMITS.longTextLength);
  if (!list.ok) return list;
  return accept(list.value.split(/[,،]/).map(amenityOf).filter(Boolean));
}

/** How each typed filter of a search is read. */
export const FILTER_FIELDS = {
  price: (typed: string | number): Parsed<number> => parseAmount(typed, { min: 0 }),
  size: whole({ min: 0, max: 1_000_000 }),
  minRating: decimal({ min: 0, max: 5 }),
  amenities: parseAmenities,
  q: text(LIMITS.nameLength, parseOptionalText),
};

export function checkMaxPrice(minPrice: number, maxPrice: number): Parsed<number> {
  return maxPrice >= minPrice
    ? accept(maxPrice)
    : refuse({
        en: 'The highest price cannot be below the lowest.',
        ar: 'لا يكون أعلى سعر أقل من أدنى سعر.',
      });
}
