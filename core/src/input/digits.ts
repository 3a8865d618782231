/**
 * Western digits for Arabic, Persian and full-width ones, without the invisible direction marks
 * that come along when a number is copied from a contact or a chat.
 */
export function plainDigits(typed: string): string {
  return typed
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** The same, also without the spaces and punctuation that people group digits with. */
export function ungrouped(typed: string): string {
  return plainDigits(typed).replace(/[\s().\u2010-\u2015-]/g, '');
}
