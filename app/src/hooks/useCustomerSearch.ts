import type { Customer } from '@quotation/domain/records/customer';
import { customerSearchText } from '@quotation/domain/search';
import { useMemo } from 'react';
import { rowSearch } from '@/services/rowSearch';
import { useRows } from './useRows';

const search = rowSearch<Customer>(customerSearchText);

/** By name or phone, in order of name. A blank query gives everyone. */
export function useCustomerSearch(query: string): readonly Customer[] {
  const customers = useRows('customers');
  return useMemo(() => search(customers, query), [customers, query]);
}
