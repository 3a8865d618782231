import { queryOne, sql } from '../../config/sql';
import type { PhotoRule } from '../photos/photo-rule';
import { visibleTo } from './records';

/** A receipt, or a unit's photo as it was promised, is for the booking's parties and agents. */
export const maySeeBookingPhoto: PhotoRule = async ({ url, uploaderId }, viewer) => {
  if (!viewer) return false;
  const booking = await queryOne(sql`
    SELECT b.id FROM bookings b
    WHERE ${visibleTo(viewer)} AND (
      b.receipt_url = ${url} OR (b.owner_id = ${uploaderId} AND b.unit_snapshot -> 'photos' ? ${url})
    ) LIMIT 1`);
  return booking !== undefined;
};
