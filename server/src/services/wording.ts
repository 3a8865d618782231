import { isolate, type Wording } from '@chalet/core/language';
import { formatMoney, type Halalas } from '@chalet/core/money';

const MOMENT: Intl.DateTimeFormatOptions = {
  timeZone: 'Asia/Riyadh',
  calendar: 'gregory',
  numberingSystem: 'latn',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
const english = new Intl.DateTimeFormat('en-GB', MOMENT);
const arabic = new Intl.DateTimeFormat('ar', MOMENT);

export function wordMoment(moment: Date): Wording {
  // As in the app, no comma follows the weekday.
  return { en: english.format(moment), ar: arabic.format(moment).replace(/^(\S+)،/, '$1') };
}

export function wordSum(amount: Halalas): Wording {
  return { en: formatMoney(amount, 'en'), ar: formatMoney(amount, 'ar') };
}

export function withReason(text: Wording, reason: string | undefined): Wording {
  if (!reason) return text;
  return {
    en: `${text.en} Reason: ${isolate(reason)}`,
    ar: `${text.ar} السبب: ${isolate(reason)}`,
  };
}
