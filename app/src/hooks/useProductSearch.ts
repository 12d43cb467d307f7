import type { Product } from '@quotation/domain/records/product';
import { useMemo } from 'react';
import { findProducts, type ProductFilter } from '@/services/productSearch';
import { useRows } from './useRows';

export function useProductSearch(query: string, { category, archived }: ProductFilter = {}): readonly Product[] {
  const products = useRows('products');
  return useMemo(() => findProducts(products, query, { category, archived }), [products, query, category, archived]);
}
