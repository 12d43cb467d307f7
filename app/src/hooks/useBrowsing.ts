import type { Category, Product } from '@quotation/domain/records/product';
import { useState } from 'react';
import { useProductSearch } from './useProductSearch';

export type Shelf = Category | 'archived' | null;

export interface Browsing {
  query: string;
  shelf: Shelf;
  products: readonly Product[];
  setQuery: (query: string) => void;
  setShelf: (shelf: Shelf) => void;
}

export function useBrowsing(): Browsing {
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>(null);
  const products = useProductSearch(query, shelf === 'archived' ? { archived: true } : { category: shelf });
  return { query, shelf, products, setQuery, setShelf };
}
