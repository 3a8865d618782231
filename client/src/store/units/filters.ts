import type { City } from '@chalet/core/cities';
import { parseCity } from '@chalet/core/input/city';
import { parseDay } from '@chalet/core/input/date';
import type { Parsed } from '@chalet/core/input/parsed';
import { FILTER_FIELDS } from '@chalet/core/input/unit';
import { toMoney, type Money } from '@chalet/core/money';
import type { Day } from '@chalet/core/riyadh-time';
import { CATEGORIES, UNIT_SORTS, type Category, type UnitSort } from '@chalet/core/wire/units';

/** A search as both the screen's address and the server's query spell it. */
export type SearchFilters = {
  q?: string;
  category?: Category;
  sort?: UnitSort;
  city?: City;
  from?: Day;
  to?: Day;
  minPrice?: Money;
  maxPrice?: Money;
  minArea?: string;
  minRating?: string;
  capacity?: string;
  /** Comma-separated. */
  amenities?: string;
  hasOffer?: boolean;
};

type TypedFilters = Partial<Record<keyof SearchFilters, string | boolean | null>>;

/** Cleans what was typed or came in a link. Every key is present, so that a merge clears the rest. */
export function readFilters(typed: TypedFilters = {}): SearchFilters {
  function read<Value, Spelled>(
    key: keyof SearchFilters,
    parse: (text: string) => Parsed<Value>,
    spell: (value: Value) => Spelled,
  ): Spelled | undefined {
    const parsed = parse(String(typed[key] ?? ''));
    return (parsed.ok && spell(parsed.value)) || undefined;
  }

  const from = read('from', parseDay, String);
  const to = read('to', parseDay, String);
  return {
    q: read('q', FILTER_FIELDS.q, String),
    category: CATEGORIES.find((category) => category === typed.category),
    sort: UNIT_SORTS.find((sort) => sort === typed.sort),
    city: read('city', parseCity, (city) => city),
    from: from ?? to,
    to: from && to,
    minPrice: read('minPrice', FILTER_FIELDS.price, toMoney),
    maxPrice: read('maxPrice', FILTER_FIELDS.price, toMoney),
    minArea: read('minArea', FILTER_FIELDS.size, String),
    minRating: read('minRating', FILTER_FIELDS.minRating, String),
    capacity: read('capacity', FILTER_FIELDS.size, String),
    amenities: read('amenities', FILTER_FIELDS.amenities, (list) => list.join(',')),
    hasOffer: String(typed.hasOffer) === 'true' || undefined,
  };
}
