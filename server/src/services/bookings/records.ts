import type { Progress } from '@chalet/core/booking/actions';
import type { ComplaintSummary } from '@chalet/core/wire/threads';
import { queryOne, sql, type Sql } from '../../config/sql';
import { notFound } from '../../errors';
import { BOOKING_COLUMNS, type BookingRow } from '../../models/booking';
import type { Caller } from '../accounts/caller';
import { complaintSummarySql } from '../tickets/booking-link';

type Viewer = Pick<Caller, 'id' | 'role'>;

/** A booking with all that an answer about it needs, so that no act reads it twice. */
export interface BookingRecord extends BookingRow {
  customerName: string | null;
  customerPhone: string | null;
  ownerName: string | null;
  ownerPhone: string | null;
  reviewStars: number | null;
  /** As far as the viewer may know of it. */
  complaint: ComplaintSummary | null;
  /** Whether an agent may have it on screen. */
  disputed: boolean;
}

export type BookingProgress = Progress & Pick<BookingRow, 'endReason'>;

export function visibleTo(viewer: Viewer | undefined): Sql {
  if (viewer?.role === 'customer') return sql`b.customer_id = ${viewer.id}`;
  return viewer?.role === 'owner' ? sql`b.owner_id = ${viewer.id}` : sql`true`;
}

async function readRecord(
  id: string,
  viewer: Viewer | undefined,
  lock: Sql,
): Promise<BookingRecord> {
  const partyId = viewer && viewer.role !== 'agent' ? viewer.id : null;
  const record = await queryOne<BookingRecord>(sql`
    SELECT ${BOOKING_COLUMNS}, customer.name AS customer_name, customer.phone AS customer_phone,
      nullif(g.legal_name, '') AS owner_name, owner.phone AS owner_phone,
      (SELECT stars FROM reviews WHERE booking_id = b.id) AS review_stars,
      ${complaintSummarySql(sql`b`, partyId)} AS complaint,
      EXISTS (SELECT FROM threads WHERE booking_id = b.id AND ticket_type = 'complaint') AS disputed
    FROM bookings b
    JOIN users customer ON customer.id = b.customer_id
    JOIN users owner ON owner.id = b.owner_id
    JOIN owner_groups g ON g.id = b.owner_group_id
    WHERE b.id = ${id} AND ${visibleTo(viewer)} ${lock}`);
  if (!record) throw notFound();
  return record;
}

/** Someone else's booking is not found. */
export function findBooking(id: string, viewer: Viewer): Promise<BookingRecord> {
  return readRecord(id, viewer, sql``);
}

/** All that decides whether an act is open, for a fraction of the cost of the whole record. */
export async function findProgress(id: string, viewer: Viewer): Promise<BookingProgress> {
  const progress = await queryOne<BookingProgress>(sql`
    SELECT b.state, b.method, b.starts_at AS start, b.total, b.paid_by, b.hold_until,
      b.transfer_started_at, b.verify_by, b.end_reason
    FROM bookings b WHERE b.id = ${id} AND ${visibleTo(viewer)}`);
  if (!progress) throw notFound();
  return progress;
}

/** Holds the booking until the open transaction ends. With no viewer, the server itself acts. */
export function lockBooking(id: string, viewer?: Viewer): Promise<BookingRecord> {
  return readRecord(id, viewer, sql`FOR NO KEY UPDATE OF b`);
}
