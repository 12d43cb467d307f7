import type { Product } from '@quotation/domain/records/product';
import type { Quotation } from '@quotation/domain/records/quotation';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { blankCopy, copyToEdit, duplicateOfQuotation } from '@/services/editor/openings';
import { workingCopiesOf } from '@/services/editor/WorkingCopies';
import { holdsWork, type WorkingCopy } from '@/services/editor/workingCopy';
import { newId } from '@/services/newId';
import { editedCopy, lineOfProduct } from './editor/reducer';
import { toastProblem } from './useAction';
import { useShop } from './useShop';
import { useShopStore } from './useShopStore';

export interface EditorOpener {
  startNew: (customerId?: string) => void;
  /** Resumes this device's unsaved changes to the draft, if it has any. */
  edit: (quotation: Quotation) => void;
  duplicate: (quotation: Quotation) => void;
  resume: (copyId: string) => void;
  /** Adds to the working copy that was last open, or to a new one. */
  addToCurrent: (product: Product) => void;
}

export function useOpenEditor(): EditorOpener {
  const navigation = useNavigation();
  const store = useShopStore();
  const shop = useShop();
  return useMemo(() => {
    const copies = workingCopiesOf(store.notes);
    const now = (): string => new Date().toISOString();
    const resume = (id: string): void => navigation.navigate('Editor', { id });
    const open = (copy: WorkingCopy, line?: string): void => {
      copies.open(copy);
      navigation.navigate('Editor', line ? { id: copy.id, line } : { id: copy.id });
    };
    const addToCurrent = async (product: Product): Promise<void> => {
      await copies.load();
      const last = copies.currentId === null ? null : await copyToEdit(store, copies.currentId);
      // One that was left empty has the tax and the dates of the moment when it was opened.
      const copy = last && (last.baseUpdatedAt || holdsWork(last)) ? last : blankCopy(shop, now(), last?.customerId);
      const known = lineOfProduct(copy, product.id);
      const id = known?.id ?? newId();
      open(known ? copy : editedCopy(copy, { type: 'addProduct', id, product, wastagePct: shop.wastagePct }), id);
    };
    return {
      startNew: (customerId) => open(blankCopy(shop, now(), customerId)),
      edit: (quotation) => resume(quotation.id),
      duplicate: (quotation) => open(duplicateOfQuotation(quotation, shop, now())),
      resume,
      addToCurrent: (product) => void addToCurrent(product).catch(toastProblem),
    };
  }, [navigation, store, shop]);
}
