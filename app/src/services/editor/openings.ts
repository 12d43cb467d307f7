import type { Instant } from '@quotation/domain/calendar';
import { blankContent, duplicatedContent, type Quotation, type QuotationContent } from '@quotation/domain/records/quotation';
import type { Shop } from '@quotation/domain/records/shop';
import { groupByRoom } from '@quotation/domain/rooms';
import { typedText } from '@quotation/domain/typedNumber';
import { newId } from '@/services/newId';
import type { ShopStore } from '@/services/sync/types';
import { typedLine } from './typedLine';
import { workingCopiesOf } from './WorkingCopies';
import type { TypedLine, WorkingCopy } from './workingCopy';

/** Lines in no room come first. Within a room they keep their order. */
export function inRoomOrder(lines: readonly TypedLine[], rooms: readonly string[]): TypedLine[] {
  return [null, ...rooms].flatMap((room) => lines.filter((line) => line.room === room));
}

function copyOfContent(content: QuotationContent, id: string, createdAt: Instant): WorkingCopy {
  const rooms = groupByRoom(content.lines).flatMap(({ room }) => room ?? []);
  const lines = content.lines.map((line) => typedLine(line, line.id ?? newId()));
  return {
    id,
    createdAt,
    duplicatedFromId: null,
    touched: false,
    oldPrices: false,
    customerId: content.customerId,
    rooms,
    currentRoom: rooms[rooms.length - 1] ?? null,
    lines: inRoomOrder(lines, rooms),
    taxPct: content.taxPct,
    discountKind: content.discountAmount ? 'amount' : 'percent',
    discount: typedText(content.discountAmount || content.discountPct || null),
    roundTotal: content.roundTotal,
    notes: content.notes ?? '',
    validUntil: content.validUntil,
  };
}

export function blankCopy(shop: Shop, now: Instant, customerId: string | null = null): WorkingCopy {
  return copyOfContent({ ...blankContent(shop, now), customerId }, newId(), now);
}

export function copyOfDraft(draft: Quotation): WorkingCopy {
  const { id, createdAt, updatedAt, duplicatedFromId } = draft;
  return { ...copyOfContent(draft, id, createdAt), baseUpdatedAt: updatedAt, duplicatedFromId };
}

export function duplicateOfQuotation(source: Quotation, shop: Shop, now: Instant): WorkingCopy {
  const copy = copyOfContent(duplicatedContent(source, shop, now), newId(), now);
  return { ...copy, duplicatedFromId: source.id, touched: true, oldPrices: true };
}

export function duplicateOfCopy(source: WorkingCopy, shop: Shop, now: Instant): WorkingCopy {
  const { id, createdAt, validUntil } = blankCopy(shop, now);
  const duplicatedFromId = source.baseUpdatedAt ? source.id : source.duplicatedFromId;
  const oldPrices = source.oldPrices || !!source.baseUpdatedAt;
  return { ...source, id, createdAt, validUntil, duplicatedFromId, oldPrices, baseUpdatedAt: undefined, touched: true };
}

/** Unsaved work if there is any, else the saved draft as it now stands. Null when there is neither. */
export async function copyToEdit(store: ShopStore, id: string): Promise<WorkingCopy | null> {
  const copies = workingCopiesOf(store.notes);
  await copies.load();
  const found = store.row('quotations', id) && !copies.get(id)?.touched ? await store.lookUp('quotations', id) : null;
  const held = copies.get(id) ?? null;
  if (!found || held?.touched) return held;
  return found.state === 'ready' && found.record.status === 'draft' ? copyOfDraft(found.record) : null;
}
