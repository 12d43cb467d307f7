import { matchesAll, queryWords } from '@quotation/domain/search';

/** A few milliseconds of work on a phone. */
const ROWS_A_STEP = 500;

interface Index<T> {
  sorted: readonly T[];
  /** Of the first rows, and in time of all. */
  texts: string[];
}

export type RowSearch<T> = (rows: readonly T[], query: string) => readonly T[];

// localeCompare takes seconds on Hermes for a large catalogue.
function compare(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/**
 * Gives the rows whose text holds every word of the query, in order of name. Make one search per kind of row, outside any
 * component: it remembers each row's text and each list's order for as long as they keep their identity.
 */
export function rowSearch<T extends { name: string }>(textOf: (row: T) => string): RowSearch<T> {
  const knownTexts = new WeakMap<T, string>();
  const indexes = new WeakMap<readonly T[], Index<T>>();

  function knownText(row: T): string {
    const text = knownTexts.get(row) ?? textOf(row);
    knownTexts.set(row, text);
    return text;
  }

  function addTexts({ sorted, texts }: Index<T>, most: number): void {
    for (const row of sorted.slice(texts.length, texts.length + most)) texts.push(knownText(row));
  }

  /** The list shows before its texts are ready, and they usually are by the first key. */
  function prepare(index: Index<T>): void {
    addTexts(index, ROWS_A_STEP);
    if (index.texts.length < index.sorted.length) setTimeout(() => prepare(index));
  }

  function indexOf(rows: readonly T[]): Index<T> {
    const named = rows.map((row) => ({ row, name: row.name.toLowerCase() }));
    named.sort((a, b) => compare(a.name, b.name) || compare(knownText(a.row), knownText(b.row)));
    const index = { sorted: named.map(({ row }) => row), texts: [] };
    indexes.set(rows, index);
    prepare(index);
    return index;
  }

  return (rows, query) => {
    const index = indexes.get(rows) ?? indexOf(rows);
    const words = queryWords(query);
    if (words.length === 0) return index.sorted;
    addTexts(index, Infinity);
    const { sorted, texts } = index;
    // The longest word rules out most rows, for the price of one call each.
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
    const found: T[] = [];
    for (let at = 0; at < texts.length; at++) {
      const text = texts[at] as string;
      if (text.includes(longest) && (words.length === 1 || matchesAll(text, words))) found.push(sorted[at] as T);
    }
    return found;
  };
}
