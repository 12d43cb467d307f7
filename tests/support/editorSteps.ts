import type { Product } from '@quotation/domain/records/product';
import type { Dialog, Locator, Page } from 'playwright-core';
import house from '../cases/house.json';
import type { TestMember } from './server';
import { postProduct } from './shopSamples';
import { button, field, press, sheet, visit } from './steps';

export const isWide = (page: Page): boolean => page.viewportSize()!.width >= 1024;

/** The catalogue behind the house. Its transport is a custom line. */
export async function storeHouseProducts(member: TestMember): Promise<Product[]> {
  const lines = new Map(house.quotation.lines.map((line) => [line.nameSnapshot, line]));
  lines.delete('Transport');
  return Promise.all(
    [...lines.values()].map(({ nameSnapshot: name, unitPrice: price, unit, coverageSqftPerBox, priceIncludesTax }) =>
      postProduct(member, { name, price, unit: unit as Product['unit'], coverageSqftPerBox, priceIncludesTax }),
    ),
  );
}

export function editorIsOpen(page: Page): Promise<void> {
  return button(page, 'Add products').waitFor();
}

/** From Home or the Quotations list. */
export async function startQuotation(page: Page): Promise<void> {
  await button(page, 'New quotation').first().click();
  await editorIsOpen(page);
}

export async function editQuotation(page: Page, { id }: { id: string }): Promise<void> {
  await visit(page, `editor/${id}`);
  await editorIsOpen(page);
}

/** A page with a write under way asks before it goes, and a person takes a moment to answer. */
export async function reloadEditor(page: Page): Promise<void> {
  const answer = (dialog: Dialog): void => void setTimeout(() => dialog.accept(), 500);
  page.on('dialog', answer);
  await page.reload();
  page.off('dialog', answer);
  await editorIsOpen(page);
}

export async function chooseCustomer(page: Page, name: string): Promise<void> {
  await press(page, /^(Choose a customer|Customer: )/);
  await field(sheet(page), 'Search by name or phone').fill(name);
  await sheet(page)
    .getByRole('button', { name })
    .filter({ hasNotText: `“${name}”` })
    .first()
    .click();
}

/** Picks the first match, which leaves the focus in its area or quantity. The picker stays open. */
export async function pickProduct(page: Page, name: string): Promise<void> {
  const search = field(page, 'Search products');
  if (!isWide(page) && (await search.count()) === 0) await press(page, 'Add products');
  await search.fill(name);
  await (isWide(page) ? page.getByRole('region', { name: 'Catalogue' }) : sheet(page))
    .getByRole('button', { name })
    .filter({ hasNotText: `“${name}”` })
    .first()
    .click();
  await field(page, /^(Area \(.*\)|Quantity)$/).waitFor();
}

/** Adds a line with its area or quantity, and returns to the quotation. */
export async function addLine(page: Page, product: string, amount: string): Promise<void> {
  await pickProduct(page, product);
  await field(page, /^(Area \(.*\)|Quantity)$/).fill(amount);
  if (!isWide(page)) await press(sheet(page), 'Done');
}

/** The rows of that name in the quotation. */
export function lineRows(within: Page | Locator, name: string): Locator {
  return within.getByRole('group', { name, exact: true });
}

/** Brings out the fields of a line, and gives its row. */
export async function openLine(page: Page, name: string): Promise<Locator> {
  const row = lineRows(page, name).last();
  await row.waitFor();
  const closed = row.getByRole('button', { expanded: false }).filter({ hasText: name });
  if ((await closed.count()) > 0) await closed.click();
  return row;
}

/** On a phone this opens their sheet. */
export async function openTotals(page: Page): Promise<Locator> {
  if (!isWide(page)) await press(page, /Discount & totals/);
  return page.getByRole('group', { name: 'Totals' });
}
