import { bestPercentOff } from '@chalet/core/booking/price';
import type { Halalas } from '@chalet/core/money';
import { riyadhDay, type Day } from '@chalet/core/riyadh-time';
import type { Page } from '@chalet/core/wire/common';
import type { Unit, UnitSummary } from '@chalet/core/wire/units';
import { now } from '../../config/clock';
import { query, sql, type Sql } from '../../config/sql';
import { notFound } from '../../errors';
import type { OwnerGroupRow } from '../../models/owner-group';
import type { Caller } from '../accounts/caller';
import { keyset, type Paging } from '../paging';
import { bestOfferSql, offersSql } from './offer-sql';

export interface UnitSummaryRow extends Omit<UnitSummary, 'basePrice' | 'priceFrom' | 'createdAt'> {
  basePrice: Halalas;
  createdAt: Date;
}

export interface UnitRow extends UnitSummaryRow, Omit<Unit, keyof UnitSummary | 'owner'> {
  group: OwnerGroupRow;
}

// Arrays come as JSON, which Node reads much faster than PostgreSQL's array syntax.
export const CARD_COLUMNS = sql`
  u.id, u.owner_group_id, u.category, u.name, u.city, u.lat, u.lng, u.area_m2, u.capacity,
  to_json(u.amenities) AS amenities, to_json(u.photos) AS photos, u.base_price, u.price_unit,
  u.status, u.sent_back_reason, u.rating_avg, u.rating_count, u.created_at`;

/** The columns of a `UnitSummaryRow` for the unit `u`, with its offer on a date. */
export function summaryColumns(day: Day): Sql {
  return sql`${CARD_COLUMNS}, coalesce(${bestOfferSql(sql`percent_off`, day)}, 0) AS percent_off`;
}

/** Whole units, with their offers and owners, in one statement. `rest` follows its FROM clause. */
export async function selectUnits(rest: Sql): Promise<UnitRow[]> {
  const today = riyadhDay(now());
  const units = await query<UnitRow>(sql`
    SELECT ${CARD_COLUMNS}, u.description, u.address, u.policy_text,
      u.cancel_tiers, to_json(u.blackout_dates) AS blackout_dates, u.opens_at, u.closes_at,
      u.terms_version, ${offersSql(today)} AS offers,
      json_build_object(
        'id', g.id, 'userId', g.user_id, 'legalName', g.legal_name, 'description', g.description,
        'commercialRegNo', g.commercial_reg_no, 'bankName', g.bank_name, 'iban', g.iban,
        'verified', g.verified, 'rating', g.rating, 'ratingCount', g.rating_count) AS "group"
    FROM units u JOIN owner_groups g ON g.id = u.owner_group_id ${rest}`);
  for (const unit of units) unit.percentOff = bestPercentOff(unit.offers, today);
  return units;
}

/** A unit that is not on sale exists only for its owner and for agents. */
export async function readUnit(viewer: Caller | null, id: string): Promise<UnitRow> {
  const [unit] = await selectUnits(sql`WHERE u.id = ${id} AND u.deleted_at IS NULL`);
  if (!unit) throw notFound();
  const isInsider = viewer?.role === 'agent' || viewer?.id === unit.group.userId;
  if (unit.status !== 'active' && !isInsider) throw notFound();
  return unit;
}

const ownUnits = keyset('own units', (unit: UnitSummaryRow) => [unit.createdAt, unit.id]);

export async function listOwnUnits(
  owner: Caller,
  { cursor, limit }: Paging,
): Promise<Page<UnitSummaryRow>> {
  const after = ownUnits.after(cursor);
  const units = await query<UnitSummaryRow>(sql`
    SELECT ${summaryColumns(riyadhDay(now()))} FROM units u
    WHERE u.owner_group_id = (SELECT id FROM owner_groups WHERE user_id = ${owner.id})
      AND u.deleted_at IS NULL
      ${after ? sql`AND (u.created_at, u.id) < (${after[0]}, ${after[1]})` : sql``}
    ORDER BY u.created_at DESC, u.id DESC LIMIT ${limit + 1}`);
  return ownUnits.page(units, limit);
}
