import { CITIES, type City } from '@chalet/core/cities';
import { leftToRight, type Language } from '@chalet/core/language';
import { formatMoney, toHalalas, type Halalas, type Money } from '@chalet/core/money';
import {
  atRiyadhHour,
  daysBetween,
  riyadhClock,
  riyadhDay,
  type Day,
  type Instant,
} from '@chalet/core/riyadh-time';
import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { arSA } from 'date-fns/locale/ar-SA';
import { enUS } from 'date-fns/locale/en-US';
import { now } from '../lib/clock';
import { i18n } from './i18n';
import { useLanguage } from './use-language';

type Moment = Date | Instant;

/** Every date is Gregorian and every time Riyadh's, whatever the phone is set to. */
export interface Format {
  /** "Thu 11 Feb", with the year if it is not this one. */
  day: (day: Day) => string;
  /** "Thursday 11 February 2027" */
  fullDay: (day: Day) => string;
  /** "11 Feb" */
  shortDay: (day: Day) => string;
  /** "Today", "Yesterday", "Tomorrow", or else as `day`. */
  nearDay: (day: Day) => string;
  /** "February 2027", from a day or from "2027-02". */
  month: (day: Day) => string;
  /** The Umm al-Qura date: "4 Ramadan 1448 AH". */
  hijri: (day: Day) => string;
  /** "Shaban – Ramadan 1448 AH" */
  hijriMonths: (first: Day, last: Day) => string;
  date: (moment: Moment) => string;
  /** "16:00" */
  time: (moment: Moment) => string;
  /** "Thu 11 Feb, 16:00" */
  dateTime: (moment: Moment) => string;
  /** "18:00–20:00" */
  timeRange: (start: Moment, end: Moment) => string;
  /** "Thu 11 Feb – Sat 13 Feb" */
  dayRange: (first: Day, last: Day) => string;
  /** Its two largest parts: "2 h 5 min". */
  duration: (minutes: number) => string;
  /** "Just now", "5 min ago", then the day and time. */
  ago: (moment: Moment, from?: Date) => string;
  money: (amount: Money | Halalas) => string;
  /** "+966 55 123 4567" */
  phone: (phone: string) => string;
  city: (city: City) => string;
}

const STYLES = {
  ar: { locale: arSA, weekday: 'EEEE', date: 'd MMMM', comma: '، ', and: ' و' },
  en: { locale: enUS, weekday: 'EEE', date: 'd MMM', comma: ', ', and: ' ' },
};

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function createFormat(language: Language): Format {
  const t = i18n.getFixedT(language);
  const { locale, weekday, date, comma, and } = STYLES[language];

  const print = (moment: Moment, pattern: string): string =>
    format(riyadhClock(moment), pattern, { locale });
  const printDay = (day: Day, pattern: string): string => print(atRiyadhHour(day, 0), pattern);
  const time = (moment: Moment): string => print(moment, 'HH:mm');

  function day(value: Day): string {
    const thisYear = value.slice(0, 4) === riyadhDay(now()).slice(0, 4);
    return printDay(value, `${weekday} ${date}${thisYear ? '' : ' yyyy'}`);
  }

  function hijriParts(value: Day): { day: number; month?: string; year: number } {
    const hijri = toCalendar(parseDate(value), new IslamicUmalquraCalendar());
    const month = t('common.time.hijriMonths', { returnObjects: true })[hijri.month - 1];
    return { day: hijri.day, month, year: hijri.year };
  }

  function nearDay(value: Day): string {
    const name = NEAR_DAYS[daysBetween(riyadhDay(now()), value) + 1];
    return name ? t(`common.time.${name}`) : day(value);
  }

  return {
    day,
    nearDay,
    time,
    fullDay: (value) => printDay(value, 'EEEE d MMMM yyyy'),
    shortDay: (value) => printDay(value, date),
    month: (value) => printDay(value, 'MMMM yyyy'),
    hijri: (value) => t('common.time.hijriDate', hijriParts(value)),
    hijriMonths(first, last) {
      const { month, year } = hijriParts(last);
      const months = [...new Set([hijriParts(first).month, month])].join(' – ');
      return t('common.time.hijriDate', { day: '', month: months, year }).trim();
    },
    date: (moment) => day(riyadhDay(moment)),
    dateTime: (moment) => day(riyadhDay(moment)) + comma + time(moment),
    timeRange: (start, end) => leftToRight(`${time(start)}–${time(end)}`),
    dayRange: (first, last) => (first === last ? day(first) : `${day(first)} – ${day(last)}`),
    duration(minutes) {
      const whole = Math.round(minutes);
      const parts = [
        { unit: 'days', count: Math.floor(whole / (24 * 60)) },
        { unit: 'hours', count: Math.floor(whole / 60) % 24 },
        { unit: 'minutes', count: whole < 24 * 60 ? whole % 60 : 0 },
      ] as const;
      const words = parts
        .filter(({ count }) => count > 0)
        .map(({ unit, count }) => t(`common.duration.${unit}`, { count }));
      return words.join(and) || t('common.duration.underMinute');
    },
    ago(moment, from = now()) {
      const count = differenceInMinutes(from, moment);
      if (count < 1) return t('common.time.justNow');
      return count < 60
        ? t('common.time.ago', { duration: t('common.duration.minutes', { count }) })
        : nearDay(riyadhDay(moment)) + comma + time(moment);
    },
    money: (amount) =>
      formatMoney(typeof amount === 'string' ? toHalalas(amount) : amount, language),
    phone: (phone) => leftToRight(phone.replace(/^(\+966)(\d\d)(\d{3})/, '$1 $2 $3 ')),
    city: (city) => CITIES[city][language],
  };
}

export const FORMATS: Record<Language, Format> = { ar: createFormat('ar'), en: createFormat('en') };

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
