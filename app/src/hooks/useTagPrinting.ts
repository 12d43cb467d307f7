import { useState } from 'react';
import { printHtml } from '@/platform/print';
import { loadTemplates } from '@/services/documents/loadTemplates';
import { MOST_TAGS, TAG_LAYOUTS, type TagLayout } from '@/services/documents/tags/layouts';
import { useAction } from './useAction';
import { useProductSearch } from './useProductSearch';
import { useShop } from './useShop';

export interface TagPrinting {
  chosen: ReadonlySet<string>;
  /** Of the chosen products, those that are in the catalogue. */
  count: number;
  layout: TagLayout;
  /** Why the chosen tags cannot be printed. */
  problem: string | null;
  busy: boolean;
  choose: (ids: readonly string[], on: boolean) => void;
  setLayout: (layout: TagLayout) => void;
  print: () => void;
}

export function useTagPrinting(firstId?: string): TagPrinting {
  const shop = useShop();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(firstId ? [firstId] : []));
  const [layout, setLayout] = useState<TagLayout>(TAG_LAYOUTS.sheet);
  const products = useProductSearch('').filter(({ id }) => chosen.has(id));
  const { busy, run } = useAction();

  function choose(ids: readonly string[], on: boolean): void {
    const next = new Set(chosen);
    ids.forEach((id) => (on ? next.add(id) : next.delete(id)));
    setChosen(next);
  }
  async function print(): Promise<void> {
    const { html, pageSize } = await (await loadTemplates()).tagPages(products, shop, layout);
    await printHtml(html, pageSize);
  }

  const problem =
    products.length > MOST_TAGS ? `At most ${MOST_TAGS} tags print at a time. Choose them by category or search.` : null;
  return { chosen, count: products.length, layout, problem, busy, choose, setLayout, print: () => void run(print) };
}
