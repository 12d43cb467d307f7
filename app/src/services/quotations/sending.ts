import type { Instant } from '@quotation/domain/calendar';
import { conflict, refuseIfAny } from '@quotation/domain/errors';
import { contentOf, newQuotation, type Quotation, type QuotationContent } from '@quotation/domain/records/quotation';
import { patchedQuotation } from '@quotation/domain/records/quotationPatch';
import { sendingProblems } from '@quotation/domain/records/quotationStatus';
import type { Writer } from '@quotation/domain/records/record';
import { dayOf } from '@quotation/domain/shopTime';
import type { PagesJob } from '@/services/documents/quotation/pages';
import { validate } from '@/services/validation/validate';
import { pdfOf, type MadePdf } from './handOver';
import { isStored } from './isStored';

/** A draft as it stands in the editor, whether or not it has been saved. */
export interface DraftRequest {
  id: string;
  content: QuotationContent;
  baseUpdatedAt?: Instant;
  createdAt?: Instant;
  duplicatedFromId?: string | null;
}

/** Checks and prices the content, and stores nothing. Rejects with a RuleError that names the fields at fault. */
export async function draftOf({ id, content, createdAt, duplicatedFromId }: DraftRequest, writer: Writer): Promise<Quotation> {
  return newQuotation(await validate('quotationInput', { ...contentOf(content), id, createdAt, duplicatedFromId }), writer);
}

function pdfFailure(cause: unknown): Error {
  // The browser's words for code that it could not fetch are a list of URLs.
  const unfetched = cause instanceof Error && cause.name === 'AsyncRequireError';
  const words = unfetched ? 'this device needs a connection to make its first one' : cause instanceof Error && cause.message;
  const reason = words ? ` (${words})` : '';
  return conflict('pdf_failed', `The PDF could not be made${reason}. The quotation is saved as a draft, so try again`);
}

/** The PDF comes first, so that a quotation is never sent without one. Then one write stores all that it printed. */
export async function sendDraft(
  request: DraftRequest,
  writer: Writer,
  job: PagesJob,
): Promise<{ sent: Quotation; pdf: MadePdf }> {
  const { store } = job;
  const { id, baseUpdatedAt } = request;
  refuseIfAny(sendingProblems(request.content, dayOf(writer.now, writer.shop.timeZone)));
  const draft = await draftOf(request, writer);
  const content = contentOf(draft);
  const printed = patchedQuotation(draft, { status: 'sent' }, writer, store.row('customers', draft.customerId ?? ''));

  const isNew = !(await isStored(store, request));
  if (isNew)
    await store.create('quotations', { ...content, id, createdAt: draft.createdAt, duplicatedFromId: draft.duplicatedFromId });
  const pdf = await pdfOf(printed, job).catch(async (cause: unknown) => {
    if (!isNew) await store.update('quotations', id, { ...content, baseUpdatedAt });
    throw pdfFailure(cause);
  });
  const { customerSnapshot, shopSnapshot } = printed;
  const sending = { ...content, status: 'sent', at: writer.now, baseUpdatedAt, customerSnapshot, shopSnapshot } as const;
  const sent = await store.update('quotations', id, sending);
  // A colleague had sent other content, so this became a quotation of its own, which should print its own number.
  return { sent, pdf: sent.id === id ? pdf : await pdfOf(sent, job).catch(() => pdf) };
}
