import { expect, type Page } from '@playwright/test';

export const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const sendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

/** Newest first. */
export const bubbles = (page: Page) => page.getByTestId('message');

export async function write(page: Page, text: string) {
  await messageBox(page).fill(text);
  await sendButton(page).click();
}

export async function addPhotos(page: Page, ...files: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (
    await chooser
  ).setFiles(files.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Reloads the app once the text has reached its storage, which is written a moment later. */
export async function restartWithDraft(page: Page, text: string) {
  await expect.poll(() => page.evaluate("localStorage['persist:drafts'] ?? ''")).toContain(text);
  await page.reload();
}
