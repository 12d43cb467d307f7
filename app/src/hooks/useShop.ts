import type { Shop } from '@quotation/domain/records/shop';
import { useFromStore } from './useShopStore';

export function useShop(): Shop {
  const shop = useFromStore((store) => store.rows('shops')[0]);
  if (!shop) throw new Error('No shop is open');
  return shop;
}
