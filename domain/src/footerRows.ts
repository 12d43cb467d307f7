import { showNumber } from './money';
import type { Footer } from './totals';

export interface FooterRow {
  label: string;
  amount: number;
  /** The `part` rows add up to the total. A `running` row shows the sum so far. */
  role: 'part' | 'running' | 'total';
}

/** The footer as the screen, the PDF and the purchase order all show it. */
export function footerRows(footer: Footer & { discountPct: number }, taxLabel: string): FooterRow[] {
  const rows: FooterRow[] = [{ label: 'Subtotal', amount: footer.subtotal, role: 'part' }];
  if (footer.discount !== 0) {
    rows.push({
      label: footer.discountPct ? `Discount ${showNumber(footer.discountPct)}%` : 'Discount',
      amount: -footer.discount,
      role: 'part',
    });
    if (footer.taxes.length > 0) rows.push({ label: 'Taxable amount', amount: footer.taxable, role: 'running' });
  }
  for (const tax of footer.taxes)
    rows.push({ label: `${taxLabel} ${showNumber(tax.taxPct)}%`, amount: tax.amount, role: 'part' });
  if (footer.roundOff !== 0) rows.push({ label: 'Round off', amount: footer.roundOff, role: 'part' });
  return [...rows, { label: 'Total', amount: footer.total, role: 'total' }];
}
