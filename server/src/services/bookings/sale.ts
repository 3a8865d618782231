import type { OfferTerms } from '@chalet/core/booking/price';
import type { Period, Timetable } from '@chalet/core/booking/slots';
import type { Halalas } from '@chalet/core/money';
import { riyadhDay } from '@chalet/core/riyadh-time';
import type { UnitSnapshot } from '@chalet/core/wire/bookings';
import type { Unit } from '@chalet/core/wire/units';
import { queryOne, sql } from '../../config/sql';
import { notFound } from '../../errors';
import { offersSql } from '../units/offer-sql';
import { balanceSql } from '../wallet/wallet';
import type { BookingRecord } from './records';
import { overlaps, takesItsSlot } from './taken-sql';

type UnitTerms = Timetable &
  UnitSnapshot &
  Pick<Unit, 'status' | 'termsVersion' | 'policyText' | 'cancelTiers'> & { basePrice: Halalas };

type Parties = Pick<
  BookingRecord,
  'ownerGroupId' | 'ownerId' | 'ownerName' | 'ownerPhone' | 'customerName' | 'customerPhone'
> & { acceptsTransfer: boolean };

interface Standing {
  offers: OfferTerms[];
  balance: Halalas;
  unconfirmed: number;
  /** The bookings in the way, some of which may be holds that have lapsed. */
  overlapping: { id: string; lapsed: boolean }[];
}

/** All that decides whether, and at what price, a customer can book a period. */
export type Sale = UnitTerms & Parties & Standing;

/**
 * The unit's lock makes rivals for its times take turns. The customer's does the same for their
 * wallet and their count of unconfirmed bookings.
 */
export async function lockSale(
  customerId: string,
  { unitId, start, end }: Period & { unitId: string },
  at: Date,
): Promise<Sale> {
  const [terms, standing] = await Promise.all([
    queryOne<UnitTerms & Parties>(sql`
      SELECT u.status, u.terms_version, u.base_price, u.price_unit, u.opens_at, u.closes_at,
        u.blackout_dates::text[], u.policy_text, u.cancel_tiers,
        u.name, u.category, u.city, u.address, u.lat, u.lng, u.description, u.amenities, u.photos,
        u.owner_group_id, g.user_id AS owner_id, g.legal_name AS owner_name,
        g.iban <> '' AS accepts_transfer, owner.phone AS owner_phone,
        customer.name AS customer_name, customer.phone AS customer_phone
      FROM units u
      JOIN owner_groups g ON g.id = u.owner_group_id
      JOIN users owner ON owner.id = g.user_id
      JOIN users customer ON customer.id = ${customerId} AND customer.deleted_at IS NULL
      WHERE u.id = ${unitId}
      FOR NO KEY UPDATE OF u, customer`),
    // A statement of its own, so that it sees what the locks' last holders committed.
    queryOne<Standing>(sql`
      SELECT ${balanceSql(customerId)} AS balance,
        (SELECT ${offersSql(riyadhDay(start))} FROM units u WHERE u.id = ${unitId}) AS offers,
        (SELECT count(*) FROM bookings b
         WHERE b.customer_id = ${customerId} AND ${takesItsSlot(at)}
           AND b.state IN ('pending_payment', 'awaiting_verification')) AS unconfirmed,
        (SELECT coalesce(json_agg(json_build_object(
           'id', b.id, 'lapsed', NOT ${takesItsSlot(at)})), '[]')
         FROM bookings b
         WHERE b.unit_id = ${unitId} AND b.state NOT IN ('cancelled', 'rejected')
           AND ${overlaps({ start, end })}) AS overlapping`),
  ]);
  if (!terms || !standing) throw notFound();
  return { ...terms, ...standing };
}
