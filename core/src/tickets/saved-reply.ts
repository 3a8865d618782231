export const REPLY_BLANKS = ['name', 'unit', 'reference'] as const;
export type ReplyBlank = (typeof REPLY_BLANKS)[number];

const BLANK = new RegExp(`( ?)\\{(${REPLY_BLANKS.join('|')})\\}`, 'g');

/**
 * Fills the blanks in one pass, so a name that looks like a blank stays as it was typed.
 * A blank with no value goes, along with the space before it.
 */
export function fillSavedReply(text: string, values: Record<ReplyBlank, string | null>): string {
  return text.replace(BLANK, (_match, space: string, blank: ReplyBlank) => {
    const value = values[blank];
    return value ? space + value : '';
  });
}
