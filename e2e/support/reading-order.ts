import { expect, type Locator } from '@playwright/test';

/** These parts of an element's text are drawn in this order, from its left to its right. */
export async function expectLeftToRight(text: Locator, parts: string[]) {
  const edges = await text.evaluate((element, parts) => {
    const range = element.ownerDocument.createRange();
    return parts.map((part) => {
      const at = element.textContent.indexOf(part);
      range.setStart(element.firstChild, at);
      range.setEnd(element.firstChild, at + part.length);
      return range.getBoundingClientRect().left;
    });
  }, parts);
  expect(edges, parts.join(' ')).toEqual([...edges].sort((a, b) => a - b));
}
