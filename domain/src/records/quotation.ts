import { addDays, type CalendarDate, type Instant } from '../calendar';
import { invalid } from '../errors';
import type { QuotationInput } from '../schemas/quotation';
import { dayOf } from '../shopTime';
import { footerOf, type Footer } from '../totals';
import type { Addressee } from './customer';
import { checkedFigures, quoteLine, type LineInput, type QuoteLine } from './line';
import { stamped, withChanges, type ShopRecord, type Writer } from './record';
import type { Letterhead, Shop } from './shop';

export const QUOTATION_STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'expired'] as const;
export type QuotationStatus = (typeof QUOTATION_STATUSES)[number];

export interface StatusEntry {
  status: QuotationStatus;
  at: Instant;
  /** Null for expiry, which nobody does. */
  by: string | null;
  reason?: string;
}

/** All that the editor can change. */
export interface QuotationContent<L extends LineInput = LineInput> {
  customerId: string | null;
  lines: L[];
  taxPct: number;
  discountPct: number;
  discountAmount: number | null;
  roundTotal: boolean;
  notes: string | null;
  validUntil: CalendarDate;
}

export interface Quotation extends ShopRecord, QuotationContent<QuoteLine>, Footer {
  /** Null on a device until the server has stored the quotation. */
  number: string | null;
  status: QuotationStatus;
  statusLog: StatusEntry[];
  createdBy: string;
  duplicatedFromId: string | null;
  /** The id that its PDF was printed with, when two devices sent one draft with different content. */
  printedAsId: string | null;
  purchaseOrderId: string | null;
  /** Both are frozen when the quotation is sent, and null before. */
  customerSnapshot: Addressee | null;
  shopSnapshot: Letterhead | null;
}

export const CONTENT_FIELDS = [
  'customerId',
  'lines',
  'taxPct',
  'discountPct',
  'discountAmount',
  'roundTotal',
  'notes',
  'validUntil',
] as const;

export function blankContent(shop: Shop, now: Instant): QuotationContent {
  const validUntil = addDays(dayOf(now, shop.timeZone), shop.validityDays);
  return {
    customerId: null,
    lines: [],
    taxPct: shop.taxPct,
    discountPct: 0,
    discountAmount: null,
    roundTotal: false,
    notes: null,
    validUntil,
  };
}

export function contentOf<L extends LineInput>(source: QuotationContent<L>): QuotationContent<L> {
  const { customerId, lines, taxPct, discountPct, discountAmount, roundTotal, notes, validUntil } = source;
  return { customerId, lines, taxPct, discountPct, discountAmount, roundTotal, notes, validUntil };
}

function lineIdAt(quotationId: string, index: number): string {
  return quotationId.slice(0, -3) + index.toString(16).padStart(3, '0');
}

/** Works out every derived figure anew. Throws a RuleError that names the field at fault. */
export function pricedContent(quotationId: string, content: QuotationContent): QuotationContent<QuoteLine> & Footer {
  const worked = content.lines.map((line, index) => {
    const figures = checkedFigures(line, content.taxPct, `lines.${index}.`);
    return { figures, line: quoteLine(line, line.id ?? lineIdAt(quotationId, index), figures) };
  });
  const lines = worked.map(({ line }) => line);
  if (new Set(lines.map((line) => line.id)).size < lines.length) throw invalid('lines', 'Two lines have the same id');
  const footer = footerOf(
    worked.map(({ figures }) => figures),
    content,
  );
  return Object.assign(contentOf(content), { lines, discountAmount: content.discountAmount || null }, footer);
}

/** Setting one kind of discount clears the other, unless the changes name both. */
export function changedContent(content: QuotationContent, changes: Partial<QuotationContent>): QuotationContent {
  const cleared = {
    ...contentOf(content),
    ...(changes.discountAmount ? { discountPct: 0 } : {}),
    ...(changes.discountPct ? { discountAmount: null } : {}),
  };
  return withChanges(cleared, changes, CONTENT_FIELDS);
}

export function sameContent(a: QuotationContent<QuoteLine>, b: QuotationContent<QuoteLine>): boolean {
  return JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));
}

export function newQuotation(input: QuotationInput, { shop, uid, now }: Writer): Quotation {
  const { id, createdAt, updatedAt } = stamped(input, now);
  // Node 20 is slow to add fields after a spread, and this is the server's busiest path.
  return {
    id,
    createdAt,
    updatedAt,
    shopId: shop.id,
    number: null,
    status: 'draft',
    statusLog: [{ status: 'draft', at: createdAt, by: uid }],
    createdBy: uid,
    duplicatedFromId: input.duplicatedFromId ?? null,
    printedAsId: input.printedAsId ?? null,
    purchaseOrderId: null,
    customerSnapshot: null,
    shopSnapshot: null,
    ...pricedContent(id, changedContent(blankContent(shop, now), input)),
  };
}

/** Duplicate keeps the quoted prices and starts a fresh validity. */
export function duplicatedContent(source: QuotationContent, shop: Shop, now: Instant): QuotationContent {
  return { ...contentOf(source), validUntil: blankContent(shop, now).validUntil };
}
