import type { Page } from './page';

export const page: Page = {
  describe(lang, dir, dark) {
    Object.assign(document.documentElement, { lang, dir });
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  },
  forgetAddress: () => window.history.replaceState(null, '', '/app/'),
};
