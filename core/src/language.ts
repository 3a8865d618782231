export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in both languages, so that neither can be forgotten. */
export type Wording = Record<Language, string>;

/** Keeps a phone, IBAN, reference or time range in its own order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Stops a name of unknown script from reordering the sentence around it. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}
