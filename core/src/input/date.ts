import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { leftToRight } from '../language';
import type { Day } from '../riyadh-time';
import { plainDigits } from './digits';
import { accept, refuse, type Parsed } from './parsed';

const DAY = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-][01]\d(:?\d\d)?)$/;

export function parseDay(typed: string): Parsed<Day> {
  const day = plainDigits(typed);
  return DAY.test(day) && isValid(parseISO(day))
    ? accept(day)
    : refuse({
        en: 'Write a real date as year-month-day, like 2027-02-10.',
        ar: `اكتب تاريخًا صحيحًا بالسنة ثم الشهر ثم اليوم، مثل ${leftToRight('2027-02-10')}.`,
      });
}

/** A time with no offset is refused: it would mean a different moment in each zone. */
export function parseInstant(typed: string): Parsed<Date> {
  const text = plainDigits(typed);
  return INSTANT.test(text) && isValid(parseISO(text))
    ? accept(parseISO(text))
    : refuse({
        en: 'Write a real date and time with its offset, like 2027-02-10T16:00:00+03:00.',
        ar: `اكتب تاريخًا ووقتًا صحيحين مع فرق التوقيت، مثل ${leftToRight('2027-02-10T16:00:00+03:00')}.`,
      });
}
