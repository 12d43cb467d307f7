import { newProduct, type Product } from '@quotation/domain/records/product';
import { newShop } from '@quotation/domain/records/shop';
import { blankCopy } from '@/services/editor/openings';
import type { WorkingCopy } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { editedCopy, type Edit } from '../reducer';

export const now = '2027-01-06T06:00:00.000Z';
export const shop = newShop({ id: newId(), name: 'Test Tiles', taxPct: 18 }, now);
export const writer = { shop, uid: newId(), now };

export function product(fields: Partial<Product>): Product {
  return newProduct({ id: newId(), name: 'Tile', price: 50, ...fields }, writer);
}

export const TILE = product({ name: 'Carrara', coverageSqftPerBox: 15 });
export const TAP = product({ name: 'Basin tap', price: 2360, priceIncludesTax: true });

export function after(edits: Edit[], copy: WorkingCopy = blankCopy(shop, now)): WorkingCopy {
  return edits.reduce(editedCopy, copy);
}

export const add = (id: string, item: Product = TILE, wastagePct = 0): Edit => ({
  type: 'addProduct',
  id,
  product: item,
  wastagePct,
});
export const type = (id: string, changes: object): Edit => ({ type: 'changeLine', id, changes });
export const enter = (room: string | null): Edit => ({ type: 'enterRoom', room });
