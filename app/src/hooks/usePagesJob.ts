import type { Writer } from '@quotation/domain/records/record';
import { useCallback, useState } from 'react';
import type { PagesJob, PdfStep } from '@/services/documents/quotation/pages';
import { useSession } from './useSession';
import { useShop } from './useShop';
import { useShopStore } from './useShopStore';

export interface PagesRunner {
  /** Null unless work is under way. */
  progress: PdfStep | null;
  withProgress: <T>(work: (job: PagesJob, writer: Writer) => Promise<T>) => Promise<T>;
}

/** What sending, sharing, printing and the preview have in common. */
export function usePagesJob(): PagesRunner {
  const store = useShopStore();
  const shop = useShop();
  const uid = useSession().account?.uid ?? '';
  const [progress, setProgress] = useState<PdfStep | null>(null);
  const withProgress = useCallback<PagesRunner['withProgress']>(
    async (work) => {
      setProgress({ waitingFor: 'pages' });
      try {
        return await work({ store, shop, onStep: setProgress }, { shop, uid, now: new Date().toISOString() });
      } finally {
        setProgress(null);
      }
    },
    [store, shop, uid],
  );
  return { progress, withProgress };
}
