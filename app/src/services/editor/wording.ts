import type { Cover } from '@quotation/domain/area';
import { showWorking } from '@quotation/domain/lineText';
import { showMoney, showNumber, showQuantity, showRate } from '@quotation/domain/money';
import type { Letterhead } from '@quotation/domain/records/shop';
import { rateBeforeTax } from '@quotation/domain/totals';
import { counted } from '@/services/counted';
import type { CopyReading } from './readCopy';
import type { PricedLine } from './readLine';

/** `18 pieces`, or `330 sq ft + 8% → 23 boxes, 356.5 sq ft` */
export function showAmount({ input }: PricedLine): string {
  // A number and its unit stay on one line.
  return (showWorking(input) ?? showQuantity(input.qty, input.unit)).replace(/(\d|sq) (?=[a-z])/g, '$1\u00A0');
}

/** `₹5,900.00 / piece with GST · 20% off · ₹5,000.00 before GST`, which wraps only between its parts. */
export function showTerms({ input }: PricedLine, taxPct: number, { currency, taxLabel }: Letterhead): string {
  const more = [
    input.lineDiscountPct ? `${showNumber(input.lineDiscountPct)}% off` : [],
    input.priceIncludesTax ? `${showMoney(rateBeforeTax(input, taxPct), currency)} before ${taxLabel}` : [],
    input.taxPct !== undefined && input.taxPct !== taxPct ? `${taxLabel} ${showNumber(input.taxPct)}%` : [],
  ].flat();
  const rate = showRate(input.unitPrice, input.unit, currency) + (input.priceIncludesTax ? ` with ${taxLabel}` : '');
  return [rate, ...more.map((part) => part.replaceAll(' ', '\u00A0'))].join(' · ');
}

/** `Covers 356.5 sq ft, 0.1 sq ft spare` */
export function showCover({ covered, spare, areaUnit }: Cover): string {
  const gap = spare === 0 ? 'none spare' : `${showQuantity(Math.abs(spare), areaUnit)} ${spare < 0 ? 'short' : 'spare'}`;
  return `Covers ${showQuantity(covered, areaUnit)}, ${gap}`;
}

/** `13 lines · 75 boxes` */
export function showLoad({ priced }: CopyReading): string {
  const boxes = priced.reduce((sum, line) => sum + line.boxesToLoad, 0);
  return counted(priced.length, 'line') + (boxes > 0 ? ` · ${showQuantity(boxes, 'box')}` : '');
}

/** Why the total is missing or leaves lines out. */
export function showGap({ footer, waiting, errors }: CopyReading): string | null {
  if (!footer) return errors.lines ?? 'Correct the marked field';
  return waiting > 0 ? `Without ${counted(waiting, 'unfinished line')}` : null;
}

export function roomTitle(room: string | null): string {
  return room ?? 'No room';
}
