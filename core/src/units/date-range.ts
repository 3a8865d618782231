import { accept, refuse, type Parsed } from '../input/parsed';
import type { Day } from '../riyadh-time';

/** The most dates that one search may ask to be free. */
export const MOST_SEARCH_DAYS = 31;

export function checkLastDay(first: Day, last: Day): Parsed<Day> {
  return last >= first
    ? accept(last)
    : refuse({
        en: 'The last date cannot come before the first.',
        ar: 'لا يكون التاريخ الأخير قبل التاريخ الأول.',
      });
}
