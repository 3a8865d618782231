import type { Locator, Page } from '@playwright/test';

// Typed, because the benchmark uses these too.
type Within = Page | Locator;

export const button = (within: Within, name: string) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Within, name: string) =>
  within.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const policyBox = (page: Page) => page.getByRole('checkbox', { name: 'I accept' });
