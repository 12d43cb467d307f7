import type { Quotation } from '@quotation/domain/records/quotation';
import { makePdf, sharePdf } from '@/platform/pdf';
import type { PdfFile } from '@/platform/pdf.types';
import { printHtml } from '@/platform/print';
import { loadTemplates } from '@/services/documents/loadTemplates';
import type { PagesJob, QuotationPages } from '@/services/documents/quotation/pages';
import { askToConfirm, showToast } from '@/services/prompts';

const NUMBER_WAIT_MS = 2000;

export interface MadePdf extends Pick<QuotationPages, 'fileName' | 'missingPhotos'> {
  file: PdfFile;
}

/** A draft's pages never wait for a number: looking at them stores nothing. */
export async function pagesOf(quotation: Quotation, job: PagesJob): Promise<QuotationPages> {
  const { quotationPages } = await loadTemplates();
  return quotationPages(quotation, job, quotation.status === 'draft' ? 0 : NUMBER_WAIT_MS);
}

export async function pdfOf(quotation: Quotation, job: PagesJob): Promise<MadePdf> {
  const pages = await pagesOf(quotation, job);
  return { file: await makePdf(pages), fileName: pages.fileName, missingPhotos: pages.missingPhotos };
}

export function missingPhotosNote(count: number): string | null {
  if (count === 0) return null;
  return count === 1 ? '1 photo is missing, and has a placeholder' : `${count} photos are missing, and have placeholders`;
}

function warnOfMissingPhotos(count: number): void {
  const note = missingPhotosNote(count);
  if (note) showToast(note, { tone: 'problem' });
}

/** Tells the user how it went, and never rejects, so that it can outlive the screen that started it. */
export async function offerPdf(pdf: MadePdf): Promise<void> {
  warnOfMissingPhotos(pdf.missingPhotos);
  try {
    const outcome = await sharePdf(pdf.file);
    if (outcome === 'downloaded' && pdf.missingPhotos === 0) showToast(`Downloaded ${pdf.fileName}`);
    if (outcome !== 'needsTap') return;
    const onConfirm = (): void => void offerPdf(pdf);
    await askToConfirm({
      title: 'The PDF is ready',
      message: pdf.fileName,
      confirm: 'Share',
      cancel: 'Not now',
      onConfirm,
      outlastsScreen: true,
    });
  } catch {
    showToast('The share sheet did not open. Try Share again', { tone: 'problem' });
  }
}

export async function printPages({ html, pageSize, missingPhotos }: QuotationPages): Promise<void> {
  warnOfMissingPhotos(missingPhotos);
  await printHtml(html, pageSize);
}
