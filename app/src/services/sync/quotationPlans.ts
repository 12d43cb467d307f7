import { RuleError } from '@quotation/domain/errors';
import { changedContent, contentOf, newQuotation, sameContent, type Quotation } from '@quotation/domain/records/quotation';
import { changesContent, patchedQuotation } from '@quotation/domain/records/quotationPatch';
import type { QuotationInput, QuotationPatch } from '@quotation/domain/schemas/quotation';
import type { Step } from './Ledger';
import type { Plan } from './plan';
import { contentIn, holdsContent, isDraftClash, isDraftEdit, type Intent, type QueuedWrite } from './queuedWrite';
import { answerIntent, draftIntent, editIntent, repriced, sendingIntent } from './quotationIntents';
import { noticeAbout, writerOf, type Replica } from './replica';

function nameOf(quotation: { number: string | null } | undefined): string {
  return quotation?.number ?? 'This quotation';
}

function sentElsewhereMessage(original: { number: string | null } | undefined): string {
  return `${nameOf(original)} was already sent with other content. Yours is kept as a sent quotation of its own, and the printed reference finds both`;
}

export function planDraft(replica: Replica, input: QuotationInput): Plan {
  return { id: input.id, steps: [[replica.queue.add(draftIntent(newQuotation(input, writerOf(replica))))]] };
}

export function planQuotationChange(replica: Replica, before: Quotation, patch: QuotationPatch): Plan {
  const { id } = before;
  let after: Quotation;
  try {
    after = patched(replica, before, patch);
  } catch (error) {
    const code = error instanceof RuleError ? error.code : undefined;
    if (code === 'status_repeated') return { id, steps: [] };
    if (code === 'sent_elsewhere' || (code === 'not_a_draft' && !patch.status)) return planOwnCopy(replica, before, patch);
    throw error;
  }
  if (patch.status && patch.status !== 'sent') return { id, steps: [[replica.queue.add(answerIntent(after))]] };
  if (!patch.status && (!changesContent(patch) || sameContent(before, after))) return { id, steps: [] };

  const base = patch.baseUpdatedAt ?? before.updatedAt;
  const stuck = replica.queue.stuck('quotations', id);
  const intent = patch.status ? sendingIntent(after, base) : editIntent(after, base, stuck.length > 0 ? undefined : before);
  return { id, steps: [[replica.queue.add(intent)], ...supersede(replica, stuck, after, intent)] };
}

function patched(replica: Replica, quotation: Quotation, patch: QuotationPatch): Quotation {
  const customerId = patch.customerId === undefined ? quotation.customerId : patch.customerId;
  const customer = customerId ? replica.view.row('customers', customerId) : undefined;
  return patchedQuotation(quotation, patch, writerOf(replica), customer);
}

/** Whole content that is saved after a refusal takes the place of what was refused. */
function supersede({ queue }: Replica, stuck: readonly QueuedWrite[], after: Quotation, intent: Intent): Step[] {
  const [failed] = stuck;
  if (!failed || (isDraftEdit(intent) && isDraftClash(failed.problem))) return [];
  const edits = queue.drop(stuck.filter(isDraftEdit));
  if (failed.kind !== 'create') return edits;
  return [...edits, [queue.rewrite(failed, draftIntent(repriced(contentIn(failed), after)))]];
}

/** The quotation was sent while this content was being typed. */
function planOwnCopy(replica: Replica, original: Quotation, patch: QuotationPatch): Plan {
  const { queue, device } = replica;
  const content = changedContent(original, patch);
  if (sameContent(original, repriced(original, content))) return { id: original.id, steps: [] };
  const id = device.newId();
  const about = { resource: 'quotations', id } as const;
  if (!patch.status) {
    const draft = newQuotation({ ...content, id, duplicatedFromId: original.id }, writerOf(replica));
    const message = `${nameOf(original)} was sent meanwhile, so your changes are kept as a new draft`;
    return { id, steps: [[queue.add(draftIntent(draft))], [noticeAbout(replica, about, message)]] };
  }
  const draft = newQuotation({ ...content, id, createdAt: patch.at, printedAsId: original.id }, writerOf(replica));
  const sending = sendingIntent(patched(replica, draft, patch), draft.updatedAt);
  return {
    id,
    steps: [[queue.add(draftIntent(draft))], [queue.add(sending)], [noticeAbout(replica, about, sentElsewhereMessage(original))]],
  };
}

/** The new id comes from the write, so that doing this again after a crash makes no second quotation. */
function draftFrom(replica: Replica, write: QueuedWrite, input: Partial<QuotationInput>): Quotation {
  const content = contentOf(contentIn(write));
  return newQuotation({ ...content, id: write.key, createdAt: write.savedAt, ...input }, writerOf(replica));
}

/** The server answered `sent_elsewhere`: the write, and all that followed it, move to a quotation of their own. */
export function planSentElsewhere(replica: Replica, sending: QueuedWrite): Step[] {
  const { queue, view } = replica;
  const printedAsId = contentIn(sending).printedAsId ?? sending.id;
  const draft = draftFrom(replica, sending, { printedAsId, createdAt: sending.body.at as string });
  const { id } = draft;
  const answers = queue.of('quotations', sending.id).filter((write) => write.order > sending.order);
  const orders = [...queue.byRecord('purchase-orders').values()].flat().filter((write) => write.body.quotationId === sending.id);
  const moved = { quotationId: id };
  return [
    [queue.add(draftIntent(draft), sending.order - 0.5)],
    [
      ...answers.map((write) => queue.rewrite(write, { id })),
      ...orders.map((write) =>
        queue.rewrite(write, { body: { ...write.body, ...moved }, effect: { ...write.effect, ...moved, quotationNumber: null } }),
      ),
      noticeAbout(replica, { resource: 'quotations', id }, sentElsewhereMessage(view.row('quotations', sending.id))),
    ],
    [queue.rewrite(sending, { id, effect: { ...sending.effect, printedAsId, updatedAt: draft.updatedAt } })],
  ];
}

export function planKeepAsCopy(replica: Replica, id: string): Plan {
  const stuck = replica.queue.stuck('quotations', id);
  const latest = stuck.filter(holdsContent).pop();
  if (!latest) throw new RuleError('conflict', { code: 'nothing_to_keep', message: 'This change is no longer waiting' });
  const draft = draftFrom(replica, latest, { duplicatedFromId: stuck[0]?.kind === 'create' ? null : id });
  return { id: draft.id, steps: [[replica.queue.add(draftIntent(draft))], ...replica.queue.drop(stuck)] };
}
