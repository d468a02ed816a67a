import { expect, type Locator, type Page } from '@playwright/test';

/** Earlier screens stay in the page, so this takes the last match. A string matches a prefix. */
export function findControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string,
): Locator {
  const prefix = new RegExp(`^${name.replaceAll(/[.*+?()]/g, '\\$&').replaceAll(/\s/g, '\\s')}`);
  return page.getByRole(role, { name: prefix }).last();
}

export function pressButton(page: Page, name: string): Promise<void> {
  return findControl(page, 'button', name).click();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

/** Scrolls whatever is in the middle of the screen. A negative `distancePixels` scrolls up. */
export async function scrollBy(page: Page, distancePixels: number): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distancePixels);
}

/** Also waits for the sheet to go: the browser then restores the focus, which can scroll the page. */
export async function closeSheet(page: Page): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^(Close|Fermer)$/ }).click();
  await sheet.waitFor({ state: 'hidden' });
}
