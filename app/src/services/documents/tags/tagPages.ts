import { showMoney } from '@quotation/domain/money';
import { tagPayload } from '@quotation/domain/qr';
import type { Product } from '@quotation/domain/records/product';
import type { Shop } from '@quotation/domain/records/shop';
import { unitName } from '@quotation/domain/units';
import { palette } from '@/constants/theme';
import type { PageSize } from '@/platform/print.types';
import { html, type Markup } from '../html';
import { htmlDocument } from '../htmlDocument';
import { qrSvg } from '../qrSvg';
import { shortenText, widthOf, wrapText, type Face } from '../typeset';
import type { TagLayout } from './layouts';

const PX_PER_MM = 96 / 25.4;
const PT_PER_MM = 72 / 25.4;
const LEADING = 1.2;
/** Tags drawn between two chances for the screen to answer. */
const BATCH = 48;

interface Row {
  text: string;
  face: Face;
}

/** A label's parts in CSS pixels. They keep their proportions on any stock. */
interface Frame {
  margin: number;
  code: number;
  textWidth: number;
  textHeight: number;
  name: Face;
  small: Face;
  price: Face;
}

function frameOf({ label }: TagLayout): Frame {
  const height = label.height * PX_PER_MM;
  const margin = height * 0.08;
  const code = height * 0.72;
  return {
    margin,
    code,
    textWidth: label.width * PX_PER_MM - code - 3 * margin,
    textHeight: height - 2 * margin,
    name: { size: Math.max(9.5, height * 0.09), weight: 600 },
    small: { size: Math.max(8, height * 0.075), weight: 400 },
    price: { size: height * 0.15, weight: 800 },
  };
}

function heightOf(rows: readonly Row[]): number {
  return rows.reduce((sum, { face }) => sum + face.size * LEADING, 0);
}

/** All of the text, in type made as much smaller as it takes to fit. */
function whole(text: string, face: Face, width: number, height: number): Row[] {
  const rows = wrapText(text, face, width).map((line) => ({ text: line, face }));
  return heightOf(rows) <= height ? rows : whole(text, { ...face, size: face.size * 0.9 }, width, height);
}

function oneRow(text: string, face: Face, width: number): Row {
  return { text, face: { ...face, size: face.size * Math.min(1, width / widthOf(text, face)) } };
}

/** The name gets the room that the SKU and price leave, and is the only part that is ever shortened. */
function wordsOf(product: Product, shop: Shop, frame: Frame): { about: Row[]; cost: Row[] } {
  const { textWidth: width, textHeight: height, name: face } = frame;
  const per = `per ${unitName(product.unit)}${product.priceIncludesTax ? `, incl. ${shop.taxLabel}` : ''}`;
  const cost = [oneRow(showMoney(product.price, shop.currency), frame.price, width), oneRow(per, frame.small, width)];
  const sku = whole(product.sku, frame.small, width, height * 0.3);
  const room = Math.floor((height - heightOf(cost) - heightOf(sku)) / (face.size * LEADING));
  const lines = wrapText(product.name, face, width);
  const name =
    lines.length <= room ? lines : [...lines.slice(0, room - 1), shortenText(lines.slice(room - 1).join(' '), face, width)];
  return { about: [...name.map((text) => ({ text, face })), ...sku], cost };
}

function block(rows: readonly Row[]): Markup {
  const lines = rows.map(
    ({ text, face }) => html`<p style="font-size:${face.size.toFixed(2)}px;font-weight:${face.weight}">${text}</p>`,
  );
  return html`<div>${lines}</div>`;
}

function tag(product: Product, place: number, shop: Shop, layout: TagLayout): Markup {
  const { about, cost } = wordsOf(product, shop, frameOf(layout));
  const left = layout.origin.left + (place % layout.columns) * layout.across;
  const top = layout.origin.top + Math.floor(place / layout.columns) * layout.label.height;
  return html`<div class="tag" style="left:${left.toFixed(2)}mm;top:${top.toFixed(2)}mm">
    <div class="code">${qrSvg(tagPayload(shop.id, { kind: 'product', id: product.id }))}</div>
    <div class="words">${block(about)}${block(cost)}</div>
  </div>`;
}

function stylesOf(layout: TagLayout): string {
  const { margin, code, textWidth } = frameOf(layout);
  // A box as tall as the paper can round to more than it, and spill a blank page.
  return `.page{position:relative;overflow:hidden;width:${layout.page.width}mm;height:${layout.page.height - 0.5}mm}
    .page+.page{break-before:page}
    .tag{position:absolute;display:flex;align-items:center;justify-content:space-between;padding:${margin}px;
      width:${layout.label.width}mm;height:${layout.label.height}mm;color:${palette.black}}
    .code{flex:none;width:${code}px}
    .words{flex:none;display:flex;flex-direction:column;justify-content:space-between;width:${textWidth}px;min-height:${code}px}
    p{white-space:pre;line-height:${LEADING}}`;
}

/** One tag for each product, in their order. */
export async function tagPages(
  products: readonly Product[],
  shop: Shop,
  layout: TagLayout,
): Promise<{ html: string; pageSize: PageSize }> {
  const perPage = layout.columns * layout.rows;
  const pages: Markup[] = [];
  for (let first = 0; first < products.length; first += perPage) {
    if (first > 0 && first % BATCH === 0) await new Promise((resolve) => setTimeout(resolve));
    const tags = products.slice(first, first + perPage).map((product, place) => tag(product, place, shop, layout));
    pages.push(html`<section class="page">${tags}</section>`);
  }
  // Android takes whole points.
  const pageSize = { width: Math.round(layout.page.width * PT_PER_MM), height: Math.round(layout.page.height * PT_PER_MM) };
  return { pageSize, html: await htmlDocument({ title: 'QR tags', pageSize, css: stylesOf(layout), body: html`${pages}` }) };
}
