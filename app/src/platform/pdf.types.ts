import type { PageSize } from './print.types';

/** A file in the cache on the phone, and one in memory on the web. */
export type PdfFile = { uri: string } | File;

/** The HTML's `.page` boxes become the pages. It embeds its fonts and pictures, and has one line of text to an element. */
export type MakePdf = (html: string, pageSize: PageSize, fileName: string) => Promise<PdfFile>;

/** `needsTap`: the browser shares only soon after a tap, and the last one is too old. A dismissed share sheet is `done`. */
export type ShareOutcome = 'done' | 'downloaded' | 'needsTap';

export type SharePdf = (file: PdfFile) => Promise<ShareOutcome>;
