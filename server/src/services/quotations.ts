import { divideToMoney, toMinorUnits, ZERO } from '@quotation/domain/decimal';
import { conflict } from '@quotation/domain/errors';
import { documentNumber } from '@quotation/domain/numbering';
import { unknownCustomer, type Customer } from '@quotation/domain/records/customer';
import { contentOf, newQuotation, sameContent, type Quotation } from '@quotation/domain/records/quotation';
import { changesContent, patchedQuotation } from '@quotation/domain/records/quotationPatch';
import { reachedAt } from '@quotation/domain/records/quotationStatus';
import type { QuotationInput, QuotationPatch } from '@quotation/domain/schemas/quotation';
import { randomUUID } from 'node:crypto';
import { insertSales } from '../db/documents';
import type { OwnColumns } from '../db/records';
import type { SaleRow } from '../db/tables';
import { indexedSearchText } from './searchText';
import type { Saved, ShopWrite } from './shopWrite';

function timeOf(quotation: Quotation, status: 'sent' | 'accepted'): number | null {
  const at = reachedAt(quotation, status);
  return at ? Date.parse(at) : null;
}

function columnsOf(quotation: Quotation, customer: Customer | undefined): OwnColumns<'quotations'> {
  return {
    status: quotation.status,
    valid_until: quotation.validUntil,
    customer_id: quotation.customerId,
    search: indexedSearchText(quotation, quotation.customerSnapshot ?? customer),
    created_by: quotation.createdBy,
    sent_at: timeOf(quotation, 'sent'),
    accepted_at: timeOf(quotation, 'accepted'),
    total: toMinorUnits(quotation.total),
    taxable: toMinorUnits(quotation.taxable),
  };
}

/** Each product's share of the quotation, after its discounts and before tax. */
function salesOf({ id, shopId, lines, subtotal, taxable }: Quotation): SaleRow[] {
  const names = new Map(lines.flatMap(({ productId, nameSnapshot }) => (productId ? [[productId, nameSnapshot] as const] : [])));
  return [...names].map(([productId, name]) => {
    const listed = lines.reduce((sum, line) => (line.productId === productId ? sum.plus(line.lineTotal) : sum), ZERO);
    const value = subtotal ? toMinorUnits(divideToMoney(listed.times(taxable), subtotal)) : 0;
    return { id: `${id} ${productId}`, shop_id: shopId, quotation_id: id, product_id: productId, name, value };
  });
}

async function customerInShop(write: ShopWrite, id: string | null): Promise<Customer | undefined> {
  if (!id) return undefined;
  const customer = await write.find('customers', id);
  if (!customer) throw unknownCustomer();
  return customer;
}

async function storeDraft(write: ShopWrite, draft: Quotation): Promise<Saved<Quotation>> {
  const customer = await customerInShop(write, draft.customerId);
  const numbered = { ...draft, number: documentNumber(write.shop.quotePrefix, write.takeNumber('nextQuoteNo')) };
  write.countStatus('quotations', null, numbered.status);
  return write.insert('quotations', numbered, columnsOf(numbered, customer));
}

export async function addQuotation(write: ShopWrite, input: QuotationInput): Promise<Saved<Quotation>> {
  return { linesFromRequest: !!input.lines, ...(await storeDraft(write, newQuotation(input, write))) };
}

function keepAsNewDraft(write: ShopWrite, overtaken: Quotation): Promise<Saved<Quotation>> {
  const input = { id: randomUUID(), ...contentOf(overtaken), duplicatedFromId: overtaken.id };
  return storeDraft(write, newQuotation(input, { shop: write.shop, uid: overtaken.createdBy, now: write.now }));
}

/** What was printed and sent beats a colleague's edit of the same draft, which is kept as a draft of its own. */
export async function editQuotation(write: ShopWrite, stored: Quotation, patch: QuotationPatch): Promise<Saved<Quotation>> {
  const outdated = stored.status === 'draft' && patch.baseUpdatedAt !== undefined && patch.baseUpdatedAt !== stored.updatedAt;
  const sendsPrinted = patch.status === 'sent' && changesContent(patch);
  if (outdated && !sendsPrinted) throw conflict('stale', 'This draft was changed on another device');

  const customer = await customerInShop(write, patch.customerId === undefined ? stored.customerId : patch.customerId);
  const quotation = patchedQuotation(stored, patch, write, customer);
  if (outdated && !sameContent(stored, quotation)) await keepAsNewDraft(write, stored);
  if (patch.status === 'accepted') await insertSales(write.tx, salesOf(quotation));
  write.countStatus('quotations', stored.status, quotation.status);
  return { linesFromRequest: !!patch.lines, ...(await write.update('quotations', quotation, columnsOf(quotation, customer))) };
}
