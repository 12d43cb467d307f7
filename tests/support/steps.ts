import type { Locator, Page } from 'playwright-core';

// What a user does on any screen.

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

export function sheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return button(within, name).click();
}

export async function fillIn(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

/** Types with no click, once the app has put the focus in that field. */
export async function typeOnceFocused(page: Page, label: string, text: string): Promise<void> {
  await field(page, label).and(page.locator(':focus')).waitFor();
  await page.keyboard.type(text);
}

export function answerDialog(page: Page, answer: string): Promise<void> {
  return press(sheet(page).last(), answer);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openFromMore(page: Page, row: string): Promise<void> {
  await openTab(page, 'More');
  await press(page, new RegExp(`^${row}`));
}

/** Loads a screen by its URL under /app/. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.goto(new URL(`/app/${path}`, page.url()).href);
}

/** Waits until the text can be seen. Screens lower in the stack are in the page too, hidden. */
export function seeText(within: Page | Locator, text: string | RegExp): Promise<void> {
  return within.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

/** An element's text on one line. */
export async function textOf(element: Locator): Promise<string> {
  return (await element.innerText())
    .replace(/[\uE000-\uF8FF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
