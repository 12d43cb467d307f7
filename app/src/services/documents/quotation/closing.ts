import { amountInWords } from '@quotation/domain/amountInWords';
import { footerRows, type FooterRow } from '@quotation/domain/footerRows';
import { showMoney, showQuantity } from '@quotation/domain/money';
import { boxCount, savingOf } from '@quotation/domain/totals';
import { counted } from '@/services/counted';
import { heightOf } from '../paginate';
import { block, cell, figureWidth, gap, kept, stack, textLine, textLines, type Block } from './blocks';
import type { Printable } from './printable';
import { CONTENT, GUTTER } from './styles';

const SUMS_WIDTH = 320;
const INSET = 10;
const WORDS_WIDTH = CONTENT.width - SUMS_WIDTH - 3 * GUTTER;
/** Only a quotation with very many tax rates has more rows than this, and then a page may end among the earlier ones. */
const ROWS_BESIDE_WORDS = 16;

function sumRow({ label, amount, role }: FooterRow, currency: string): Block {
  const money = showMoney(amount, currency);
  if (role === 'total') {
    const cells = [cell([textLine('heading', label)], 'wide'), cell([textLine('title', money)], '')];
    return stack([gap(6), block(44, 'row middle band solid', cells)]);
  }
  const words = textLines('body', label, SUMS_WIDTH - 2 * INSET - GUTTER - figureWidth('figure', money));
  const cells = [cell(words, 'wide'), cell([textLine('figure', money)], '')];
  return block(heightOf(words) + 7, `row middle ${role === 'running' ? 'above' : ''}`, cells, `padding:0 ${INSET}px`);
}

function inWords({ quotation, shop }: Printable): Block[] {
  const saving = savingOf(quotation.lines, quotation);
  const boxes = boxCount(quotation.lines);
  const load = [counted(quotation.lines.length, 'item'), boxes > 0 && showQuantity(boxes, 'box')].filter(Boolean);
  return [
    gap(4),
    textLine('label', 'TOTAL IN WORDS'),
    ...textLines('strong', amountInWords(quotation.total, shop.currency), WORDS_WIDTH),
    gap(8),
    textLine('body', load.join(' · ')),
    ...textLines('working', saving > 0 ? `You save ${showMoney(saving, shop.currency)} through discounts` : null, WORDS_WIDTH),
  ];
}

export function totalsBlocks(printable: Printable): Block[] {
  const { quotation, shop } = printable;
  const rows = footerRows(quotation, shop.taxLabel).map((row) => sumRow(row, shop.currency));
  const beside = (words: Block[], sums: Block[]): Block =>
    block(
      Math.max(heightOf(words), heightOf(sums)),
      'row',
      [cell(words, 'wide'), cell(sums, '', SUMS_WIDTH)],
      `padding-left:${INSET}px`,
    );
  return [
    ...kept([gap(14), ...rows.slice(0, -ROWS_BESIDE_WORDS).map((row) => beside([], [row]))]),
    beside(inWords(printable), rows.slice(-ROWS_BESIDE_WORDS)),
  ];
}

/** Nothing for no text. It may run over pages, but leaves neither its heading nor one line alone on a page. */
export function proseBlocks(heading: string, text: string | null): Block[] {
  const inset = ({ height, markup }: Block): Block => block(height, '', markup, `padding-left:${INSET}px`);
  const lines = textLines('body', text, CONTENT.width - 2 * INSET).map(inset);
  if (lines.length === 0) return [];
  const titled = (title: string): Block => stack([block(22, 'below', inset(textLine('label', title)).markup), gap(6)]);
  const resumes = titled(`${heading}, CONTINUED`);
  return [
    ...kept([stack([gap(18), titled(heading)])]),
    ...lines.map((line, index) => ({
      ...line,
      resumes,
      keepWithNext: index < lines.length - 1 && (index === 0 || index === lines.length - 2),
    })),
  ];
}
