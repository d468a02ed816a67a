import type { Page } from '@playwright/test';

/** Fills the visible field that has each key as its label. Earlier screens stay in the page. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Starts from Welcome. */
export async function submitSignUp(page: Page, email: string, password: string): Promise<void> {
  await clickButton(page, 'Create account');
  await fillFields(page, {
    'Last name': 'Martin',
    'First name': 'Camille',
    Phone: '01 99 00 12 34',
    Email: email,
    Password: password,
    'Confirm password': password,
  });
  await clickButton(page, 'Create account');
}

/** Starts from Welcome. */
export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await clickButton(page, 'Sign in');
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Sign in');
}
