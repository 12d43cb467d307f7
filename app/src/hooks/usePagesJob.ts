import type { Writer } from '@quotation/domain/records/record';
import { useCallback, useState } from 'react';
import type { PagesJob, PdfStep } from '@/services/documents/quotation/pages';
import { useSession } from './useSession';
import { useShop } from './useShop';
import { useShopStore } from './useShopStore';

/** Redrawing the screen for each photo would slow the work that it reports. */
const SHOW_EVERY_MS = 250;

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
      let step: PdfStep = { waitingFor: 'pages' };
      setProgress(step);
      const showing = setInterval(() => setProgress(step), SHOW_EVERY_MS);
      try {
        return await work({ store, shop, onStep: (next) => (step = next) }, { shop, uid, now: new Date().toISOString() });
      } finally {
        clearInterval(showing);
        setProgress(null);
      }
    },
    [store, shop, uid],
  );
  return { progress, withProgress };
}
