import * as reviews from '../controllers/reviews';
import { pageQuery } from '../schemas/fields';
import { reviewRequest } from '../schemas/reviews';
import { route, type Route } from './route';

export const reviewRoutes: Route[] = [
  route('GET /units/:id/reviews', "List a unit's reviews", 'anyone', reviews.ofUnit, {
    input: pageQuery,
  }),
  route('POST /reviews', 'Rate a completed stay', ['customer'], reviews.create, {
    input: reviewRequest,
    status: 201,
  }),
];
