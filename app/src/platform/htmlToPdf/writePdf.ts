import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import type { PdfSource } from '../pdf.types';
import type { PageSize } from '../print.types';
import { outline, paintBorders, paintDrawing, paintImage } from './boxes';
import { embeddedFaces } from './faces';
import { withLayout } from './layout';
import { lookOf, readLook, type Look } from './look';
import { openPictures, sizePictures, withoutSources } from './pictures';
import type { Sheet } from './sheet';
import { paintLine } from './words';

// A browser gives a page no PDF of what it prints. So the browser lays the HTML out, and this copies the result.

const POINTS_PER_PIXEL = 0.75;

function paintChildren(sheet: Sheet, element: Element, look: Look): void {
  for (let child = element.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === Node.ELEMENT_NODE) paintElement(sheet, child as Element, look);
    else if (child.nodeValue?.trim()) paintLine(sheet, child as Text, look);
  }
}

function paintElement(sheet: Sheet, element: Element, parent: Look): void {
  if (element.localName === 'svg') return paintDrawing(sheet, element as SVGSVGElement);
  const look = lookOf(element, parent);
  if (look.background) outline(sheet, element, look).fill(look.background.rgb);
  if (element.localName === 'img') paintImage(sheet, element as HTMLImageElement);
  paintBorders(sheet, element, look);
  if (!look.clips) return paintChildren(sheet, element, look);
  sheet.pdf.save();
  outline(sheet, element, look).clip();
  paintChildren(sheet, element, look);
  sheet.pdf.restore();
}

function copyPages(sheet: Sheet, { width, height }: PageSize): void {
  const { document } = sheet.view;
  const body = readLook(document.body);
  for (const page of document.querySelectorAll('.page')) {
    const { x, y } = page.getBoundingClientRect();
    sheet.pdf
      .addPage({ size: [width, height], margin: 0 })
      .scale(POINTS_PER_PIXEL)
      .translate(-x, -y);
    paintChildren(sheet, page, lookOf(page, body));
  }
}

/** Copies backgrounds, solid borders, pictures, stroked SVG paths and lines of text from each `.page` of the document. */
export function writePdf({ html, pageSize, photos, fileName }: PdfSource): Promise<Uint8Array<ArrayBuffer>> {
  const info = { Title: fileName.replace(/\.pdf$/, '') };
  const pdf = new PDFDocument({ autoFirstPage: false, font: '', pdfVersion: '1.5', info });
  const bytes = toBytes(pdf);
  const pictures = openPictures(pdf, photos);
  return withLayout(withoutSources(html), async (view) => {
    await sizePictures(view.document);
    copyPages({ pdf, view, faces: embeddedFaces(view.document), pictures: await pictures }, pageSize);
    pdf.end();
    return bytes;
  });
}
