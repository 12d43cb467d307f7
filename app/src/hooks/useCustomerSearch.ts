import type { Customer } from '@quotation/domain/records/customer';
import { customerSearchText, matchesAll, queryWords } from '@quotation/domain/search';
import { useMemo } from 'react';
import { useRows } from './useRows';

/** By name or phone, in order of name. A blank query gives everyone. */
export function useCustomerSearch(query: string): readonly Customer[] {
  const customers = useRows('customers');
  const index = useMemo(
    () =>
      customers
        .map((customer) => ({ customer, text: customerSearchText(customer) }))
        .sort((a, b) => Number(a.text > b.text) - Number(a.text < b.text)),
    [customers],
  );
  return useMemo(() => {
    const words = queryWords(query);
    return index.filter(({ text }) => matchesAll(text, words)).map(({ customer }) => customer);
  }, [index, query]);
}
