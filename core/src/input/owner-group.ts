import { LIMITS } from '../limits';
import { plainDigits, ungrouped } from './digits';
import { parseIban } from './iban';
import { accept, type Parsed } from './parsed';
import { parseOptionalText, parseText } from './text';

export const GROUP_FIELDS = {
  legalName: (typed) => parseText(typed, 120),
  description: (typed) => parseOptionalText(typed, LIMITS.longTextLength),
  commercialRegNo: (typed) => parseOptionalText(plainDigits(typed), 30),
  bankName: (typed) => parseOptionalText(typed, LIMITS.nameLength),
  iban: (typed) => (ungrouped(typed) === '' ? accept('') : parseIban(typed)),
} satisfies Record<string, (typed: string) => Parsed<string>>;
