import type { Wording } from '@chalet/core/language';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGE_NAMES: Wording = { ar: 'العربية', en: 'English' };
