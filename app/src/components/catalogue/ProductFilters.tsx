import { CATEGORIES } from '@quotation/domain/records/product';
import type { ReactElement } from 'react';
import { Chips, type Choice } from '@/components/ui/Choices';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/TextField';
import type { Browsing, Shelf } from '@/hooks/useBrowsing';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { CATEGORY_NAMES } from './categories';

const ON_SALE: Choice<Shelf>[] = [
  { value: null, title: 'All' },
  ...CATEGORIES.map((value) => ({ value, title: CATEGORY_NAMES[value].many })),
];
const WITH_ARCHIVED: Choice<Shelf>[] = [...ON_SALE, { value: 'archived', title: 'Archived' }];

export function ProductFilters({ browsing, withArchived }: { browsing: Browsing; withArchived?: boolean }): ReactElement {
  const { query, shelf, setQuery, setShelf } = browsing;
  return (
    <>
      <SearchField label="Search products" placeholder="Name, SKU, brand or size" value={query} onChangeText={setQuery} />
      <Chips label="Category" choices={withArchived ? WITH_ARCHIVED : ON_SALE} value={shelf} onChange={setShelf} />
    </>
  );
}

export function NoProducts({ browsing, onAdd }: { browsing: Browsing; onAdd: () => void }): ReactElement {
  const { query, shelf, setQuery, setShelf } = browsing;
  if (useSyncStatus().firstSync) return <Loading what="Getting the catalogue" />;
  const showAll = (): void => {
    setQuery('');
    setShelf(null);
  };
  const action = { title: 'Show all', onPress: showAll };
  if (query.trim() !== '') {
    const hint = 'Search by name, SKU, brand, size or finish.';
    return <EmptyState icon="search-outline" title="No product matches" hint={hint} action={action} />;
  }
  if (shelf === 'archived') {
    const hint = 'An archived product leaves the catalogue and waits here. Old quotations keep it.';
    return <EmptyState icon="archive-outline" title="Nothing is archived" hint={hint} action={action} />;
  }
  if (shelf) return <EmptyState icon="grid-outline" title="Nothing in this category" action={action} />;
  return (
    <EmptyState
      icon="grid-outline"
      title="No products yet"
      hint="Add a tile or a fitting with its photo and price, and it is ready to quote."
      action={{ title: 'Add a product', onPress: onAdd }}
    />
  );
}
