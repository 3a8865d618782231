import { daysBetween, type Day } from '@chalet/core/riyadh-time';
import { checkLastDay, MOST_SEARCH_DAYS } from '@chalet/core/units/date-range';
import type { UnitSearch } from '@chalet/core/wire/units';
import { now } from '../../config/clock';
import { joinSql, sql, type Sql } from '../../config/sql';
import { invalid } from '../../errors';
import { containsWords } from '../contains-words';
import { freeOnEveryDateSql } from './free-sql';

export type Filters = Omit<
  UnitSearch,
  'minPrice' | 'maxPrice' | 'hasOffer' | 'sort' | 'cursor' | 'limit'
>;

function freeBetween(from: Day, to: Day): Sql {
  const lastDay = checkLastDay(from, to);
  if (!lastDay.ok) throw invalid('to', lastDay.problem);
  if (daysBetween(from, to) >= MOST_SEARCH_DAYS) {
    throw invalid('to', {
      en: `Search ${MOST_SEARCH_DAYS} days at most at a time.`,
      ar: `ابحث في ${MOST_SEARCH_DAYS} يومًا على الأكثر كل مرة.`,
    });
  }
  return freeOnEveryDateSql(from, to, now());
}

/** The filters that an index can answer, as a condition on the unit `u`. */
export function indexedSql({ city, ownerGroupId, q }: Filters, cityColumn: Sql): Sql {
  const conditions = [sql`u.status = 'active'`];
  if (city) conditions.push(sql`${cityColumn} = ${city}`);
  if (ownerGroupId) conditions.push(sql`u.owner_group_id = ${ownerGroupId}`);
  if (q) conditions.push(containsWords(sql`u.name_key`, q));
  return joinSql(conditions, ' AND ');
}

/**
 * The filters that are tried on each unit `u` in turn, the quickest first. An unset one takes a
 * value that lets everything through, so that searches share a few prepared statements.
 */
export function rowByRowSql(filters: Filters, priceFits: Sql): Sql {
  const { category, minArea = 0, minRating = 0, capacity = 0, amenities = [] } = filters;
  const from = filters.from ?? filters.to;
  return sql`
    u.category = coalesce(${category}, u.category)
    AND u.area_m2 >= ${minArea} AND u.rating_avg >= ${minRating} AND u.capacity >= ${capacity}
    AND u.amenities @> ${amenities} AND ${priceFits}
    ${from ? sql`AND ${freeBetween(from, filters.to ?? from)}` : sql``}`;
}
