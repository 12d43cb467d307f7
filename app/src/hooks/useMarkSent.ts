import type { Quotation } from '@quotation/domain/records/quotation';
import { useCallback } from 'react';
import type { PdfStep } from '@/services/documents/quotation/pages';
import { offerPdf } from '@/services/quotations/handOver';
import { sendDraft, type DraftRequest } from '@/services/quotations/sending';
import { usePagesJob } from './usePagesJob';

export interface MarkSent {
  /**
   * Resolves as the share sheet opens, and shows its own toasts. The quotation has a new id if a colleague had sent other content.
   * Rejects with a RuleError: one with `fieldErrors` has stored nothing, and `pdf_failed` has saved the draft.
   */
  markSent: (request: DraftRequest) => Promise<Quotation>;
  /** For `<PdfProgress>`. */
  progress: PdfStep | null;
}

export function useMarkSent(): MarkSent {
  const { progress, withProgress } = usePagesJob();
  const markSent = useCallback<MarkSent['markSent']>(
    async (request) => {
      const { sent, pdf } = await withProgress((job, writer) => sendDraft(request, writer, job));
      void offerPdf(pdf);
      return sent;
    },
    [withProgress],
  );
  return { markSent, progress };
}
