import type { ProductInput, ProductPatch } from '../schemas/product';
import type { Unit } from '../units';
import { stamped, withChanges, type ShopRecord, type Writer } from './record';

export const CATEGORIES = ['tile', 'hardware', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Product extends ShopRecord {
  name: string;
  sku: string;
  category: Category;
  brand: string | null;
  size: string | null;
  finish: string | null;
  unit: Unit;
  price: number;
  /** Tiles only, as is `piecesPerBox`. */
  coverageSqftPerBox: number | null;
  piecesPerBox: number | null;
  /** Null follows the quotation's rate. */
  taxPct: number | null;
  priceIncludesTax: boolean;
  photoPaths: string[];
  archived: boolean;
}

const EDITABLE = [
  'name',
  'category',
  'brand',
  'size',
  'finish',
  'unit',
  'price',
  'coverageSqftPerBox',
  'piecesPerBox',
  'taxPct',
  'priceIncludesTax',
  'photoPaths',
  'archived',
] as const;

/** Made from the id, so that a device offline and the server agree on it. */
function generatedSku(id: string): string {
  return `P-${id.slice(-8).toUpperCase()}`;
}

/** Two products of a shop may not share this. */
export function skuKey(sku: string): string {
  return sku.trim().normalize('NFC').toLowerCase();
}

export function newProduct(input: ProductInput, { shop, now }: Writer): Product {
  const blank: Product = {
    ...stamped(input, now),
    shopId: shop.id,
    name: input.name,
    sku: generatedSku(input.id),
    category: input.coverageSqftPerBox ? 'tile' : 'other',
    brand: null,
    size: null,
    finish: null,
    unit: input.coverageSqftPerBox ? 'box' : 'piece',
    price: input.price,
    coverageSqftPerBox: null,
    piecesPerBox: null,
    taxPct: null,
    priceIncludesTax: false,
    photoPaths: [],
    archived: false,
  };
  return patchedProduct(blank, input);
}

export function patchedProduct(product: Product, patch: ProductPatch): Product {
  const changed = withChanges(product, patch, EDITABLE);
  if (patch.sku !== undefined) changed.sku = patch.sku ?? generatedSku(product.id);
  return changed.category === 'tile' ? changed : { ...changed, coverageSqftPerBox: null, piecesPerBox: null };
}
