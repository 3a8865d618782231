import type { Page } from '@chalet/core/wire/common';
import type { Review, ReviewRequest } from '@chalet/core/wire/reviews';
import { mapPage, type Paging } from '../services/paging';
import { addReview, listReviews, type ReviewRow } from '../services/reviews/reviews';
import type { Call } from './call';

export function toReview(review: ReviewRow): Review {
  const { id, bookingId, unitId, stars, text, authorName, createdAt } = review;
  return { id, bookingId, unitId, stars, text, authorName, createdAt: createdAt.toISOString() };
}

export async function create({ caller, input }: Call<ReviewRequest>): Promise<Review> {
  return toReview(await addReview(caller, input));
}

export async function ofUnit({ id, input }: Call<Paging, null>): Promise<Page<Review>> {
  return mapPage(await listReviews(id, input), toReview);
}
