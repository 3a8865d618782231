import type { SignedIn } from '@chalet/core/wire/accounts';
import type { Browser, BrowserContextOptions } from '@playwright/test';

export const PHONE = { width: 360, height: 740 };
export const WIDE = { width: 1280, height: 800 };

export type WindowOptions = BrowserContextOptions & { language?: 'ar' | 'en' };

/** A browser window with storage of its own, signed in as the actor if there is one. */
export function newWindow(
  browser: Browser,
  url: string,
  actor: SignedIn | null,
  { language = 'en', ...options }: WindowOptions = {},
) {
  const session = actor && { token: JSON.stringify(actor.token), user: JSON.stringify(actor.user) };
  const localStorage = session ? [{ name: 'persist:session', value: JSON.stringify(session) }] : [];
  return browser.newContext({
    baseURL: url,
    viewport: PHONE,
    locale: language === 'ar' ? 'ar-SA' : 'en-GB',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
}
