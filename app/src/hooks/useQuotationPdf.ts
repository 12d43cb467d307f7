import type { Quotation } from '@quotation/domain/records/quotation';
import type { PdfStep } from '@/services/documents/quotation/pages';
import { offerPdf, pagesOf, pdfOf, printPages } from '@/services/quotations/handOver';
import { usePagesJob } from './usePagesJob';

export interface QuotationPdf {
  share: () => Promise<void>;
  print: () => Promise<void>;
  progress: PdfStep | null;
}

/** For a quotation that has been sent. */
export function useQuotationPdf(quotation: Quotation): QuotationPdf {
  const { progress, withProgress } = usePagesJob();
  return {
    progress,
    share: async () => void offerPdf(await withProgress((job) => pdfOf(quotation, job))),
    print: async () => printPages(await withProgress((job) => pagesOf(quotation, job))),
  };
}
