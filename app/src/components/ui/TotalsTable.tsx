import { footerRows } from '@quotation/domain/footerRows';
import { showMoney } from '@quotation/domain/money';
import type { Footer } from '@quotation/domain/totals';
import { Fragment, type ReactElement } from 'react';
import { palette, space } from '@/constants/theme';
import { LabelledFact } from './Facts';
import { Hairline, HStack, VStack } from './Stacks';
import { Txt } from './Txt';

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
          <Fragment key={label}>
            <Hairline />
            <HStack>
              <Txt variant="title">{label}</Txt>
              <Txt grow variant="display" align="right" color={palette.accent}>
                {showMoney(amount, currency)}
              </Txt>
            </HStack>
          </Fragment>
        ) : (
          <LabelledFact key={label} label={label} value={showMoney(amount, currency)} />
        ),
      )}
    </VStack>
  );
}
