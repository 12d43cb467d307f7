import type { Analytics } from '@quotation/domain/api';
import { sumMoney } from '@quotation/domain/decimal';
import { showMoney, showNumber } from '@quotation/domain/money';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard, StatTile } from '@/components/ui/Figures';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useShop } from '@/hooks/useShop';
import { Ranking } from './Ranking';
import { RevenueCard } from './RevenueCard';

export function SalesFigures({ figures }: { figures: Analytics }): ReactElement {
  const { currency } = useShop();
  const { quotationCount, quotationValue, conversionPct, revenueByDay } = figures;
  const revenue = sumMoney(revenueByDay.map((day) => day.revenue));
  const conversion = conversionPct === null ? '–' : `${showNumber(conversionPct)}%`;
  return (
    <>
      <HeroCard
        label="Value of quotations sent"
        figure={showMoney(quotationValue, currency)}
        note={`Last ${revenueByDay.length} days, with tax`}
      />
      <HStack align="stretch" gap={space.md}>
        <StatTile label="Quotations sent" figure={showNumber(quotationCount)} icon="paper-plane-outline" tone="amber" />
        <StatTile label="Conversion rate" figure={conversion} icon="trending-up-outline" tone="green" />
      </HStack>
      <SectionHeading title="Revenue">
        <Txt variant="title">{showMoney(revenue, currency)}</Txt>
      </SectionHeading>
      <Txt variant="meta">Quotations accepted in this time, after discounts and before tax. Cancelled orders are left out.</Txt>
      {revenue > 0 ? (
        <RevenueCard days={revenueByDay} currency={currency} />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title="No revenue in this time"
          hint="Mark a quotation accepted, and its products and customer are counted here."
        />
      )}
      <Ranking title="Top products by revenue" entries={figures.topProducts} currency={currency} />
      <Ranking title="Top customers by revenue" entries={figures.topCustomers} currency={currency} />
    </>
  );
}
