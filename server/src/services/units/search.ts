import { checkMaxPrice } from '@chalet/core/input/unit';
import { LIMITS } from '@chalet/core/limits';
import type { Halalas } from '@chalet/core/money';
import { riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { Page } from '@chalet/core/wire/common';
import type { UnitSort } from '@chalet/core/wire/units';
import { NIL } from 'uuid';
import { now } from '../../config/clock';
import { query, sql, unplanned, type Sql } from '../../config/sql';
import { invalid } from '../../errors';
import { keyset, limitSql, type Paging } from '../paging';
import { bestOfferSql } from './offer-sql';
import { CARD_COLUMNS, summaryColumns, type UnitSummaryRow } from './read';
import { indexedSql, rowByRowSql, type Filters } from './search-filters';

export interface Search extends Filters, Paging {
  minPrice: Halalas;
  maxPrice: Halalas;
  hasOffer?: boolean;
  sort: UnitSort;
}

interface Found extends UnitSummaryRow {
  sortKey: number | Date;
}

type After = readonly [sortKey: unknown, id: string];

/**
 * The same condition, in a form that the planner expects nearly every row to pass. Left to guess,
 * it sorts every unit where a few steps along an index would have filled the page.
 */
function likely(condition: Sql): Sql {
  return sql`nullif(${condition}, false) IS NOT NULL`;
}

/** The next units by rating or by date, highest first. */
function highest(search: Search, day: Day, after?: After): Sql {
  const { minPrice, maxPrice, hasOffer, sort } = search;
  const key = sort === 'rating' ? sql`u.rating_avg` : sql`u.created_at`;
  const reducedPrice = bestOfferSql(sql`reduced_price`, day);
  const price = hasOffer ? reducedPrice : sql`coalesce(${reducedPrice}, u.base_price)`;
  // A range, since BETWEEN would look the offer up twice.
  const priceFits =
    hasOffer || minPrice > 0 || maxPrice < LIMITS.largestAmount
      ? sql`u.base_price >= ${minPrice}
          AND u.base_price * (100 - u.deepest_offer) / 100 <= ${maxPrice}
          AND ${price} <@ int8range(${minPrice}, ${maxPrice}, '[]')`
      : sql`true`;
  return sql`
    SELECT ${summaryColumns(day)}, ${key} AS sort_key FROM units u
    WHERE ${indexedSql(search, sql`u.city`)} AND ${likely(rowByRowSql(search, priceFits))}
      ${after ? sql`AND (${key}, u.id) < (${after[0]}, ${after[1]})` : sql``}
    ORDER BY ${key} DESC, u.id DESC ${limitSql(search.limit)}`;
}

/**
 * The next units by the price on their card. No one index holds that price for every date, so this
 * merges the cheapest offers with the cheapest units that have none.
 */
function cheapest(search: Search, day: Day, after: After = [search.minPrice, NIL]): Sql {
  const inOrder = (city: Sql, price: Sql, id: Sql, isCardPrice: Sql): Sql => sql`
    ${indexedSql(search, city)} AND ${likely(rowByRowSql(search, isCardPrice))}
    AND (${price}, ${id}) > (${unplanned(sql`${after[0]}::bigint`)}, ${after[1]})
    AND ${price} <= ${unplanned(sql`${search.maxPrice}::bigint`)}
    ORDER BY ${price}, ${id} ${limitSql(search.limit)}`;
  const bestOffer = bestOfferSql(sql`id`, day);
  const reduced = sql`
    SELECT ${CARD_COLUMNS}, o.percent_off, o.reduced_price AS sort_key
    FROM offers o JOIN units u ON u.id = o.unit_id
    WHERE ${likely(sql`${day}::date BETWEEN o.starts_on AND o.ends_on`)}
      AND ${inOrder(sql`o.city`, sql`o.reduced_price`, sql`o.unit_id`, sql`o.id = ${bestOffer}`)}`;
  const full = sql`
    SELECT ${CARD_COLUMNS}, 0, u.base_price FROM units u
    WHERE ${inOrder(sql`u.city`, sql`u.base_price`, sql`u.id`, sql`${bestOffer} IS NULL`)}`;
  return search.hasOffer
    ? reduced
    : sql`(${reduced}) UNION ALL (${full}) ORDER BY sort_key, id ${limitSql(search.limit)}`;
}

/** Prices are those of the first date searched, or today's. */
export async function searchUnits(search: Search): Promise<Page<UnitSummaryRow>> {
  const maxPrice = checkMaxPrice(search.minPrice, search.maxPrice);
  if (!maxPrice.ok) throw invalid('maxPrice', maxPrice.problem);
  const order = keyset(`units by ${search.sort} from ${search.minPrice}`, (unit: Found) => [
    unit.sortKey,
    unit.id,
  ]);
  const day = search.from ?? search.to ?? riyadhDay(now());
  const select = search.sort === 'price' ? cheapest : highest;
  // Which index suits a name search depends on how rare its words are.
  const units = await query<Found>(select(search, day, order.after(search.cursor)), {
    replan: Boolean(search.q),
  });
  return order.page(units, search.limit);
}
