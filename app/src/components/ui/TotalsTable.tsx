import { footerRows } from '@quotation/domain/footerRows';
import { showMoney } from '@quotation/domain/money';
import type { Footer } from '@quotation/domain/totals';
import type { ReactElement } from 'react';
import { space } from '@/constants/theme';
import { LabelledFact } from './Facts';
import { BottomLine } from './Figures';
import { VStack } from './Stacks';

interface TotalsTableProps {
  footer: Footer & { discountPct: number };
  currency: string;
  taxLabel: string;
}

export function TotalsTable({ footer, currency, taxLabel }: TotalsTableProps): ReactElement {
  return (
    <VStack gap={space.sm} role="group" aria-label="Totals">
      {footerRows(footer, taxLabel).map(({ label, amount, role }) =>
        role === 'total' ? (
          <BottomLine key={label} label={label} figure={showMoney(amount, currency)} />
        ) : (
          <LabelledFact key={label} label={label} value={showMoney(amount, currency)} />
        ),
      )}
    </VStack>
  );
}
