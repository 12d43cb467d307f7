import PDFDocument from 'pdfkit';
import { toBlob } from 'pdfkit/output';
import type { PageSize } from '../print.types';
import { outline, paintBackground, paintBorders, paintDrawing, paintImage } from './boxes';
import { embeddedFaces } from './faces';
import { withLayout } from './layout';
import type { Sheet } from './sheet';
import { paintLine } from './words';

// A browser gives a page no PDF of what it prints. So the browser lays the HTML out, and this copies the result.

const POINTS_PER_PIXEL = 0.75;

function paintChildren(sheet: Sheet, element: Element, style: CSSStyleDeclaration): void {
  for (const child of element.childNodes) {
    if (child.nodeType === Node.ELEMENT_NODE) paintElement(sheet, child as Element);
    else if (child.nodeValue?.trim()) paintLine(sheet, child as Text, style);
  }
}

function paintElement(sheet: Sheet, element: Element): void {
  if (element.localName === 'svg') return paintDrawing(sheet, element as SVGSVGElement);
  const style = sheet.view.getComputedStyle(element);
  paintBackground(sheet, element, style);
  if (element.localName === 'img') paintImage(sheet, element as HTMLImageElement);
  paintBorders(sheet, element, style);
  if (style.overflowX !== 'hidden') return paintChildren(sheet, element, style);
  sheet.pdf.save();
  outline(sheet, element.getBoundingClientRect(), style).clip();
  paintChildren(sheet, element, style);
  sheet.pdf.restore();
}

function copyPages(view: Window, { width, height }: PageSize, title: string): Promise<Blob> {
  const { document } = view;
  const pdf = new PDFDocument({ autoFirstPage: false, font: '', pdfVersion: '1.5', info: { Title: title } });
  const file = toBlob(pdf);
  const sheet: Sheet = { pdf, view, faces: embeddedFaces(document) };
  for (const page of document.querySelectorAll('.page')) {
    const { x, y } = page.getBoundingClientRect();
    pdf
      .addPage({ size: [width, height], margin: 0 })
      .scale(POINTS_PER_PIXEL)
      .translate(-x, -y);
    paintChildren(sheet, page, view.getComputedStyle(page));
  }
  pdf.end();
  return file;
}

/** Copies backgrounds, solid borders, pictures, stroked SVG paths and lines of text from each `.page` of the document. */
export function writePdf(html: string, pageSize: PageSize, title: string): Promise<Blob> {
  return withLayout(html, (view) => copyPages(view, pageSize, title));
}
