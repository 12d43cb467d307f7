import type { Quotation } from '@quotation/domain/records/quotation';
import { useCallback, useRef, useState } from 'react';
import type { PdfStep, QuotationPages } from '@/services/documents/quotation/pages';
import { pagesOf } from '@/services/quotations/handOver';
import { draftOf, type DraftRequest } from '@/services/quotations/sending';
import { usePagesJob } from './usePagesJob';

/** What `<PreviewSheet>` draws. */
export interface PreviewView {
  draft: boolean;
  /** Null while they are being made. */
  pages: QuotationPages | null;
  progress: PdfStep | null;
  close: () => void;
}

export interface QuotationPreview {
  /** Shows the editor's content or a stored quotation, and changes nothing. Rejects with a RuleError for content that cannot be priced. */
  preview: (source: DraftRequest | Quotation) => Promise<void>;
  /** Give it to `<PreviewSheet view={view} />`. Null while the preview is closed. */
  view: PreviewView | null;
}

export function useQuotationPreview(): QuotationPreview {
  const { progress, withProgress } = usePagesJob();
  const [shown, setShown] = useState<Pick<PreviewView, 'draft' | 'pages'> | null>(null);
  const wanted = useRef<Quotation>(null);
  const close = useCallback(() => {
    wanted.current = null;
    setShown(null);
  }, []);
  const preview = useCallback<QuotationPreview['preview']>(
    (source) =>
      withProgress(async (job, writer) => {
        const quotation = 'content' in source ? await draftOf(source, writer) : source;
        const draft = quotation.status === 'draft';
        wanted.current = quotation;
        setShown({ draft, pages: null });
        const pages = await pagesOf(quotation, job).catch((error: unknown) => {
          close();
          throw error;
        });
        if (wanted.current === quotation) setShown({ draft, pages });
      }),
    [withProgress, close],
  );
  return { preview, view: shown && { ...shown, progress, close } };
}
