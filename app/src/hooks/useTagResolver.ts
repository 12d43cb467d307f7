import { readTag } from '@quotation/domain/qr';
import type { Product } from '@quotation/domain/records/product';
import { useCallback } from 'react';
import { useShop } from './useShop';
import { useShopStore } from './useShopStore';

export type ResolvedTag =
  { kind: 'product'; product: Product } | { kind: 'quotation'; id: string } | { kind: 'refused'; message: string };

const FOREIGN: ResolvedTag = { kind: 'refused', message: 'Not a tag from this shop' };
const NOT_SYNCED: ResolvedTag = { kind: 'refused', message: 'Not synced to this device yet' };

/** What a scanned code stands for. A record that the device lacks is asked of the server. */
export function useTagResolver(): (payload: string) => Promise<ResolvedTag> {
  const store = useShopStore();
  const shopId = useShop().id;
  return useCallback(
    async (payload) => {
      const tag = readTag(payload, shopId);
      if (!tag) return FOREIGN;
      // The code names this shop, so a record that the server lacks is still in a colleague's queue.
      if (tag.kind === 'product') {
        const held = store.row('products', tag.id);
        if (held) return { kind: 'product', product: held };
        const found = await store.lookUp('products', tag.id);
        return found.state === 'ready' ? { kind: 'product', product: found.record } : NOT_SYNCED;
      }
      const known = store.row('quotations', tag.id) ?? (await store.lookUp('quotations', tag.id)).state === 'ready';
      return known ? { kind: 'quotation', id: tag.id } : NOT_SYNCED;
    },
    [store, shopId],
  );
}
