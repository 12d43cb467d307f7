import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';

// Reads real PDFs with poppler. Pages count from 1, and positions are points from the top left.

export interface PdfWord {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PdfImage {
  page: number;
  pixelWidth: number;
  pixelHeight: number;
  /** As printed. */
  widthMm: number;
  heightMm: number;
}

export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function poppler(tool: string, pdf: Uint8Array, ...args: string[]): Buffer {
  return execFileSync(tool, args, { input: pdf, maxBuffer: 2 ** 28 });
}

/** Each page's text, read across the page, with every run of white space as one space. */
export function pdfPageTexts(pdf: Uint8Array): string[] {
  const pages = poppler('pdftotext', pdf, '-layout', '-', '-').toString().split('\f').slice(0, -1);
  return pages.map((page) => page.replace(/\s+/g, ' ').trim());
}

export function pdfText(pdf: Uint8Array): string {
  return pdfPageTexts(pdf).join(' ');
}

/** Each page's words. */
export function pdfWords(pdf: Uint8Array): PdfWord[][] {
  const pages = poppler('pdftotext', pdf, '-bbox', '-', '-').toString().split('<page ').slice(1);
  return pages.map((page) =>
    [...page.matchAll(/<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)<\/word>/g)].map((match) => ({
      text: (match[5] ?? '').replace(/&(\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity),
      left: Number(match[1]),
      top: Number(match[2]),
      right: Number(match[3]),
      bottom: Number(match[4]),
    })),
  );
}

/** Each page's width and height, to the nearest point. */
export function pdfPageSizes(pdf: Uint8Array): [width: number, height: number][] {
  const info = poppler('pdfinfo', pdf, '-l', '9999', '-').toString();
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map(([, width, height]) => [
    Math.round(Number(width)),
    Math.round(Number(height)),
  ]);
}

/** The name of the font of each piece of text that is exactly `text`. */
export function pdfFontsOf(pdf: Uint8Array, text: string): string[] {
  const xml = poppler('pdftohtml', pdf, '-xml', '-stdout', '-i', '-fontfullname', '-', 'unused').toString();
  const names = new Map([...xml.matchAll(/<fontspec id="(\d+)".*?family="(?:\w+\+)?(.*?)"/g)].map(([, id, name]) => [id, name]));
  return [...xml.matchAll(/<text .*?font="(\d+)">(.*?)<\/text>/g)]
    .filter(([, , content]) => content?.replace(/<.*?>/g, '') === text)
    .map(([, id]) => names.get(id) ?? '');
}

/** Every place where a picture is drawn. */
export function pdfImages(pdf: Uint8Array): PdfImage[] {
  const rows = poppler('pdfimages', pdf, '-list', '-').toString().trim().split('\n').slice(2);
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter((cells) => cells[2] === 'image')
    .map((cells) => {
      const [page = 0, , , pixelWidth = 0, pixelHeight = 0] = cells.map(Number);
      const [xPpi = 0, yPpi = 0] = cells.slice(12).map(Number);
      return { page, pixelWidth, pixelHeight, widthMm: (25.4 * pixelWidth) / xPpi, heightMm: (25.4 * pixelHeight) / yPpi };
    });
}

/** A PNG of a page, or of a region of it. */
export function renderPdfPage(pdf: Uint8Array, page: number, dpi: number, region?: Region): Buffer {
  const dots = (points: number): string => String(Math.round((points * dpi) / 72));
  const crop = region
    ? ['-x', dots(region.left), '-y', dots(region.top), '-W', dots(region.width), '-H', dots(region.height)]
    : [];
  return poppler('pdftoppm', pdf, '-png', '-r', String(dpi), '-f', String(page), '-l', String(page), ...crop, '-');
}

/** What a scanner reads from the page at 100 dpi. Where a page has several codes, give the region of one. */
export async function scanPdfPage(pdf: Uint8Array, page: number = 1, region?: Region): Promise<string | null> {
  const picture = sharp(renderPdfPage(pdf, page, 100, region));
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? null;
}

/** The share of the ink on two PNGs of one size that the other has nothing near, from 0 to 1. */
export async function pictureDifference(first: Buffer, second: Buffer): Promise<number> {
  const greys = (png: Buffer): Promise<Buffer> => sharp(png).greyscale().blur(1.5).raw().toBuffer();
  const [a, b] = await Promise.all([greys(first), greys(second)]);
  let differing = 0;
  let inked = 0;
  a.forEach((grey, index) => {
    const other = b[index] ?? 255;
    if (Math.min(grey, other) < 200) inked++;
    if (Math.abs(grey - other) > 55) differing++;
  });
  return differing / inked;
}
