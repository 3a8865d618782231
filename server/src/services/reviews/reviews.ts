import { isReviewWindowOpen, REVIEW_DAYS } from '@chalet/core/units/reviews';
import type { BookingState } from '@chalet/core/wire/bookings';
import type { Page } from '@chalet/core/wire/common';
import type { Review, ReviewRequest } from '@chalet/core/wire/reviews';
import { MAX } from 'uuid';
import { now } from '../../config/clock';
import { newId } from '../../config/ids';
import { enqueue, query, queryOne, sql } from '../../config/sql';
import { transaction } from '../../config/transaction';
import { conflict, notFound } from '../../errors';
import { publishChanges } from '../../realtime/bus';
import type { Caller } from '../accounts/caller';
import { keyset, type Paging } from '../paging';
import { announceUnit } from '../units/change';

export interface ReviewRow extends Omit<Review, 'createdAt'> {
  createdAt: Date;
}

interface Stay {
  unitId: string;
  ownerGroupId: string;
  ownerId: string;
  state: BookingState;
  endsAt: Date;
}

async function findReviewableStay(customer: Caller, bookingId: string): Promise<Stay> {
  const stay = await queryOne<Stay>(sql`
    SELECT b.unit_id, b.owner_group_id, b.owner_id, b.state, b.ends_at
    FROM bookings b JOIN units u ON u.id = b.unit_id
    WHERE b.id = ${bookingId} AND b.customer_id = ${customer.id} FOR NO KEY UPDATE OF u`);
  if (!stay) throw notFound();
  if (stay.state !== 'completed') {
    throw conflict('not_completed', {
      en: 'Only a completed stay can be rated.',
      ar: 'لا يمكن تقييم الحجز إلا بعد اكتماله.',
    });
  }
  if (!isReviewWindowOpen(stay.endsAt, now())) {
    throw conflict('review_too_late', {
      en: `A stay can be rated for ${REVIEW_DAYS} days after it ends.`,
      ar: `يمكن تقييم الحجز خلال ${REVIEW_DAYS} يومًا من انتهائه.`,
    });
  }
  return stay;
}

export function addReview(customer: Caller, request: ReviewRequest): Promise<ReviewRow> {
  const { bookingId, stars, text = '' } = request;
  return transaction(async () => {
    const { unitId, ownerGroupId, ownerId } = await findReviewableStay(customer, bookingId);
    const review = await queryOne<ReviewRow>(sql`
      INSERT INTO reviews (id, booking_id, unit_id, customer_id, stars, text, created_at)
      VALUES (${newId()}, ${bookingId}, ${unitId}, ${customer.id}, ${stars}, ${text}, ${now()})
      ON CONFLICT (booking_id) DO NOTHING
      RETURNING id, booking_id, unit_id, stars, text, created_at`);
    if (!review) {
      throw conflict('already_reviewed', {
        en: 'You have already rated this stay.',
        ar: 'سبق أن قيّمت هذا الحجز.',
      });
    }
    const counted = sql`star_total = star_total + ${stars}, rating_count = rating_count + 1`;
    enqueue(sql`UPDATE units SET ${counted} WHERE id = ${unitId}`);
    enqueue(sql`UPDATE owner_groups SET ${counted} WHERE id = ${ownerGroupId}`);
    announceUnit(unitId, ownerId);
    publishChanges([customer.id, ownerId], [{ kind: 'booking', id: bookingId }]);
    return { ...review, authorName: customer.name };
  });
}

const reviews = keyset('reviews', (review: ReviewRow) => [review.id]);

/** Newest first. They stay readable after their unit is hidden or deleted. */
export async function listReviews(
  unitId: string,
  { cursor, limit }: Paging,
): Promise<Page<ReviewRow>> {
  const [before] = reviews.after(cursor) ?? [MAX];
  const rows = await query<ReviewRow>(sql`
    SELECT r.id, r.booking_id, r.unit_id, r.stars, r.text, r.created_at, author.name AS author_name
    FROM reviews r JOIN users author ON author.id = r.customer_id
    WHERE r.unit_id = ${unitId} AND r.id < ${before} ORDER BY r.id DESC LIMIT ${limit + 1}`);
  if (rows.length === 0 && !(await queryOne(sql`SELECT id FROM units WHERE id = ${unitId}`))) {
    throw notFound();
  }
  return reviews.page(rows, limit);
}
