import { leftToRight } from '@chalet/core/language';

const ARABIC = /[\u0600-\u06ff]/;
const WORD = '[A-Za-z\\d٠-٩۰-۹]+';
/** Latin words and numbers, with the spaces and signs that join them. */
const RUN = new RegExp(`[+#]?${WORD}(?:(?:[:./@_,']| ?[-–—] ?| \\+?)${WORD})*`, 'g');
const DIGIT_BESIDE_GAP = /[\d٠-٩۰-۹][ \-–—]|[ +#\-–—][\d٠-٩۰-۹]/;

/** A number split over two right-to-left lines cannot be read in any order. */
function unbreakable(run: string): string {
  return run.replace(/ (?=[\d٠-٩۰-۹\-–—])/g, '\u00a0').replace(/[-–—]/g, '$&\u2060');
}

/**
 * Inside Arabic, groups of digits are laid out from the right, so "18:00–20:00" would read as
 * "20:00–18:00". This adds invisible marks around each phone, time range and reference.
 */
export function keepOrder(text: string): string {
  if (!ARABIC.test(text)) return text;
  return text.replace(RUN, (run) =>
    DIGIT_BESIDE_GAP.test(run) ? leftToRight(unbreakable(run)) : run,
  );
}
