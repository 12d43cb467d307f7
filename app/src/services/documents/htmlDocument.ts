import type { PageSize } from '@/platform/print.types';
import { fontCss } from './fonts/fontCss';
import { html, Markup } from './html';

/** In points. */
export const A4: PageSize = { width: 595, height: 842 };

interface DocumentParts {
  title: string;
  pageSize: PageSize;
  css: string;
  body: Markup;
}

/** A whole document for printing, with no page margins. It holds the fonts that its text needs, so it loads nothing. */
export async function htmlDocument({ title, pageSize, css, body }: DocumentParts): Promise<string> {
  const base = `@page{size:${pageSize.width}pt ${pageSize.height}pt;margin:0}
    *{margin:0;box-sizing:border-box}
    html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none;text-rendering:geometricPrecision}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${await fontCss(body.source)}
        </style>
        <style>
          ${new Markup(base + css)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
