import type { Language } from '@chalet/core/language';
import type { Direction } from '../i18n/use-language';

/** The web page around the app. A phone has none; `page.web.ts` is the browser's. */
export interface Page {
  describe: (language: Language, direction: Direction, dark: boolean) => void;
  /** Makes the next sign-in start at home, not where the last person left off. */
  forgetAddress: () => void;
}

export const page: Page = { describe: () => undefined, forgetAddress: () => undefined };
