import { plainDigits } from './digits';

/** Folds the spellings that people use for one word, so that stored text and a query meet. */
export function searchKey(text: string): string {
  return plainDigits(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '') // Accents, vowel marks, hamza, tatweel.
    .replace(/ٱ/g, 'ا')
    .replace(/[ةھ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}
