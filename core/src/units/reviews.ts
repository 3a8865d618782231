import { millisecondsInDay } from 'date-fns/constants';

export const REVIEW_DAYS = 30;
export const MOST_STARS = 5;

export function isReviewWindowOpen(stayEnd: Date, now: Date): boolean {
  return now.getTime() - stayEnd.getTime() <= REVIEW_DAYS * millisecondsInDay;
}
