import type { Instant } from '@quotation/domain/calendar';
import type { ShopStore } from '@/services/sync/types';

/** Whether saving is an update. Unsaved work can outlast the device's copy of the quotation that it was opened from. */
export async function isStored(
  store: ShopStore,
  { id, baseUpdatedAt }: { id: string; baseUpdatedAt?: Instant },
): Promise<boolean> {
  if (store.row('quotations', id)) return true;
  return !!baseUpdatedAt && (await store.lookUp('quotations', id)).state !== 'missing';
}
