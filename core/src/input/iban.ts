import { isValidIBAN } from 'ibantools';
import { ungrouped } from './digits';
import { accept, refuse, type Parsed } from './parsed';

export function parseIban(typed: string): Parsed<string> {
  const iban = ungrouped(typed).toUpperCase();
  if (!/^SA[0-9A-Z]{22}$/.test(iban)) {
    return refuse({
      en: 'A Saudi IBAN has 24 characters and starts with SA.',
      ar: 'الآيبان السعودي 24 خانة ويبدأ بالحرفين SA.',
    });
  }
  return isValidIBAN(iban)
    ? accept(iban)
    : refuse({
        en: 'The check digits of this IBAN fail. Look for a mistyped digit.',
        ar: 'خانتا التحقق في الآيبان لا تطابقان بقيته. راجع الأرقام.',
      });
}
