import { accept, refuse, type Parsed } from './parsed';

// PostgreSQL cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

/** Counts code points, as PostgreSQL does, so an emoji is one character on phone and server. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** Trims the text and unifies its line ends. Text with nothing visible becomes "". */
export function parseOptionalText(typed: string, maxLength: number): Parsed<string> {
  const text = VISIBLE.test(typed) ? typed.replace(/\r\n?/g, '\n').trim() : '';
  if (UNSTORABLE.test(text)) {
    return refuse({
      en: 'The text holds a broken character. Type it again.',
      ar: 'في النص حرف تالف. أعد كتابته.',
    });
  }
  const length = textLength(text);
  return length <= maxLength
    ? accept(text)
    : refuse({
        en: `The text is too long: ${length} characters, and the limit is ${maxLength}.`,
        ar: `النص طويل: عدد حروفه ${length} والحد الأقصى ${maxLength}.`,
      });
}

export function parseText(typed: string, maxLength: number): Parsed<string> {
  const parsed = parseOptionalText(typed, maxLength);
  return parsed.ok && parsed.value === ''
    ? refuse({
        en: 'Write something here. It cannot be empty or only spaces.',
        ar: 'هذا الحقل مطلوب، ولا تكفي فيه المسافات.',
      })
    : parsed;
}
