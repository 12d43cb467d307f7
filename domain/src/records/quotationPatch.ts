import type { Instant } from '../calendar';
import { conflict, refuseIfAny } from '../errors';
import type { QuotationPatch } from '../schemas/quotation';
import { dayOf } from '../shopTime';
import { addresseeOf, unknownCustomer, type Addressee } from './customer';
import { changedContent, CONTENT_FIELDS, pricedContent, sameContent, type Quotation, type QuotationStatus } from './quotation';
import { mayBecome, sendingProblems, statusOn, withoutExpiry } from './quotationStatus';
import type { Writer } from './record';
import { letterheadOf } from './shop';

export function changesContent(patch: QuotationPatch): boolean {
  return CONTENT_FIELDS.some((field) => patch[field] !== undefined);
}

function withContent(quotation: Quotation, patch: QuotationPatch): Quotation {
  return changesContent(patch) ? { ...quotation, ...pricedContent(quotation.id, changedContent(quotation, patch)) } : quotation;
}

/** A change is judged at the time it was made, so one made offline in time stands. A device's clock is trusted only so far. */
function timeOfChange(quotation: Quotation, claimed: Instant | undefined, now: Instant): Instant {
  const previous = quotation.statusLog[quotation.statusLog.length - 1]?.at ?? quotation.createdAt;
  const capped = claimed && claimed < now ? claimed : now;
  return capped > previous ? capped : previous;
}

function refuseStatus(quotation: Quotation, from: QuotationStatus, patch: QuotationPatch): never {
  if (patch.status === 'sent' && !sameContent(quotation, withContent(quotation, patch))) {
    throw conflict('sent_elsewhere', 'This quotation was already sent with other content');
  }
  const reached = quotation.statusLog.some((entry) => entry.status === patch.status) && patch.status !== 'draft';
  if (reached) throw conflict('status_repeated', `This quotation is already ${from}`, 'status');
  throw conflict(
    'status_forbids',
    `This quotation is ${from === 'draft' ? 'a draft' : from}, so it cannot become ${patch.status}`,
    'status',
  );
}

/**
 * Applies an edit or a status change. `customer` is the one that the quotation has after the patch.
 * Conflicts: `not_a_draft`, `status_repeated`, `status_forbids`, `sent_elsewhere`. The caller checks `baseUpdatedAt`.
 */
export function patchedQuotation(
  current: Quotation,
  patch: QuotationPatch,
  { shop, uid, now }: Writer,
  customer: Addressee | undefined,
): Quotation {
  const quotation = withoutExpiry(current);
  const to = patch.status;
  if (to !== 'sent' && changesContent(patch) && quotation.status !== 'draft') {
    throw conflict('not_a_draft', 'This quotation has been sent, and only a draft can be edited. Duplicate it to make changes');
  }
  if (to === undefined) return withContent(quotation, patch);

  const at = timeOfChange(quotation, patch.at, now);
  const day = dayOf(at, shop.timeZone);
  const from = statusOn(quotation, day);
  if (!mayBecome(from, to)) refuseStatus(quotation, from, patch);
  const statusLog = [
    ...quotation.statusLog,
    { status: to, at, by: uid, ...(to === 'rejected' && patch.reason ? { reason: patch.reason } : {}) },
  ];
  if (to !== 'sent') return { ...quotation, status: to, statusLog };

  const sent = withContent(quotation, patch);
  refuseIfAny(sendingProblems(sent, day));
  const addressee = patch.customerSnapshot ?? customer;
  if (!addressee) throw unknownCustomer();
  return {
    ...sent,
    status: to,
    statusLog,
    customerSnapshot: addresseeOf(addressee),
    shopSnapshot: letterheadOf(patch.shopSnapshot ?? shop),
  };
}
