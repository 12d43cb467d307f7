import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { shortReference } from '@quotation/domain/numbering';
import type { Quotation } from '@quotation/domain/records/quotation';
import { showDay } from '@quotation/domain/shopTime';
import type { ReactElement } from 'react';
import { ContactFacts } from '@/components/customers/ContactFacts';
import { Card } from '@/components/ui/Card';
import { IconFact } from '@/components/ui/Facts';
import { LargeFigure } from '@/components/ui/Figures';
import { NumberHeading } from '@/components/ui/NumberHeading';
import { Hairline, Spread, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { useQuotationParties } from '@/hooks/useQuotationParties';
import { ExpiryMark } from './ExpiryMark';
import { QuotationStatusPill } from './QuotationStatusPill';

/** Give it the quotation as of today, from `withExpiry`. */
export function QuotationSummary({ quotation }: { quotation: Quotation }): ReactElement {
  const { shop, customer } = useQuotationParties(quotation);
  return (
    <Card gap={space.sm}>
      <NumberHeading
        label="Number and status"
        number={quotation.number}
        note={`${showDay(quotation.createdAt, shop.timeZone)} · Ref ${shortReference(quotation.id)}`}
      >
        <QuotationStatusPill status={quotation.status} />
      </NumberHeading>
      <IconFact icon="person-outline" text={customer?.name ?? 'No customer yet'} />
      {customer && <ContactFacts customer={customer} />}
      <Hairline />
      <Spread>
        <VStack gap={space.xs} align="flex-start">
          <Txt variant="meta">{`Valid until ${showDate(quotation.validUntil)}`}</Txt>
          <ExpiryMark quotation={quotation} />
        </VStack>
        <LargeFigure figure={showMoney(quotation.total, shop.currency)} />
      </Spread>
    </Card>
  );
}
