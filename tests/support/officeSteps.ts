import type { Locator, Page } from 'playwright-core';
import { field } from './editorSteps';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export async function fillIn(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

/** Waits until the text can be seen. Screens lower in the stack are in the page too, hidden. */
export function seeText(within: Page | Locator, text: string | RegExp): Promise<void> {
  return within.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export async function openFromMore(page: Page, row: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, new RegExp(`^${row}`)).click();
}

/** Loads a screen by its URL under /app/. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.goto(new URL(`/app/${path}`, page.url()).href);
}

export function answerDialog(page: Page, answer: string): Promise<void> {
  return button(page.getByRole('dialog').last(), answer).click();
}
