import type { Instant } from '../riyadh-time';

/** POST /reviews */
export interface ReviewRequest {
  bookingId: string;
  stars: number;
  text?: string;
}

/** A row of GET /units/:id/reviews. */
export interface Review extends Required<ReviewRequest> {
  id: string;
  unitId: string;
  authorName: string | null;
  createdAt: Instant;
}
