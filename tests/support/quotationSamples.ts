import type { LineInput } from '@quotation/domain/records/line';
import type { Quotation } from '@quotation/domain/records/quotation';
import type { CustomerPatch } from '@quotation/domain/schemas/customer';
import type { QuotationPatch } from '@quotation/domain/schemas/quotation';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import type { TestMember } from './server';
import { press, visit } from './steps';

/** Seven boxes at 50. */
export const TILE_LINE: LineInput = {
  nameSnapshot: 'Carrara Gloss',
  unit: 'box',
  unitPrice: 50,
  coverageSqftPerBox: 15,
  areaSqft: 100,
};

/** A draft on the server, for a new customer. */
export async function storeDraft(
  member: TestMember,
  content: QuotationPatch = {},
  customer: CustomerPatch = {},
): Promise<Quotation> {
  const customerId = randomUUID();
  await member.post('/customers', { id: customerId, name: 'Asha Rao', phone: '98765 43210', ...customer });
  return member.post('/quotations', { id: randomUUID(), customerId, lines: [TILE_LINE], ...content });
}

export async function storeSent(member: TestMember, content?: QuotationPatch, customer?: CustomerPatch): Promise<Quotation> {
  const { id } = await storeDraft(member, content, customer);
  return member.patch(`/quotations/${id}`, { status: 'sent' });
}

export async function openQuotation(page: Page, { id }: { id: string }): Promise<void> {
  await visit(page, `quotations/${id}`);
  await page.getByRole('group', { name: 'Number and status' }).waitFor();
}

/** Presses a button, and gives the file that the browser downloads. */
export async function downloadBy(page: Page, name: string): Promise<{ name: string; pdf: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: download.suggestedFilename(), pdf: await readFile(await download.path()) };
}
