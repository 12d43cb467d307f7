import type { Product } from '@quotation/domain/records/product';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stacks';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useRow } from '@/hooks/useRow';
import { useRows } from '@/hooks/useRows';
import { useShopStore } from '@/hooks/useShopStore';
import { differsFromCatalogue } from '@/services/editor/readLine';
import { counted } from '@/services/editor/wording';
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
