import { createRequire } from 'node:module';
import type { Language } from '@chalet/core/language';
import type { Page } from '@playwright/test';
import { seriousFaults } from './accessibility';

// The app's package is CommonJS to Node.
export const requireFromApp = createRequire(new URL('../../client/src/', import.meta.url));

const MESSAGES = {
  ...requireFromApp('./i18n/messages/ar.ts'),
  ...requireFromApp('./i18n/messages/en.ts'),
};

const SUBJECTS = Object.keys(MESSAGES.en).join('|');
const NOT_WORDS = new RegExp(
  `\\b(${SUBJECTS})\\.\\w[\\w.]*|\\{\\{\\w+\\}\\}|\\b([a-z]+_[a-z_]+|undefined|null|NaN)\\b|\\[object`,
  'g',
);

/** Runs in the page: what reaches past its sides, other than in a row that scrolls sideways. */
function spilledElements(): string[] {
  function spills(element: Element): string[] {
    const { left, right, width } = element.getBoundingClientRect();
    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    const isContent = element.textContent !== '' || element.matches('[role], input, textarea');
    if (isContent && width > 0 && (left < -1 || right > innerWidth + 1))
      return [element.textContent || element.outerHTML];
    const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden';
    if (scrollsSideways || textOverflow === 'ellipsis') return [];
    return [...element.children].flatMap(spills);
  }
  return spills(document.body);
}

function wordsShownOrSpoken(): string {
  const labels = ['aria-label', 'placeholder'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
  );
  return [document.title, document.body.innerText, ...labels].join('\n');
}

/** What is wrong with the screen in view, whatever it is meant to show. */
export async function screenFaults(page: Page, language: Language): Promise<string[]> {
  const { errors } = MESSAGES[language].common;
  const words = await page.evaluate(wordsShownOrSpoken);
  return [
    ...[errors.title, errors.unexpected].filter((failure) => words.includes(failure)),
    ...(words.match(NOT_WORDS) ?? []).map((text) => `not words: ${text}`),
    ...(await page.evaluate(spilledElements)).map((text) => `overflows: ${text}`),
    ...(await seriousFaults(page)),
  ];
}
