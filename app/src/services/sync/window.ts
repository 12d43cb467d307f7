import { isFinishedOrder } from '@quotation/domain/records/purchaseOrder';
import { statusOn } from '@quotation/domain/records/quotationStatus';
import { dayOf } from '@quotation/domain/shopTime';
import { HELD_QUOTATIONS } from '@/config/sync';
import type { Step } from './Ledger';
import { writerOf, type Replica } from './replica';
import type { LinedResource } from './types';

function dropping({ cache, cursors }: Replica, resource: LinedResource, ids: string[]): Step[] {
  const cursor = cursors.get(resource);
  if (!cursor || ids.length === 0) return [];
  return [[cursors.put(resource, { ...cursor, partial: true })], ...cache.change(resource, [], ids)];
}

/** Lets go of old quotations and orders that are out of play, so that start-up does not grow with history. */
export function trimToWindow(replica: Replica, onScreen: ReadonlySet<string>): Promise<void> {
  const { ledger, cache, queue, lineages } = replica;
  return ledger.transact(() => {
    const { shop, now } = writerOf(replica);
    const today = dayOf(now, shop.timeZone);
    const quotations = cache.rows('quotations');
    const inUse = (resource: LinedResource, id: string): boolean => onScreen.has(id) || queue.of(resource, id).length > 0;
    const old = new Set(
      [...quotations.values()]
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
        .slice(HELD_QUOTATIONS)
        .filter((row) => !['draft', 'sent'].includes(statusOn(row, today)) && !inUse('quotations', row.id))
        .map((row) => row.id),
    );
    const oldOrders = [...cache.rows('purchase-orders').values()]
      .filter((row) => old.has(row.quotationId) || !quotations.has(row.quotationId))
      .filter((row) => quotations.size >= HELD_QUOTATIONS && isFinishedOrder(row) && !inUse('purchase-orders', row.id))
      .map((row) => row.id);
    const spent = lineages.all().filter(([id]) => quotations.get(id)?.status !== 'draft' && !inUse('quotations', id));
    return ledger.commit([
      ...dropping(replica, 'quotations', [...old]),
      ...dropping(replica, 'purchase-orders', oldOrders),
      spent.map(([id]) => lineages.drop(id)),
    ]);
  });
}
