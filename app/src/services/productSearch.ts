import { skuKey, type Category, type Product } from '@quotation/domain/records/product';
import { productSearchText } from '@quotation/domain/search';
import { rowSearch } from './rowSearch';

export interface ProductFilter {
  category?: Category | null;
  /** The archived products in place of the others. */
  archived?: boolean;
}

const search = rowSearch<Product>(productSearchText);

/** In order of name, except that a product whose SKU is the whole query comes first. */
export function findProducts(products: readonly Product[], query: string, filter: ProductFilter = {}): readonly Product[] {
  const { category, archived = false } = filter;
  const found = search(products, query).filter(
    (product) => product.archived === archived && (!category || product.category === category),
  );
  const sku = skuKey(query);
  const exact = found.findIndex((product) => product.sku.length === sku.length && skuKey(product.sku) === sku);
  if (exact > 0) found.unshift(...found.splice(exact, 1));
  return found;
}
