import { LIMITS } from '@chalet/core/limits';
import { MOST_STARS } from '@chalet/core/units/reviews';
import type { ReviewRequest } from '@chalet/core/wire/reviews';
import Joi from 'joi';
import { id, optionalText, wholeNumber } from './fields';

export const reviewRequest = Joi.object<ReviewRequest>({
  bookingId: id.required(),
  stars: wholeNumber({ min: 1, max: MOST_STARS }).required(),
  text: optionalText(LIMITS.reviewLength),
});
