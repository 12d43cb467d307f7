import { showNumber } from '@quotation/domain/money';
import type { Product } from '@quotation/domain/records/product';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stacks';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import { useRows } from '@/hooks/useRows';
import { useShop } from '@/hooks/useShop';
import { useShopStore } from '@/hooks/useShopStore';
import { differsFromCatalogue } from '@/services/editor/readLine';
import { counted } from '@/services/counted';
import { workingCopiesOf } from '@/services/editor/WorkingCopies';
import type { WorkingCopy } from '@/services/editor/workingCopy';

/** Stays in view, since what is typed meanwhile would not survive a reload. */
export function StorageNotice(): ReactElement | null {
  const copies = workingCopiesOf(useShopStore().notes);
  const problem = useSyncExternalStore(copies.subscribe, () => copies.problem);
  return (
    <Notice message={problem && `Your latest changes are not stored yet. ${problem}`}>
      <Button compact kind="outline" title="Try again" onPress={() => void copies.flush()} />
    </Notice>
  );
}

export function SentMeanwhileNotice(): ReactElement | null {
  const editor = useEditor();
  const status = useRow('quotations', editor.state.copy.id)?.status ?? 'draft';
  if (status === 'draft' || editor.sending) return null;
  return <Notice tone="amber" message="This quotation was sent meanwhile. What you save here becomes a quotation of its own." />;
}

/** A draft or a duplicate keeps the rate that it began with, which the shop may have changed since. */
export function OldTaxNotice(): ReactElement | null {
  const editor = useEditor();
  const { taxPct, taxLabel } = useShop();
  const quoted = useEditorState(({ copy }) => copy.taxPct);
  const [kept, setKept] = useState(false);
  if (quoted === taxPct || kept) return null;
  const [old, now] = [quoted, taxPct].map((rate) => `${showNumber(rate)}%`);
  return (
    <Notice tone="amber" message={`This quotation has ${taxLabel} at ${old}. The shop's rate is now ${now}.`}>
      <HStack>
        <Button grow compact kind="outline" title={`Keep ${old}`} onPress={() => setKept(true)} />
        <Button grow compact title={`Use ${now}`} onPress={() => editor.apply({ type: 'set', changes: { taxPct } })} />
      </HStack>
    </Notice>
  );
}

export function OldPricesNotice(): ReactElement | null {
  const editor = useEditor();
  const store = useShopStore();
  useRows('products');
  const repriced = (copy: WorkingCopy): Product[] =>
    (copy.oldPrices ? copy.lines : []).flatMap((line) => {
      const product = store.row('products', line.productId ?? '');
      return product && !product.archived && differsFromCatalogue(line, product) ? product : [];
    });
  const count = useEditorState(({ copy }) => repriced(copy).length);
  if (count === 0) return null;
  return (
    <Notice tone="amber" icon="pricetag-outline" message={`The catalogue now has another price for ${counted(count, 'line')}.`}>
      <HStack>
        <Button
          grow
          compact
          kind="outline"
          title="Keep as quoted"
          onPress={() => editor.apply({ type: 'set', changes: { oldPrices: false } })}
        />
        <Button
          grow
          compact
          title="Update prices"
          onPress={() => editor.apply({ type: 'updatePrices', products: repriced(editor.state.copy) })}
        />
      </HStack>
    </Notice>
  );
}
