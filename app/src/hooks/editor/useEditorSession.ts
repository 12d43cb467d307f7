import { useEffect, useState } from 'react';
import type { ScreenProps } from '@/constants/routes';
import { blankCopy, copyToEdit } from '@/services/editor/openings';
import { workingCopiesOf } from '@/services/editor/WorkingCopies';
import { problemOf } from '@/services/problemOf';
import { showToast } from '@/services/prompts';
import { useGoBack } from '../useGoBack';
import { useShopStore } from '../useShopStore';
import { EditorSession } from './EditorSession';

/** Opens the unsaved work or the saved draft with that id. A sent quotation opens its own screen, and an unknown id a blank copy. */
export function useEditorSession({ navigation, route }: ScreenProps<'Editor'>): { editor?: EditorSession; failure?: string } {
  const { id, line } = route.params;
  const store = useShopStore();
  const goBack = useGoBack();
  const [opened, setOpened] = useState<{ id: string; editor?: EditorSession; failure?: string }>();
  const editor = opened?.id === id ? opened.editor : undefined;

  useEffect(() => {
    let current = true;
    const open = async (): Promise<void> => {
      const copies = workingCopiesOf(store.notes);
      await copies.load();
      // A link can name a draft that has not reached this device yet.
      if (!copies.get(id) && !store.row('quotations', id)) await store.lookUp('quotations', id);
      const copy = await copyToEdit(store, id);
      const shop = store.rows('shops')[0];
      if (!current || !shop) return;
      if (!copy && store.row('quotations', id)) return navigation.replace('Quotation', { id });
      const ready = copy ?? blankCopy(shop, new Date().toISOString());
      copies.open(ready);
      if (copy) setOpened({ id, editor: new EditorSession(copies, copy) });
      else navigation.setParams({ id: ready.id });
    };
    open().catch((error: unknown) => setOpened({ id, failure: problemOf(error).message }));
    return () => {
      current = false;
    };
  }, [store, navigation, id]);

  useEffect(() => {
    if (!editor) return undefined;
    const copies = workingCopiesOf(store.notes);
    editor.catchUp();
    return copies.subscribe(() => {
      if (copies.get(id) || editor.finished) return editor.catchUp();
      void editor.finish();
      showToast('This quotation was closed in another tab');
      goBack();
    });
  }, [editor, store, id, goBack]);

  useEffect(() => {
    if (line) editor?.show({ openLineId: line, wanted: `${line}.amount` });
  }, [editor, line]);

  return opened?.id === id ? opened : {};
}
