import type { Quotation } from '@quotation/domain/records/quotation';
import type { Shop } from '@quotation/domain/records/shop';
import { dayOf } from '@quotation/domain/shopTime';
import type { PdfSource } from '@/platform/pdf.types';
import type { ShopStore } from '@/services/sync/types';
import { A4 } from '../htmlDocument';
import { gatherPhotos } from '../photoSet';
import { photoPathsOf, printableOf, titleOf } from './printable';
import { quotationHtml } from './quotationHtml';

export type PdfStep = { waitingFor: 'photos'; done: number; total: number } | { waitingFor: 'number' | 'pages' };

export interface QuotationPages extends PdfSource {
  missingPhotos: number;
}

export interface PagesJob {
  store: ShopStore;
  shop: Shop;
  onStep: (step: PdfStep) => void;
}

/** Waits for the photos and, at the same time, at most `numberWaitMs` for the server to give a number. */
export async function quotationPages(
  quotation: Quotation,
  { store, shop, onStep }: PagesJob,
  numberWaitMs: number,
): Promise<QuotationPages> {
  const customer = (quotation.customerId && store.row('customers', quotation.customerId)) || null;
  const printable = printableOf(quotation, { shop, customer, date: dayOf(new Date().toISOString(), shop.timeZone) });
  const paths = photoPathsOf(printable);
  const numbered = numberWaitMs > 0 && store.awaitNumber(quotation.id, numberWaitMs);
  const photos = await gatherPhotos(paths, store, (progress) => onStep({ waitingFor: 'photos', ...progress }));
  onStep({ waitingFor: 'number' });
  await numbered;
  onStep({ waitingFor: 'pages' });
  printable.quotation = { ...quotation, number: store.row('quotations', quotation.id)?.number ?? quotation.number };
  return {
    html: await quotationHtml(printable, photos),
    photos: [...photos.values()],
    pageSize: A4,
    fileName: `${titleOf(printable)}.pdf`,
    missingPhotos: paths.length - photos.size,
  };
}
