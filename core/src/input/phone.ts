import { ungrouped } from './digits';
import { accept, refuse, type Parsed } from './parsed';

const COUNTRY_CODE = '+966';

/** What follows +966, however the number was written. A foreign number keeps its "+". */
function nationalPart(typed: string): string {
  return ungrouped(typed)
    .replace(/^(\d+)\+$/, '+$1') // An Arabic keyboard can leave the plus at the far end.
    .replace(/^00/, '+')
    .replace(/^(\+966|966(?=\d{9}))(0(?=\d{9}))?|^0/, '');
}

export function parsePhone(typed: string): Parsed<string> {
  const national = nationalPart(typed);
  if (/^\d{9}$/.test(national)) return accept(COUNTRY_CODE + national);
  if (/^\+\d+$/.test(national)) {
    return refuse({
      en: 'Only Saudi numbers, with the country code 966, can be used.',
      ar: 'نقبل الأرقام السعودية فقط، ومفتاحها الدولي 966.',
    });
  }
  if (/\D/.test(national)) {
    return refuse({ en: 'A phone number has digits only.', ar: 'اكتب رقم الجوال بالأرقام فقط.' });
  }
  return refuse({
    en: 'A Saudi number has 9 digits after the 0, like 0551234567.',
    ar: 'رقم الجوال 9 أرقام بعد الصفر، مثل 0551234567.',
  });
}
