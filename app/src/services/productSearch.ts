import { skuKey, type Category, type Product } from '@quotation/domain/records/product';
import { productSearchText } from '@quotation/domain/search';
import { rowSearch } from './rowSearch';

export interface ProductFilter {
  category?: Category | null;
  /** The archived products in place of the others. */
  archived?: boolean;
}

const search = rowSearch<Product>(productSearchText);

const shelves = new WeakMap<readonly Product[], Map<string, readonly Product[]>>();

/** Keeps its identity, and so its index, for as long as the products do. */
function shelfOf(products: readonly Product[], { category, archived = false }: ProductFilter): readonly Product[] {
  const known = shelves.get(products) ?? new Map<string, readonly Product[]>();
  const key = `${category ?? ''} ${archived}`;
  const shelf =
    known.get(key) ?? products.filter((product) => product.archived === archived && (!category || product.category === category));
  shelves.set(products, known.set(key, shelf));
  return shelf;
}

/** In order of name, except that a product whose SKU is the whole query comes first. */
export function findProducts(products: readonly Product[], query: string, filter: ProductFilter = {}): readonly Product[] {
  const found = search(shelfOf(products, filter), query);
  const sku = skuKey(query);
  if (sku === '') return found;
  const exact = found.findIndex((product) => product.sku.length === sku.length && skuKey(product.sku) === sku);
  return exact > 0 ? [found[exact] as Product, ...found.slice(0, exact), ...found.slice(exact + 1)] : found;
}
