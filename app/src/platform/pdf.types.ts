import type { DocumentPhoto } from './documentPhoto';
import type { PageSize } from './print.types';

/** A file in the cache on the phone, and one in memory on the web. */
export type PdfFile = { uri: string } | File;

export interface PdfSource {
  /** Its `.page` boxes become the pages. It embeds its fonts, and has one line of text to an element. */
  html: string;
  /** Those that the HTML shows. */
  photos: readonly DocumentPhoto[];
  pageSize: PageSize;
  fileName: string;
}

export type MakePdf = (source: PdfSource) => Promise<PdfFile>;

/** `needsTap`: the browser shares only soon after a tap, and the last one is too old. A dismissed share sheet is `done`. */
export type ShareOutcome = 'done' | 'downloaded' | 'needsTap';

export type SharePdf = (file: PdfFile) => Promise<ShareOutcome>;
