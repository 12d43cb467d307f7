import { showSpecs, showWorking } from '@quotation/domain/lineText';
import { showMoney, showNumber, showQuantity, showRate } from '@quotation/domain/money';
import type { QuoteLine } from '@quotation/domain/records/line';
import type { Letterhead } from '@quotation/domain/records/shop';
import { groupByRoom, roomSubtotal } from '@quotation/domain/rooms';
import { palette } from '@/constants/theme';
import { html, type Markup } from '../html';
import { heightOf } from '../paginate';
import { wrapText } from '../typeset';
import { block, cell, figureWidth, gap, kept, markupOf, shortLine, stack, textLine, textLines, type Block } from './blocks';
import { figureColumns, type FigureColumn } from './columns';
import type { PhotoSet, Printable } from './printable';
import { CONTENT, GUTTER, PHOTO, TEXT } from './styles';

const INSET = 10;
const ROW_PADDING = 6;
const WIDTH = CONTENT.width - 2 * INSET;
// Text past these goes on in blocks of its own, so that a row too tall for any page can be parted between them.
const LINES_BESIDE_FIGURES = 24;
const BLOCKS_BESIDE_PHOTO = 8;
const PLACEHOLDER = html`<div class="photo missing">
  <svg viewBox="0 0 28 28">
    <path d="M2 4h24v20H2zM2 20l7-7 6 6 4-4 7 7" fill="none" stroke="${palette.inkMuted}" stroke-width="1.2" />
  </svg>
  ${textLine('small', 'No photo').markup}
</div>`;

interface Grid {
  numberWidth: number;
  figures: FigureColumn[];
  shop: Letterhead;
}

function columnHeadings({ numberWidth, figures }: Grid): Block {
  const cells = [
    cell([textLine('label', '#')], '', numberWidth),
    cell([textLine('label', 'ITEM')], 'wide'),
    figures.map(({ heading, width }) => cell([textLine('label', heading)], 'right', width)),
  ];
  return block(28, 'row middle under', cells, `padding:0 ${INSET}px`);
}

function band(name: Block[], aside: string): Block {
  const cells = [cell(name, 'wide'), cell([textLine('strong', aside)], '')];
  return stack([gap(8), block(heightOf(name) + 10, 'row middle band tint', cells)]);
}

function photoOf(path: string, photos: PhotoSet): Markup {
  const jpeg = photos.get(path);
  return jpeg ? html`<img class="photo" alt="" src="${jpeg.src}" />` : PLACEHOLDER;
}

/** What explains the working: `8% added for wastage · 2 pieces, 15.5 sq ft per box`. */
function packingOf({ wastagePct, coverageSqftPerBox, piecesPerBox }: QuoteLine): string {
  const perBox = [
    piecesPerBox && showQuantity(piecesPerBox, 'piece'),
    coverageSqftPerBox && showQuantity(coverageSqftPerBox, 'sqft'),
  ]
    .filter(Boolean)
    .join(', ');
  return [wastagePct && `${showNumber(wastagePct)}% added for wastage`, perBox && `${perBox} per box`]
    .filter(Boolean)
    .join(' · ');
}

function markedPriceOf({ unitPrice, unit }: QuoteLine, { currency, taxLabel }: Letterhead): string {
  return `Marked price ${showRate(unitPrice, unit, currency)}, including ${taxLabel}`;
}

/** Small print, with no separating dot left at the end or the start of a line. */
function listLines(text: string, width: number): Block[] {
  return wrapText(text, TEXT.small, width).map((line) => textLine('small', line.replace(/^· | ·$/g, '')));
}

/** The name beside the figures, and below both the working and the note. */
function rowText(line: QuoteLine, grid: Grid, indent: number): Block[] {
  const width = WIDTH - indent;
  const nameWidth = grid.figures.reduce((left, column) => left - column.width - GUTTER, width);
  const name = [...textLines('item', line.nameSnapshot, nameWidth), ...listLines(showSpecs(line), nameWidth)];
  const beside = name.slice(0, LINES_BESIDE_FIGURES);
  const figures = grid.figures.map((column) => {
    const [figure, ...remarks] = column.entryOf(line);
    const lines = [
      textLine(column.role, figure),
      ...remarks.flatMap((remark) => textLines('small', remark || null, column.width)),
    ];
    return { height: heightOf(lines), markup: cell(lines, 'right', column.width) };
  });
  const below = [
    ...textLines('working', showWorking(line), width),
    ...listLines(packingOf(line), width),
    ...listLines(line.priceIncludesTax ? markedPriceOf(line, grid.shop) : '', width),
    ...textLines('body', line.note, width),
  ];
  return [
    block(Math.max(heightOf(beside), ...figures.map(({ height }) => height)), 'row', [cell(beside, 'wide'), markupOf(figures)]),
    ...name.slice(LINES_BESIDE_FIGURES),
    ...(below.length > 0 ? [gap(6), ...below] : []),
  ];
}

function rowBlocks(line: QuoteLine, position: number, grid: Grid, photos: PhotoSet): Block[] {
  const indent = grid.numberWidth + GUTTER + (line.photoPath ? PHOTO + GUTTER : 0);
  const text = rowText(line, grid, indent);
  const beside = text.slice(0, BLOCKS_BESIDE_PHOTO);
  const cells = [
    cell([textLine('figure', String(position))], 'faint', grid.numberWidth),
    line.photoPath && photoOf(line.photoPath, photos),
    cell(beside, 'wide'),
  ];
  const parts = [
    block(
      ROW_PADDING + Math.max(line.photoPath ? PHOTO : 0, heightOf(beside)),
      'row',
      cells,
      `padding:${ROW_PADDING}px ${INSET}px 0`,
    ),
    ...text.slice(BLOCKS_BESIDE_PHOTO).map(({ height, markup }) => block(height, '', markup, `padding-left:${INSET + indent}px`)),
  ];
  return [...kept(parts.slice(0, -1)), stack([...parts.slice(-1), block(ROW_PADDING + 1, 'below')])];
}

/** The lines by room. A page that starts among them repeats the column headings and names the room. */
export function tableBlocks(printable: Printable, photos: PhotoSet): Block[] {
  const { lines } = printable.quotation;
  if (lines.length === 0) return [];
  const grid = {
    numberWidth: figureWidth('figure', String(lines.length)),
    figures: figureColumns(printable),
    shop: printable.shop,
  };
  const headings = columnHeadings(grid);
  const rooms = groupByRoom(lines);
  let position = 0;
  const body = rooms.flatMap(({ room, lines: roomLines }) => {
    const rows = roomLines.flatMap((line) => rowBlocks(line, ++position, grid, photos));
    if (room === null && rooms.length === 1) return rows.map((row) => ({ ...row, resumes: headings }));
    const name = room ?? 'Other items';
    const subtotal = `Subtotal ${showMoney(roomSubtotal(roomLines), printable.shop.currency)}`;
    const nameWidth = WIDTH - GUTTER - figureWidth('strong', subtotal);
    const continued = stack([headings, band([shortLine('heading', name, nameWidth)], 'Continued')]);
    return [
      { ...band(textLines('heading', name, nameWidth), subtotal), keepWithNext: true, resumes: headings },
      ...rows.map((row) => ({ ...row, resumes: continued })),
    ];
  });
  return [...kept([headings]), ...body];
}
