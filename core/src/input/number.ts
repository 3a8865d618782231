import { LIMITS } from '../limits';
import { formatMoney, toHalalas, type Halalas } from '../money';
import { plainDigits } from './digits';
import { accept, refuse, type Parsed } from './parsed';

export interface Range {
  min: number;
  max: number;
}

const CURRENCY_WORD = /^(sar|sr|ر\.س\.?|ريال|﷼)|(sar|sr|ر\.س\.?|ريال|﷼)$/i;

/** A number as JavaScript spells it. A comma counts only where it separates thousands. */
function parseNumeral(typed: string | number): Parsed<string> {
  const numeral = plainDigits(String(typed))
    .replace(/٫/g, '.')
    .replace(/[٬،\s]/g, ',')
    .replace(/^−/, '-');
  if (/^-?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/.test(numeral)) {
    return accept(numeral.replace(/,/g, ''));
  }
  return /^-?[\d.,]+$/.test(numeral) && numeral.includes(',')
    ? refuse({
        en: 'A comma only separates thousands. Use a point for decimals, like 12.50.',
        ar: 'الفاصلة لفصل الآلاف فقط. استخدم النقطة للكسور، مثل 12.50.',
      })
    : refuse({ en: 'Write a number using digits only.', ar: 'اكتب عددًا بالأرقام فقط.' });
}

export function parseDecimal(typed: string | number, { min, max }: Range): Parsed<number> {
  const numeral = parseNumeral(typed);
  if (!numeral.ok) return numeral;
  const value = Number(numeral.value);
  return value >= min && value <= max
    ? accept(value)
    : refuse({
        en: `Enter a number from ${min} to ${max}.`,
        ar: `أدخل عددًا من ${min} إلى ${max}.`,
      });
}

export function parseWholeNumber(typed: string | number, range: Range): Parsed<number> {
  const parsed = parseDecimal(typed, range);
  // "1.000" is a thousand to some people, so it is not taken for one.
  return parsed.ok && /[.٫]/.test(String(typed))
    ? refuse({ en: 'Enter a whole number.', ar: 'أدخل عددًا صحيحًا بلا كسور.' })
    : parsed;
}

/** Riyals as typed, to halalas. Zero passes only with `min: 0`. */
export function parseAmount(
  typed: string | number,
  { min = 1, max = LIMITS.largestAmount }: Partial<Range> = {},
): Parsed<Halalas> {
  const numeral = parseNumeral(plainDigits(String(typed)).replace(CURRENCY_WORD, ''));
  if (!numeral.ok) return numeral;
  if (numeral.value.startsWith('-')) {
    return refuse({ en: 'An amount cannot be negative.', ar: 'لا يمكن أن يكون المبلغ سالبًا.' });
  }
  if (/\.\d{3}/.test(numeral.value)) {
    return refuse({
      en: 'An amount has two decimals at most.',
      ar: 'يقبل المبلغ خانتين عشريتين على الأكثر.',
    });
  }
  const amount = toHalalas(numeral.value);
  return amount >= min && amount <= max
    ? accept(amount)
    : refuse({
        en: `Enter an amount from ${formatMoney(min, 'en')} to ${formatMoney(max, 'en')}.`,
        ar: `أدخل مبلغًا من ${formatMoney(min, 'ar')} إلى ${formatMoney(max, 'ar')}.`,
      });
}
