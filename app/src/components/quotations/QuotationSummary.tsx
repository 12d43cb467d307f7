import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { shortReference, showDocumentNumber } from '@quotation/domain/numbering';
import type { Quotation } from '@quotation/domain/records/quotation';
import { showDay } from '@quotation/domain/shopTime';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconFact } from '@/components/ui/Facts';
import { Hairline, HStack, VStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { palette, space } from '@/constants/theme';
import { useQuotationParties } from '@/hooks/useQuotationParties';
import { ExpiryMark } from './ExpiryMark';
import { QuotationStatusPill } from './QuotationStatusPill';

/** Give it the quotation as of today, from `withExpiry`. */
export function QuotationSummary({ quotation }: { quotation: Quotation }): ReactElement {
  const { shop, customer } = useQuotationParties(quotation);
  return (
    <Card gap={space.sm}>
      <HStack align="flex-start" role="group" aria-label="Number and status">
        <VStack grow gap={0}>
          <Txt variant="display" selectable>
            {showDocumentNumber(quotation.number)}
          </Txt>
          <Txt variant="meta" selectable>
            {`${showDay(quotation.createdAt, shop.timeZone)} · Ref ${shortReference(quotation.id)}`}
          </Txt>
        </VStack>
        <QuotationStatusPill status={quotation.status} />
      </HStack>
      <IconFact icon="person-outline" text={customer?.name ?? 'No customer yet'} />
      <IconFact icon="call-outline" text={customer?.phone} />
      <IconFact icon="mail-outline" text={customer?.email} />
      <IconFact icon="location-outline" text={customer?.address} />
      <Hairline />
      <HStack wrap justify="space-between">
        <VStack gap={space.xs} align="flex-start">
          <Txt variant="meta">{`Valid until ${showDate(quotation.validUntil)}`}</Txt>
          <ExpiryMark quotation={quotation} />
        </VStack>
        <Txt variant="display" color={palette.accent}>
          {showMoney(quotation.total, shop.currency)}
        </Txt>
      </HStack>
    </Card>
  );
}
