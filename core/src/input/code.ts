import { ungrouped } from './digits';
import { accept, refuse, type Parsed } from './parsed';

export function parseCode(typed: string): Parsed<string> {
  const code = ungrouped(typed);
  return /^\d{6}$/.test(code)
    ? accept(code)
    : refuse({ en: 'The code has 6 digits.', ar: 'رمز التحقق 6 أرقام.' });
}
