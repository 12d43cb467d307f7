import { matchesAll, queryWords } from '@quotation/domain/search';

interface Entry<T> {
  row: T;
  text: string;
  name: string;
}

export type RowSearch<T> = (rows: readonly T[], query: string) => readonly T[];

function byName<T>(a: Entry<T>, b: Entry<T>): number {
  // localeCompare takes seconds on Hermes for a large catalogue.
  if (a.name !== b.name) return a.name < b.name ? -1 : 1;
  return a.text < b.text ? -1 : Number(a.text > b.text);
}

/**
 * Gives the rows whose text holds every word of the query, in order of name. Make one search per kind of row, outside any
 * component: it remembers each row's text and each list's order for as long as they keep their identity.
 */
export function rowSearch<T extends { name: string }>(textOf: (row: T) => string): RowSearch<T> {
  const entries = new WeakMap<T, Entry<T>>();
  const lists = new WeakMap<readonly T[], Entry<T>[]>();

  function entryOf(row: T): Entry<T> {
    const known = entries.get(row);
    if (known) return known;
    const entry = { row, text: textOf(row), name: row.name.toLowerCase() };
    entries.set(row, entry);
    return entry;
  }

  return (rows, query) => {
    const sorted = lists.get(rows) ?? rows.map(entryOf).sort(byName);
    lists.set(rows, sorted);
    const words = queryWords(query);
    const found: T[] = [];
    for (const { row, text } of sorted) if (matchesAll(text, words)) found.push(row);
    return found;
  };
}
