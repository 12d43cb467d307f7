import { boxesSold } from '@quotation/domain/area';
import { currencySymbol, showFigure, showNumber, showQuantity } from '@quotation/domain/money';
import type { QuoteLine } from '@quotation/domain/records/line';
import { rateBeforeTax } from '@quotation/domain/totals';
import { unitName } from '@quotation/domain/units';
import { figureWidth } from './blocks';
import type { Printable } from './printable';
import type { TextRole } from './styles';

/** A figure, and any small print under it. Blank where the line has nothing to say. */
type Entry = [figure: string, ...remarks: (string | false | undefined)[]];

export interface FigureColumn {
  heading: string;
  role: TextRole;
  width: number;
  entryOf(line: QuoteLine): Entry;
}

/** Past this, small print wraps and leaves the room to the item's name. */
const REMARK_WIDTH = 100;
const COLUMN_AIR = 8;

function boxesRemark(line: QuoteLine): string | false {
  const boxes = boxesSold(line);
  return line.unit !== 'box' && boxes !== null && showQuantity(boxes, 'box');
}

/** The columns right of the item, each as wide as its widest figure. One that is blank all the way down is left out. */
export function figureColumns({ quotation, shop }: Printable): FigureColumn[] {
  const { lines, taxPct } = quotation;
  const symbol = currencySymbol(shop.currency);
  const money = (amount: number): string => showFigure(amount, shop.currency);
  const ratesDiffer = new Set(lines.map((line) => line.taxPct ?? taxPct)).size > 1;
  const columns: Omit<FigureColumn, 'width'>[] = [
    { heading: 'QUANTITY', role: 'figure', entryOf: (line) => [showQuantity(line.qty, line.unit), boxesRemark(line)] },
    {
      heading: `RATE (${symbol})`,
      role: 'figure',
      entryOf: (line) => [money(rateBeforeTax(line, taxPct)), `per ${unitName(line.unit)}`],
    },
    { heading: 'DISC.', role: 'figure', entryOf: (line) => [line.lineDiscountPct ? `${showNumber(line.lineDiscountPct)}%` : ''] },
    {
      heading: `AMOUNT (${symbol})`,
      role: 'amount',
      entryOf: (line) => [money(line.lineTotal), ratesDiffer && `+ ${shop.taxLabel} ${showNumber(line.taxPct ?? taxPct)}%`],
    },
  ];
  return columns.flatMap((column) => {
    const entries = lines.map(column.entryOf).filter(([figure]) => figure);
    const widths = entries.flatMap(([figure, ...remarks]) => [
      figureWidth(column.role, figure),
      ...remarks.map((remark) => Math.min(figureWidth('small', remark || ''), REMARK_WIDTH)),
    ]);
    return entries.length > 0 ? { ...column, width: Math.max(figureWidth('label', column.heading) + COLUMN_AIR, ...widths) } : [];
  });
}
