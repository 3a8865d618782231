import { plainDigits } from './digits';
import type { Parsed } from './parsed';
import { parseText } from './text';

const LONGEST_REFERENCE = 80;

/** A bank's reference for a transfer, in the Western digits that the owner's bank shows it in. */
export function parsePaymentRef(typed: string): Parsed<string> {
  return parseText(plainDigits(typed), LONGEST_REFERENCE);
}
