import type { Instant } from '@quotation/domain/calendar';
import { contentOf, pricedContent, type Quotation, type QuotationContent } from '@quotation/domain/records/quotation';
import type { Intent } from './queuedWrite';
import { differences, type Fields } from './resources';

// Each of these is made from the quotation as it should be afterwards.

function contentBody(content: Partial<QuotationContent>): Fields {
  return { ...content, lines: content.lines && true };
}

function contentEffect(after: Quotation, base: Instant): Fields {
  const { subtotal, discount, taxable, taxes, roundOff, total } = after;
  return { ...contentOf(after), subtotal, discount, taxable, taxes, roundOff, total, updatedAt: base };
}

/** Defaults are spelled out, since the shop's may have changed by the time the server gets this. */
export function draftIntent(draft: Quotation): Intent {
  const { id, createdAt, duplicatedFromId, printedAsId } = draft;
  const body = { id, createdAt, duplicatedFromId, printedAsId, ...contentBody(contentOf(draft)) };
  return { resource: 'quotations', id, kind: 'create', body, effect: { ...draft } };
}

/** Sends what differs from `before`, or everything without it. */
export function editIntent(after: Quotation, base: Instant, before?: Quotation): Intent {
  const content = before ? differences(before, contentOf(after)) : contentOf(after);
  return {
    resource: 'quotations',
    id: after.id,
    kind: 'update',
    from: 'draft',
    body: contentBody(content),
    effect: contentEffect(after, base),
  };
}

/** What was printed is what is stored, so this carries all of it. */
export function sendingIntent(sent: Quotation, base: Instant): Intent {
  const { customerSnapshot, shopSnapshot } = sent;
  const statusLog = sent.statusLog.slice(0, 2);
  const edit = editIntent(sent, base);
  return {
    ...edit,
    body: { ...edit.body, status: 'sent', at: statusLog[1]?.at, customerSnapshot, shopSnapshot },
    effect: { ...edit.effect, status: 'sent', statusLog, customerSnapshot, shopSnapshot },
  };
}

/** Accepted or rejected. */
export function answerIntent({ id, status, statusLog }: Quotation): Intent {
  const entry = statusLog[statusLog.length - 1];
  const body = { status, at: entry?.at, reason: entry?.reason };
  return { resource: 'quotations', id, kind: 'update', from: 'sent', body, effect: { status, statusLog } };
}

export function repriced(quotation: Quotation, content: QuotationContent): Quotation {
  return { ...quotation, ...pricedContent(quotation.id, content) };
}
